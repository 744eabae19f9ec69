import { checklistOf } from "@/domain/company/onboarding";
import { byId } from "@/domain/mirror/mirror";
import { aMember, aProject, aTool } from "@/tests/support/builders";

const NEW_COMPANY = {
  tools: [],
  projects: byId([]),
  members: byId([aMember()]),
  hasSentInvite: false,
};

const ticked = (facts) =>
  checklistOf({ ...NEW_COMPANY, ...facts })
    .filter(({ isDone }) => isDone)
    .map(({ step }) => step);

test("a new company has nothing ticked", () => {
  expect(ticked({})).toEqual([]);
});

test("a tool's starting holder is not a transfer", () => {
  expect(ticked({ tools: [aTool({ holderType: "member", holderId: "ana" })] })).toEqual(["tools"]);
});

test("a transfer of any tool ticks its step", () => {
  expect(ticked({ tools: [aTool(), aTool({ lastTransfer: { id: "one" } })] })).toContain(
    "transfer",
  );
});

test("a project ticks its step", () => {
  expect(ticked({ projects: byId([aProject()]) })).toEqual(["project"]);
});

test("an invite ticks the crew step before anyone has joined", () => {
  expect(ticked({ hasSentInvite: true })).toEqual(["crew"]);
});

test("a second member ticks the crew step", () => {
  expect(ticked({ members: byId([aMember(), aMember({ id: "ben" })]) })).toEqual(["crew"]);
});
