import type { IllustrationName } from "@/components/ui/illustrations/illustration";
import type { Role } from "@/domain/company/member";

export interface Lesson {
  illustration: IllustrationName;
  title: string;
  text: string;
}

export const LESSONS: Record<Role, Lesson[]> = {
  admin: [
    {
      illustration: "import",
      title: "Get your tools in",
      text: "Tap + on Inventory to add one with a photo. Have a spreadsheet? Use Import tools in Settings.",
    },
    {
      illustration: "crew",
      title: "Bring in the crew",
      text: "Invite people by email from Crew. Open anyone there to see what they hold.",
    },
    {
      illustration: "projects",
      title: "Know what's on each job",
      text: "A project holds tools just as a person does. Archive it when the job is done.",
    },
    {
      illustration: "history",
      title: "Decide who hands over",
      text: "Turn off Field transfers in Settings, and each hand-over waits for you to confirm it.",
    },
    {
      illustration: "activity",
      title: "See it as it happens",
      text: "Activity shows every transfer with its condition photos, on your phone or at your desk.",
    },
  ],
  field: [
    {
      illustration: "tools",
      title: "Find a tool",
      text: "Tap Scan and point at any barcode or QR code. No tag? Search by its name or number.",
    },
    {
      illustration: "history",
      title: "Hand it over",
      text: "Open the tool, tap Transfer, pick who gets it and take a photo. It proves the shape it was in.",
    },
    {
      illustration: "projects",
      title: "Move a whole load",
      text: "In Scan, switch to Several. Scan each tool as it goes in the van, then transfer them together.",
    },
    {
      illustration: "offline",
      title: "No signal? Carry on",
      text: "Your work is kept on the phone, marked Pending sync. Open the app in range and it goes out.",
    },
    {
      illustration: "service",
      title: "Say when it's broken",
      text: "Log service or add a note on the tool, so the next person knows before they need it.",
    },
  ],
};
