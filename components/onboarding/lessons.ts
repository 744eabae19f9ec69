import type { IllustrationName } from "@/components/ui/illustrations/illustration";
import type { Role } from "@/domain/company/member";
import { t } from "@/domain/language/words";

export interface Lesson {
  illustration: IllustrationName;
  title: () => string;
  text: () => string;
}

export const LESSONS: Record<Role, Lesson[]> = {
  admin: [
    {
      illustration: "import",
      title: () => t("Get your tools in"),
      text: () =>
        t(
          "Tap + on Inventory to add one with a photo. Have a spreadsheet? Use Import tools in Settings.",
        ),
    },
    {
      illustration: "crew",
      title: () => t("Bring in the crew"),
      text: () =>
        t(
          "Invite people by email from Crew, or add someone who has no email. Both can hold tools.",
        ),
    },
    {
      illustration: "projects",
      title: () => t("Know what's on each job"),
      text: () =>
        t(
          "Jobs, yards and vehicles hold tools just as people do. Open one to count what is there.",
        ),
    },
    {
      illustration: "history",
      title: () => t("Decide who hands over"),
      text: () =>
        t("Turn off Field transfers in Settings, and each hand-over waits for you to confirm it."),
    },
    {
      illustration: "service",
      title: () => t("Set what is due"),
      text: () =>
        t(
          "Schedule inspections under Categories in Settings. To lend a tool, pick a Back by day as you hand it over.",
        ),
    },
    {
      illustration: "allDone",
      title: () => t("Get your tools back"),
      text: () =>
        t(
          "To do lists what is broken, missing, disputed or due, each with the button that settles it.",
        ),
    },
    {
      illustration: "activity",
      title: () => t("See it as it happens"),
      text: () =>
        t(
          "Activity shows every transfer with its photos. Reports has sheets to sign, use by job and QR labels.",
        ),
    },
  ],
  field: [
    {
      illustration: "tools",
      title: () => t("Find a tool"),
      text: () =>
        t("Tap Scan and point at any barcode or QR code. No tag? Search by its name or number."),
    },
    {
      illustration: "history",
      title: () => t("Hand it over"),
      text: () =>
        t(
          "Tap Take it or Return, and the photo saves it. To give it to someone else, tap Transfer.",
        ),
    },
    {
      illustration: "projects",
      title: () => t("Move a whole load"),
      text: () =>
        t(
          "In Scan, switch to Several. Scan each tool as it goes in the van, then transfer them together.",
        ),
    },
    {
      illustration: "offline",
      title: () => t("No signal? Carry on"),
      text: () =>
        t(
          "Your work is kept on the phone, marked Pending sync. It goes out once you are in range.",
        ),
    },
    {
      illustration: "service",
      title: () => t("Say when it's broken"),
      text: () => t("Tap Report problem on the tool, so the office and the next person know."),
    },
    {
      illustration: "notes",
      title: () => t("Count what is there"),
      text: () => t("Open a job or a vehicle, tap Count, and scan or tap each tool that you see."),
    },
    {
      illustration: "allDone",
      title: () => t("Check To do"),
      text: () => t("Confirm the tools that were handed to you, and see what is due back."),
    },
  ],
};
