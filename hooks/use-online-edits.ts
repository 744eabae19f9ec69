import type { CapturedNote } from "@/domain/records/kinds/note";
import type { ToolDetails } from "@/domain/tools/new-tool";
import type { ToolEntry } from "@/domain/tools/tool-form";
import { deleteNote, saveToolEdit } from "@/sync/online-edits";

import { useWorkspace } from "./use-workspace";

interface OnlineEdits {
  saveToolEdit: (original: ToolDetails, edited: ToolEntry) => Promise<void>;
  deleteNote: (note: CapturedNote) => Promise<void>;
}

export function useOnlineEdits(): OnlineEdits {
  const workspace = useWorkspace();
  return {
    saveToolEdit: (original, edited) =>
      saveToolEdit(workspace, original, edited, workspace.services.newId()),
    deleteNote: (note) => deleteNote(workspace, note),
  };
}
