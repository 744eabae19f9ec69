import type { CompanyView } from "@/domain/mirror/company-view";
import { lastHandOverOf } from "@/domain/tools/tool";

export type SetupStep = "tools" | "project" | "crew" | "transfer";

export interface ChecklistItem {
  step: SetupStep;
  isDone: boolean;
}

interface SetupFacts extends Pick<CompanyView, "tools" | "projects" | "members"> {
  hasSentInvite: boolean;
}

export function checklistOf(facts: SetupFacts): ChecklistItem[] {
  const { tools, projects, members, hasSentInvite } = facts;
  return [
    { step: "tools", isDone: tools.length > 0 },
    { step: "project", isDone: projects.size > 0 },
    { step: "crew", isDone: members.size > 1 || hasSentInvite },
    { step: "transfer", isDone: tools.some((tool) => lastHandOverOf(tool) !== null) },
  ];
}

export function countDone(checklist: readonly ChecklistItem[]): number {
  return checklist.filter(({ isDone }) => isDone).length;
}
