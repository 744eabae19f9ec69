import { applyRecord, captureRecord } from "@/domain/records/records";
import {
  correctionLinkTo,
  mayCorrect,
  serviceLogOf,
  totalsOf,
  withCorrectionLink,
} from "@/domain/records/service-log";
import { brokenReportOf } from "@/domain/tools/problems";
import {
  aCheck,
  aCorrectionOf,
  aMember,
  aPhotoKey,
  aRepair,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";

const repair = aRepair({ costCents: 45_000, capturedAt: at("08:00") });

const everyOrderOf = (things) =>
  things.length === 0
    ? [[]]
    : things.flatMap((first) =>
        everyOrderOf(things.filter((other) => other !== first)).map((rest) => [first, ...rest]),
      );

/** The tool once the server has applied these records in this order. */
function toolAfter(records, tool = aTool()) {
  const logBefore = (index) => records.slice(0, index).filter(({ kind }) => kind === "service");
  return records.reduce(
    (before, record, index) => applyRecord(before, record, logBefore(index)),
    tool,
  );
}

describe("the service log", () => {
  const first = aCorrectionOf(repair, { costCents: 4500 });

  test("shows a replaced entry right below its correction", () => {
    const other = aRepair({ capturedAt: at("08:30") });

    expect(serviceLogOf([repair, other, first])).toMatchObject([
      { entry: other, isReplaced: false },
      { entry: first, isReplaced: false },
      { entry: repair, isReplaced: true },
    ]);
  });

  test("totals only the latest of several corrections, in any order", () => {
    const rival = aCorrectionOf(repair, { costCents: 4600, capturedAt: at("09:30") });
    const ofFirst = aCorrectionOf(first, { costCents: 4700, capturedAt: at("10:00") });

    for (const entries of everyOrderOf([repair, first, rival, ofFirst])) {
      expect(totalsOf(serviceLogOf(entries))).toEqual({ count: 1, costCents: 4700 });
    }
  });

  test("lets an author correct an admin's correction of their entry", () => {
    const [latest] = serviceLogOf([repair, { ...first, byMemberId: "olga" }]);

    expect(mayCorrect(aMember({ id: "ana" }), latest)).toBe(true);
  });

  test("offers other crew no correction", () => {
    expect(mayCorrect(aMember({ id: "ben" }), serviceLogOf([repair])[0])).toBe(false);
  });
});

describe("a correction", () => {
  const notSentOut = aCorrectionOf(repair, { setsInService: false });

  test("of the cost leaves the tool in repair since the same time", () => {
    expect(toolAfter([repair, aCorrectionOf(repair)]).inServiceSince).toBe(at("08:00"));
  });

  test("of the cost doesn't send back a tool that was handed on, whichever arrives first", () => {
    const handedOn = aTransfer({ capturedAt: at("08:30") });

    for (const later of everyOrderOf([handedOn, aCorrectionOf(repair)])) {
      expect(toolAfter([repair, ...later]).status).toBe("assigned");
    }
  });

  test("that switches Out for repair off ends the repair", () => {
    expect(toolAfter([repair, notSentOut]).status).toBe("available");
  });

  test("ends the repair on its own phone too, which has no log", () => {
    expect(applyRecord(toolAfter([repair]), notSentOut).status).toBe("available");
  });

  test("that switches Out for repair on starts the repair at the original's time", () => {
    const original = { ...repair, setsInService: false };

    const tool = toolAfter([original, aCorrectionOf(original, { setsInService: true })]);

    expect(tool.inServiceSince).toBe(at("08:00"));
  });

  test("that takes back Fixed leaves the tool broken", () => {
    const report = aCheck({ result: "broken", capturedAt: at("07:00") });
    const fix = { ...repair, setsInService: false, outcome: "fixed" };

    const tool = toolAfter([report, fix, aCorrectionOf(fix, { outcome: null })]);

    expect(brokenReportOf(tool)).not.toBeNull();
  });

  test("leaves a tool in repair that another entry also sent out", () => {
    const earlier = aRepair({ capturedAt: at("07:00") });

    expect(toolAfter([earlier, repair, notSentOut]).inServiceSince).toBe(at("07:00"));
  });

  test("of an inspection leaves a tool in repair that was imported so", () => {
    const inspection = { ...repair, type: "inspection", setsInService: false };
    const imported = aTool({ inServiceSince: at("06:00") });

    expect(toolAfter([inspection, aCorrectionOf(inspection)], imported).status).toBe("in_service");
  });

  test("that dates the repair before the last transfer ends it", () => {
    const handedOn = aTransfer({ capturedAt: at("07:00") });
    const redated = aCorrectionOf(repair, { date: "2027-01-03", dayEndedAt: at("00:00") });

    expect(toolAfter([handedOn, repair, redated]).status).toBe("assigned");
  });

  test("that is the latest decides the repair, in any order of arrival", () => {
    const rival = aCorrectionOf(repair, { capturedAt: at("08:30") });
    const sentOutAfterAll = aCorrectionOf(notSentOut, { setsInService: true });

    for (const corrections of everyOrderOf([rival, notSentOut, sentOutAfterAll])) {
      expect(toolAfter([repair, ...corrections]).inServiceSince).toBe(at("08:00"));
    }
  });

  test("from a slow clock still follows the version that it corrects", () => {
    const stamp = { capturedAt: at("05:00"), followsAt: null };

    const record = captureRecord({ ...repair, ...correctionLinkTo(notSentOut) }, stamp, aTool());

    expect(record.followsAt).toBe(notSentOut.orderedAt);
  });

  const old = aPhotoKey("old");
  test.each([
    ["keeps an untouched photo without sending it again", old, null, old],
    ["sends a new photo in place of the old", aPhotoKey("new"), aPhotoKey("new"), null],
    ["drops a removed photo", null, null, null],
  ])("%s", (_what, inForm, photoKey, keptPhotoKey) => {
    const link = correctionLinkTo({ ...repair, photoKey: old });

    expect(withCorrectionLink({ photoKey: inForm }, link)).toMatchObject({
      photoKey,
      corrects: { keptPhotoKey },
    });
  });
});
