import { createContext, type ReactElement, type ReactNode, use } from "react";

import type { ToDoSection } from "@/domain/to-do/to-do";
import { useToDo } from "@/hooks/use-to-do";

const SectionsContext = createContext<readonly ToDoSection[] | null>(null);

/** Works To do out once, for both its tab's badge and its page. */
export function SharedToDo({ children }: { children: ReactNode }): ReactElement {
  return <SectionsContext value={useToDo()}>{children}</SectionsContext>;
}

/** Null until it has been worked out. */
export function useSharedToDo(): readonly ToDoSection[] | null {
  return use(SectionsContext);
}
