import type { CapturedNote } from "@/domain/records/kinds/note";
import type { ToolDetails } from "@/domain/tools/new-tool";
import type { CategoryChoice, ToolEntry } from "@/domain/tools/tool-form";
import { deleteNote, saveToolEdit, storedCategoryId } from "@/sync/online-edits";

import { useWorkspace } from "./use-workspace";

interface OnlineEdits {
  saveToolEdit: (original: ToolDetails, edited: ToolEntry) => Promise<void>;
  deleteNote: (note: CapturedNote) => Promise<void>;
  /** Gives the category's id once the server has it. */
  storeCategory: (choice: CategoryChoice) => Promise<string | null>;
}

export function useOnlineEdits(): OnlineEdits {
  const workspace = useWorkspace();
  return {
    saveToolEdit: (original, edited) =>
      saveToolEdit(workspace, original, edited, workspace.services.newId()),
    deleteNote: (note) => deleteNote(workspace, note),
    storeCategory: (choice) => storedCategoryId(workspace, choice, workspace.services.newId()),
  };
}
