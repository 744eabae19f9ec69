import type { IconName } from "@/components/ui/icon";
import type { SetupStep } from "@/domain/company/onboarding";
import { t } from "@/domain/language/words";

interface StepWords {
  icon: IconName;
  title: () => string;
  shortTitle: () => string;
  hint: () => string;
}

export const STEPS: Record<SetupStep, StepWords> = {
  tools: {
    icon: "handyman",
    title: () => t("Add or import tools"),
    shortTitle: () => t("List tools"),
    hint: () => t("A photo and a name are enough"),
  },
  project: {
    icon: "apartment",
    title: () => t("Add a project"),
    shortTitle: () => t("Add project"),
    hint: () => t("A job, a yard or a vehicle"),
  },
  crew: {
    icon: "group-add",
    title: () => t("Invite your crew"),
    shortTitle: () => t("Invite crew"),
    hint: () => t("They join from an email"),
  },
  transfer: {
    icon: "swap-horiz",
    title: () => t("Make a transfer"),
    shortTitle: () => t("Hand over"),
    hint: () => t("Hand a tool over with a photo"),
  },
};
