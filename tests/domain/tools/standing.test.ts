import { hasStanding, shownStatusOf } from "@/domain/tools/standing";
import { aCompany, aProject, aStock, aTool, at } from "@/tests/support/builders";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";
import { aDirectory } from "@/tests/support/queue-builders";

const FACTS = {
  ...aDirectory({ projects: [aProject({ id: "yard", kind: "yard" })] }),
  company: aCompany(),
  categories: new Map(),
  today: "2027-01-04",
};
const AT_YARD = { holderType: "project", holderId: "yard" };

test.each([
  ["a broken tool", aBrokenTool(AT_YARD)],
  ["a missing tool", aMissingTool(AT_YARD)],
  ["a tool in repair", aTool({ ...AT_YARD, inServiceSince: at("07:00") })],
  ["an amount below zero", aTool({ ...AT_YARD, stock: aStock({ amount: -2 }) })],
])("%s at the yard is not available", (_what, tool) => {
  expect(hasStanding(tool, "available", FACTS)).toBe(false);
});

test("a retired tool is no longer missing", () => {
  const tool = { ...aMissingTool(), status: "retired" };

  expect(hasStanding(tool, "missing", FACTS)).toBe(false);
});

describe("with work waiting to be sent", () => {
  const view = { ...FACTS, syncStates: new Map([["drill", "pendingSync"]]) };

  test("a tool shows that", () => {
    expect(shownStatusOf(aTool(), view)).toBe("pendingSync");
  });

  test("a broken tool still shows as broken", () => {
    expect(shownStatusOf(aBrokenTool(), view)).toBe("broken");
  });
});
