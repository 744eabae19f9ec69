import type { IconName } from "@/components/ui/icon";
import type { SetupStep } from "@/domain/company/onboarding";

interface StepWords {
  icon: IconName;
  title: string;
  shortTitle: string;
  hint: string;
}

export const STEPS: Record<SetupStep, StepWords> = {
  tools: {
    icon: "handyman",
    title: "Add or import tools",
    shortTitle: "List tools",
    hint: "A photo and a name are enough",
  },
  project: {
    icon: "apartment",
    title: "Add a project",
    shortTitle: "Add project",
    hint: "A job site, a yard or a van",
  },
  crew: {
    icon: "group-add",
    title: "Invite your crew",
    shortTitle: "Invite crew",
    hint: "They join from an email",
  },
  transfer: {
    icon: "swap-horiz",
    title: "Make a transfer",
    shortTitle: "Hand over",
    hint: "Hand a tool over with a photo",
  },
};
