import { countItems, NO_MENDS, tickOf } from "@/domain/counts/count-items";
import { viewOf } from "@/domain/mirror/company-view";
import { applyRecord, rulesOf } from "@/domain/records/records";
import { aCheck, aProject, at, aTool, aTransfer } from "@/tests/support/builders";
import { aMirror, ANA } from "@/tests/support/queue-builders";

const CLINIC = { type: "project", id: "clinic" };
const drill = aTool({ holderType: "project", holderId: "clinic" });
const saw = { ...drill, id: "saw" };
const ladder = aTool({ id: "ladder" });

describe("a count of the clinic that saw only a ladder from elsewhere", () => {
  const view = viewOf(aMirror({ tools: [drill, saw, ladder], projects: [aProject()] }), [], ANA);
  const clock = { runId: "run", uptimeMs: 0, errorMs: 0 };
  const count = {
    id: "count",
    holder: CLINIC,
    started: { ...clock, order: 0, time: at("08:00") },
    ticks: new Map([
      ["ladder", tickOf(ladder, { ...clock, order: 1, time: at("09:00") }, view, [])],
    ]),
  };
  const save = (mends) =>
    countItems(count, { ...NO_MENDS, ...mends }, view, [], {
      sequence: 1,
      capturedAt: at("10:00"),
      clock,
    });

  test("dates the search for a missing tool at its start", () => {
    const [search] = save({ missingIds: ["drill"] });

    expect(search.record).toMatchObject({ result: "not_here", capturedAt: at("08:00") });
  });

  test("does not also list a missing tool as not seen", () => {
    expect(save({ missingIds: ["drill"] }).at(-1).count.notSeenIds).toEqual(["saw"]);
  });

  test("can't move the ladder here without a photo", () => {
    expect(() => save({ moveIds: ["ladder"] })).toThrow("Take one photo");
  });
});

describe("the feed's finding, after a transfer that the counting phone had not heard of,", () => {
  function findingOf(result, transfer) {
    const line = aCheck({
      result,
      countId: "count",
      whereType: "project",
      whereId: "clinic",
      capturedAt: at("09:00"),
    });
    const tool = applyRecord(applyRecord(drill, transfer), line);
    return rulesOf("check").activityOf(line, tool, []).finding.type;
  }

  test("is no extra if the tool left after it was seen", () => {
    expect(findingOf("here", aTransfer({ toId: "yard", capturedAt: at("10:00") }))).toBe("seen");
  });

  test("is not missing if the tool came back after the search", () => {
    expect(findingOf("not_here", aTransfer({ toId: "clinic", capturedAt: at("10:00") }))).toBe(
      "notSeen",
    );
  });
});
