import { createContext, use } from "react";
import { useStore } from "zustand";

import type { User } from "@/domain/account/user";
import type { Session, SessionState } from "@/sync/session";

import { WorkspaceContext } from "./use-workspace";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs <App> above it.");
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useUser(): User | null {
  const state = useSessionState();
  return "user" in state ? state.user : null;
}

export function useIsCompanyLoaded(): boolean {
  return use(WorkspaceContext) !== null;
}
