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
      text: () => t("Invite people by email from Crew. Open anyone there to see what they hold."),
    },
    {
      illustration: "projects",
      title: () => t("Know what's on each job"),
      text: () =>
        t("A project holds tools just as a person does. Archive it when the job is done."),
    },
    {
      illustration: "history",
      title: () => t("Decide who hands over"),
      text: () =>
        t("Turn off Field transfers in Settings, and each hand-over waits for you to confirm it."),
    },
    {
      illustration: "activity",
      title: () => t("See it as it happens"),
      text: () =>
        t(
          "Activity shows every transfer with its condition photos, on your phone or at your desk.",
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
          "Open the tool, tap Transfer, pick who gets it and take a photo. It proves the shape it was in.",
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
          "Your work is kept on the phone, marked Pending sync. Open the app in range and it goes out.",
        ),
    },
    {
      illustration: "service",
      title: () => t("Say when it's broken"),
      text: () =>
        t("Log service or add a note on the tool, so the next person knows before they need it."),
    },
  ],
};
