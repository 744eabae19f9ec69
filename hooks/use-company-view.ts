import { use } from "react";
import { useStore } from "zustand";

import type { CountedCompany } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { type Directory, type Holder, holderName, whereabouts } from "@/domain/holders/holder";
import type { CompanyView } from "@/domain/mirror/company-view";
import { documentsIn, type MirroredName } from "@/domain/mirror/mirror";
import type { StandingFacts } from "@/domain/tools/standing";
import type { Tool } from "@/domain/tools/tool";
import { loaded } from "@/stores/view-store";

import { useWorkspace, WorkspaceContext } from "./use-workspace";

/** The other hooks here can be used only where this is true. */
export function useIsInCompany(): boolean {
  return use(WorkspaceContext) !== null;
}

/** Picks a part of the mirror, with the queue laid over it. `pick` must not build a new object. */
export function useCompanyView<Part>(pick: (view: CompanyView) => Part): Part {
  return useStore(useWorkspace().view, (view) => pick(loaded(view)));
}

export function useCompany(): CountedCompany {
  return useCompanyView((view) => view.company);
}

export function useCurrency(): string {
  return useCompanyView((view) => view.company.currency);
}

/** The calendar day in the company's time zone: "2027-01-31". It turns over at midnight. */
export function useToday(): string {
  return useCompanyView((view) => view.today);
}

export function useMe(): Member {
  return useCompanyView((view) => view.me);
}

export function useTool(id: string | null): Tool | undefined {
  return useCompanyView((view) => (id === null ? undefined : view.toolById(id)));
}

/** False for a tool, project or category that was added on this phone and has not reached the server. */
export function useIsSynced(collection: MirroredName, id: string): boolean {
  return useCompanyView(({ mirror }) => documentsIn(mirror, collection).has(id));
}

/** Reads the whole view when asked, for work such as an export that must not draw again at each change. */
export function useReadView(): () => CompanyView {
  const { view } = useWorkspace();
  return () => loaded(view.getState());
}

export function useDirectory(): Directory {
  const members = useCompanyView((view) => view.members);
  const projects = useCompanyView((view) => view.projects);
  const sameAs = useCompanyView((view) => view.sameAs);
  const people = useCompanyView((view) => view.people);
  return { members, people, projects, sameAs };
}

export function useStandingFacts(): StandingFacts {
  const categories = useCompanyView((view) => view.categories);
  const today = useToday();
  return { ...useDirectory(), company: useCompany(), categories, today };
}

/** Names holders as the viewer would: "You", "Ana Reyes", "Harbor Clinic". */
export function useHolderName(): (holder: Holder) => string {
  const directory = useDirectory();
  const { userId } = useWorkspace().owner;
  return (holder) => holderName(holder, directory, userId);
}

export function useWhereabouts(): (holder: Holder) => string {
  const directory = useDirectory();
  const { userId } = useWorkspace().owner;
  return (holder) => whereabouts(holder, directory, userId);
}
