import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { type ChecklistItem, checklistOf, type SetupStep } from "@/domain/company/onboarding";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";
import { useDeviceFlag } from "./use-device-flag";
import { useServices } from "@/hooks/use-services";
import { useWorkspace } from "@/hooks/use-workspace";
import { watchWaitingInvites } from "@/services/invites.service";

/** Invites aren't mirrored, so the device remembers having seen one, and the tick holds offline. */
function useHasSentInvite(): boolean {
  const { firebase } = useServices();
  const { companyId } = useWorkspace().owner;
  const isAlone = useCompanyView((view) => view.members.size === 1);
  const [hasSent, remember] = useDeviceFlag("invite-sent");

  const onInvites = useEffectEvent((count: number) => {
    if (count > 0) remember();
  });
  useEffect(() => {
    if (!isAlone || hasSent !== false) return;
    return watchWaitingInvites(firebase, companyId, (invites) => onInvites(invites.length));
  }, [firebase, companyId, isAlone, hasSent]);
  return hasSent ?? false;
}

export function useChecklist(): ChecklistItem[] {
  const tools = useCompanyView((view) => view.tools);
  const directory = useDirectory();
  const hasSentInvite = useHasSentInvite();
  return checklistOf({ ...directory, tools, hasSentInvite });
}

/** Opens the screen where a step is done. */
export function useStartStep(): (step: SetupStep) => void {
  const navigation = useNavigation();
  const toolId = useCompanyView((view) => view.tools.find((tool) => !tool.retirement)?.id);

  const starts: Record<SetupStep, () => void> = {
    tools: () => navigation.navigate("AddTool"),
    project: () => navigation.navigate("ProjectForm"),
    crew: () => navigation.navigate("Invite"),
    transfer: () =>
      toolId ? navigation.navigate("ToolDetail", { toolId }) : navigation.navigate("AddTool"),
  };
  return (step) => starts[step]();
}
