import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { aNote, aStock, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const ADMIN = "dana@demo.test";
const CREW = "marco@demo.test";

const longest = (words) => `${words} `.repeat(5).slice(0, 80);

async function adminOfLongNames() {
  const backend = testBackend();
  const company = await makeCompany(backend);
  const name = longest("Heavy duty cordless rotary hammer");
  const member = await company.addMember({ name: longest("Maximiliano Wolfeschlegelstein") });
  const project = await company.addProject({ name: longest("Northern interceptor pump station") });
  await company.addTools([
    {
      id: "long",
      name,
      tagCode: `https://tags.example.com/${"7f3a".repeat(12)}`,
      description: "Keep the side handle on. ".repeat(20),
    },
    {
      id: "short",
      name: "Anchor bolts",
      stock: aStock({ amount: -1250, unit: longest("boxes of fifty") }),
    },
  ]);
  const ends = { fromType: "member", fromId: member.id, toId: project.id };
  await sendRecord(backend, member, aTransfer({ toolId: "long", ...ends }));
  await sendRecord(backend, company.admin, aNote({ toolId: "long" }));
  return company.admin.email;
}

async function crewWhoMustAsk() {
  const company = await makeCompany(testBackend(), { fieldTransfersEnabled: false });
  await company.addTool({ id: "drill" });
  return company.field.email;
}

const tap =
  (name, role = "button") =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();
const fill = (name, text) => (page) => page.getByRole("textbox", { name }).fill(text);
const see = (text) => (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
const scrollTo = (text) => (page) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((node) => node.scrollIntoView({ block: "center" }));
const goOffline = (page) => page.context().setOffline(true);

const scene = (name, as, address, ...steps): Scene => ({
  name,
  as,
  path: `/tools/${address}`,
  steps: async (page) => {
    for (const step of steps) await step(page);
  },
});

export const scenes: Scene[] = [
  scene("tool", CREW, "hammer-drill", see("Side handle is cracked.")),
  scene("history", CREW, "hammer-drill", scrollTo("Runs true now.")),
  scene("history crossed", CREW, "reciprocating-saw", scrollTo("Cutting out pipe")),
  scene("history requested", ADMIN, "rotary-laser", scrollTo("For the ceiling grid.")),
  scene("history declined", CREW, "mitre-saw", scrollTo("Declined by")),
  scene("history confirmed", CREW, "framing-nailer", scrollTo("Confirmed by")),
  scene("photo viewer", CREW, "hammer-drill", tap("Condition photo 1")),
  scene("photo comparison", CREW, "hammer-drill", tap("Compare photos")),
  scene("photo comparison zoomed", CREW, "hammer-drill", tap("Compare photos"), tap("Zoom in")),
  scene("in service", ADMIN, "rotary-laser-2?tab=service", see("Total spent")),
  scene("holder gone", ADMIN, "hammer-drill-3", see("no longer on the crew")),
  scene("retired", ADMIN, "old-grinder", see("Retired:")),
  scene("menu", ADMIN, "hammer-drill", tap("More")),
  scene("details", CREW, "hammer-drill", tap("More"), tap("Details"), see("Serial number")),
  scene(
    "retire offline",
    ADMIN,
    "hammer-drill",
    tap("More"),
    tap("Retire"),
    tap("Sold", "radio"),
    goOffline,
    tap("Retire tool"),
    see(/signal|connection/),
  ),
  scene("stock", CREW, "deck-screws", see("−4")),
  scene("stock used", CREW, "deck-screws", tap("Used"), tap("One more")),
  scene("stock short", adminOfLongNames, "short", see("Nothing used yet")),
  scene("service form", CREW, "hammer-drill/service", see("What was done")),
  scene(
    "service form errors",
    CREW,
    "hammer-drill/service",
    fill("Cost", "1.250"),
    tap("Save entry"),
  ),
  scene("note form", CREW, "hammer-drill/note", fill("Note", "Case latch is broken.")),
  scene(
    "note pending",
    CREW,
    "hammer-drill?tab=note",
    see("red tape"),
    goOffline,
    tap("Add note"),
    fill("Note", "Case latch is broken."),
    tap("Save note"),
    scrollTo("red tape"),
  ),
  scene("no photo or history", crewWhoMustAsk, "drill", see("No transfers yet")),
  scene("long names", adminOfLongNames, "long", see("Logged by")),
  scene("long names in history", adminOfLongNames, "long", scrollTo("Logged by")),
  {
    name: "never opened offline",
    as: CREW,
    steps: async (page) => {
      const tile = page.getByRole("button", { name: "Angle grinder" }).first();
      await tile.locator("img").evaluate((image) => image.decode());
      await goOffline(page);
      await tile.click();
      await scrollTo("This history isn't on this phone")(page);
    },
  },
  scene("bad address", CREW, "nothing-here", see("No such tool")),
];
