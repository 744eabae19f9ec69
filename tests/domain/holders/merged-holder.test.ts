import { countOwedSince } from "@/domain/counts/count-ask";
import { inheritedFields, withMergedHolder } from "@/domain/holders/merged-holder";
import { applyRecord } from "@/domain/records/records";
import { isMissing } from "@/domain/tools/problems";
import { holderOf, loanOf } from "@/domain/tools/tool";
import { at, aTool, aTransfer } from "@/tests/support/builders";
import { aMissingTool } from "@/tests/support/problem-builders";

const pier = { type: "project", id: "pier" };
const pierNine = { type: "project", id: "pier-9" };
const atPier = { holderType: "project", holderId: "pier" };
const merge = (tool) => withMergedHolder(tool, pier, pierNine, at("12:00"));

test("a merged holder's tool goes to the survivor", () => {
  expect(holderOf(merge(aTool(atPier)))).toEqual(pierNine);
});

test("a tool that a person has at a merged place stays theirs, at the survivor", () => {
  const tool = aTool({ holderType: "member", holderId: "ana", atId: "pier" });

  expect(merge(tool)).toMatchObject({ holderId: "ana", atId: "pier-9" });
});

test("a missing tool is still missing after a merge", () => {
  expect(isMissing(merge(aMissingTool(atPier)))).toBe(true);
});

test("a loan that a correction confirmed is still open after a merge", () => {
  const tool = [
    aTransfer({ capturedAt: at("09:00"), toId: "pier", backBy: "2027-01-05" }),
    aTransfer({ capturedAt: at("10:00"), toId: "pier", isCorrection: true }),
  ].reduce((before, record) => applyRecord(before, record), aTool());

  expect(loanOf(merge(tool))).toMatchObject({ backBy: "2027-01-05" });
});

test("a merge leaves another holder's tool alone", () => {
  const tool = aTool({ holderType: "member", holderId: "ana" });

  expect(merge(tool)).toBe(tool);
});

test("a count that was asked for and done is not owed again after a merge", () => {
  const countAsk = { memberId: "ben", repeat: "once", askedBy: "olga", askedAt: at("08:00") };
  const lastCount = { id: "count", at: at("09:00"), byMemberId: "ben" };

  const inherited = inheritedFields(pierNine, {}, { countAsk, lastCount });

  expect(countOwedSince(inherited, at("12:00"), null)).toBeNull();
});

test("the survivor keeps its own address", () => {
  expect(inheritedFields(pierNine, { address: "9 Pier Road" }, { address: "Pier" })).toEqual({});
});
