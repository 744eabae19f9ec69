import { lineUp } from "@/domain/records/hand-over";
import { routineRequests } from "@/domain/records/requests";
import { handOverWarnings } from "@/domain/tools/warnings";
import { aCompany, at, aTool, aTransfer } from "@/tests/support/builders";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";
import { aDirectory } from "@/tests/support/queue-builders";

const FACTS = { categories: new Map(), today: "2027-01-04", ...aDirectory(), company: aCompany() };
const inRepair = (name) => aTool({ name, inServiceSince: 1 });
const sentencesFor = (...tools) => handOverWarnings(tools, FACTS).map(({ sentence }) => sentence);

test("a warning names the one tool of a load that it is about", () => {
  expect(sentencesFor(aTool(), inRepair("Grinder"))).toEqual([
    "Grinder is out for repair. A transfer puts it back to work.",
  ]);
});

test("a warning about several tools counts them", () => {
  expect(sentencesFor(inRepair("Saw"), inRepair("Grinder"))).toEqual([
    "2 tools are out for repair. A transfer puts them back to work.",
  ]);
});

test("tools that work get no warning", () => {
  expect(sentencesFor(aTool())).toEqual([]);
});

test("a broken tool that is in repair is not said to go back to work", () => {
  expect(sentencesFor(aBrokenTool({ name: "Saw", inServiceSince: 1 }))).toEqual([
    "Saw is broken. You can move it, but don't use it.",
  ]);
});

test("a late return does not hide an overdue inspection", () => {
  const lift = aTool({
    name: "Lift",
    rental: { vendor: "Sunbelt", returnBy: "2027-01-01" },
    fixedDates: { inspection: { day: "2027-01-03", enteredOn: "2026-12-01" } },
  });

  expect(sentencesFor(lift)).toEqual(["Lift is overdue for inspection."]);
});

test("a load leaves out its missing tools", () => {
  const [broken, missing] = [aBrokenTool(), aMissingTool()];

  expect(lineUp([broken, missing])).toMatchObject({ going: [broken], missing: [missing] });
});

test("a missing tool can be handed over by itself", () => {
  const tool = aMissingTool();

  expect(lineUp([tool]).going).toEqual([tool]);
});

test.each([
  ["includes", "a tool that works", aTool(), 1],
  ["leaves out", "a broken tool", aBrokenTool(), 0],
])("Confirm all %s a request for %s", (_verb, _what, tool, count) => {
  const request = aTransfer({ state: "pending", capturedAt: at("10:00") });
  const facts = { toolById: () => tool, directory: FACTS, hasPhoto: () => true };

  expect(routineRequests([request], facts)).toHaveLength(count);
});
