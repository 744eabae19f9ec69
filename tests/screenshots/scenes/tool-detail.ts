import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see } from "@/tests/screenshots/steps";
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

const fill = (name, text) => (page) => page.getByRole("textbox", { name }).fill(text);
const scrollTo = (text) => (page) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((node) => node.scrollIntoView({ block: "center" }));

const scene = (name, as, address, ...steps): Scene => ({
  name,
  as,
  path: `/tools/${address}`,
  steps: inOrder(...steps),
});

export const scenes: Scene[] = [
  scene("tool", CREW, "hammer-drill", see("Side handle is cracked.")),
  scene("history", CREW, "hammer-drill", scrollTo("Runs true now.")),
  scene("history crossed", CREW, "reciprocating-saw", scrollTo("Cutting out pipe")),
  scene("history requested", ADMIN, "rotary-laser", scrollTo("For the ceiling grid.")),
  scene("history declined", CREW, "mitre-saw", scrollTo("Declined by")),
  scene("history confirmed", CREW, "framing-nailer", scrollTo("Confirmed by")),
  scene("photo viewer", CREW, "hammer-drill", press("Condition photo 1")),
  scene("photo comparison", CREW, "hammer-drill", press("Compare photos")),
  scene("photo comparison zoomed", CREW, "hammer-drill", press("Compare photos"), press("Zoom in")),
  scene("in service", ADMIN, "rotary-laser-2?tab=service", see("Total spent")),
  scene("holder gone", ADMIN, "hammer-drill-3", see("no longer on the crew")),
  scene("retired", ADMIN, "old-grinder", see("Retired:")),
  scene("menu", ADMIN, "hammer-drill", press("More")),
  scene("details", CREW, "hammer-drill", press("More"), press("Details"), see("Serial number")),
  scene(
    "retire offline",
    ADMIN,
    "hammer-drill",
    press("More"),
    press("Retire"),
    press("Sold", "radio"),
    loseSignal,
    press("Retire tool"),
    see(/signal|connection/),
  ),
  scene("stock", CREW, "deck-screws", see("−4")),
  scene("stock used", CREW, "deck-screws", press("Used"), press("One more")),
  scene("amounts", CREW, "extension-cords?tab=transfer", scrollTo("Mill Street")),
  scene("amounts recount", CREW, "extension-cords", press("Recount"), see("8 cords on record")),
  scene(
    "amounts holders",
    CREW,
    "extension-cords",
    press("Recount"),
    press(/^Where, /),
    see("4 cords"),
  ),
  scene("amounts transfer", CREW, "extension-cords", press("Transfer"), press(/^One more of/)),
  scene("stock short", adminOfLongNames, "short", see("Nothing used yet")),
  scene("service corrected", ADMIN, "generator?tab=service", scrollTo("Logged by")),
  scene(
    "service correction form",
    ADMIN,
    "generator?tab=service",
    press("Correct entry"),
    see("The log keeps"),
  ),
  scene(
    "stop counting",
    ADMIN,
    "deck-screws/edit",
    (page) => page.getByRole("switch").click(),
    see("Stop counting this item?"),
  ),
  scene("service form", CREW, "hammer-drill/service", see("What was done")),
  scene(
    "service form errors",
    CREW,
    "hammer-drill/service",
    fill("Cost", "1.250"),
    press("Save entry"),
  ),
  scene("note form", CREW, "hammer-drill/note", fill("Note", "Case latch is broken.")),
  scene(
    "note pending",
    CREW,
    "hammer-drill?tab=note",
    see("red tape"),
    loseSignal,
    press("Add note"),
    fill("Note", "Case latch is broken."),
    press("Save note"),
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
      await loseSignal(page);
      await tile.click();
      await scrollTo("This history isn't on this device")(page);
    },
  },
  scene("bad address", CREW, "nothing-here", see("No such tool")),
];
