import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import type { Role } from "@/domain/company/member";
import type { CompanyView } from "@/domain/mirror/company-view";
import { useSessionState } from "@/hooks/use-session";
import type { Workspace } from "@/sync/workspace";

const NO_VIEW = createStore<CompanyView | null>(() => null);

/** The session's workspace and the user's role in it. Both are null until the company has loaded. */
export function useLoadedWorkspace(): { workspace: Workspace | null; role: Role | null } {
  const state = useSessionState();
  const workspace = state.status === "inCompany" ? state.workspace : null;
  const role = useStore(workspace?.view ?? NO_VIEW, (view) => view?.me.role ?? null);
  return { workspace: role ? workspace : null, role };
}
