import { t } from "@/domain/language/words";

/** The headings of To do, most pressing first. */
export const SECTIONS = [
  "notSent",
  "handedToYou",
  "yourRequests",
  "missingOrDisputed",
  "broken",
  "toAnswer",
  "overdue",
  "due",
  "yourProblems",
  "notReceived",
  "comingUp",
] as const;
export type SectionName = (typeof SECTIONS)[number];

export const SECTION_LABELS: Record<SectionName, () => string> = {
  notSent: () => t("Not sent"),
  handedToYou: () => t("Handed to you", { context: "heading" }),
  yourRequests: () => t("Your requests"),
  missingOrDisputed: () => t("Missing or disputed"),
  broken: () => t("Broken", { context: "several" }),
  toAnswer: () => t("To answer"),
  overdue: () => t("Overdue", { context: "several" }),
  due: () => t("Due", { context: "heading" }),
  yourProblems: () => t("Problems with your tools"),
  notReceived: () => t("Not yet received"),
  comingUp: () => t("Coming up"),
};
