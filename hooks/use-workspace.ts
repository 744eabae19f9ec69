import { createContext, use } from "react";

import type { Workspace } from "@/sync/workspace";

/** Holds a workspace only once its company has loaded. */
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace is for the screens of a company.");
  return workspace;
}
