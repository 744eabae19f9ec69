import { dueOn, vendorReturnOf } from "@/domain/due/due";
import { mayExtendLoan } from "@/domain/records/kinds/return-update";
import { applyRecord, captureRecord, judgeRecord } from "@/domain/records/records";
import { aCompany, aReturnUpdate, aStock, at, aTool, aTransfer } from "@/tests/support/builders";
import { ana, ben, olga } from "@/tests/support/to-do";

const updateAt = (time, update) => aReturnUpdate({ capturedAt: at(time), update });
const toolAfter = (...records) =>
  records.reduce((tool, record) => applyRecord(tool, record), aTool());
const dueAfter = (...records) => dueOn(toolAfter(...records), new Map());
const verdictOn = (record, tool, author) =>
  judgeRecord(record, { tool, author, company: aCompany() });

describe("a loan", () => {
  const loan = aTransfer({ id: "loan", capturedAt: at("09:00"), backBy: "2027-01-05" });
  const extension = (time, day = "2027-01-08") =>
    updateAt(time, { type: "loan_extended", transferId: "loan", day });

  test("is due on its Back by day", () => {
    expect(dueAfter(loan)).toEqual([{ kind: "loan", day: "2027-01-05" }]);
  });

  test("ends with the next transfer", () => {
    expect(dueAfter(loan, aTransfer({ capturedAt: at("10:00") }))).toEqual([]);
  });

  test("stays extended when an earlier transfer arrives late", () => {
    const earlier = aTransfer({ capturedAt: at("08:00"), backBy: "2027-01-04" });

    expect(dueAfter(loan, extension("10:00"), earlier)).toEqual([
      { kind: "loan", day: "2027-01-08" },
    ]);
  });

  test("is not extended by an extension of the loan before it", () => {
    const next = aTransfer({ capturedAt: at("10:00"), backBy: "2027-01-06" });

    expect(dueAfter(loan, next, extension("11:00"))).toEqual([{ kind: "loan", day: "2027-01-06" }]);
  });

  test("keeps the later of two extensions, whichever arrives first", () => {
    expect(dueAfter(loan, extension("11:00", "2027-01-07"), extension("10:00"))).toEqual([
      { kind: "loan", day: "2027-01-07" },
    ]);
  });

  test.each([
    ["its lender", "applied", ana],
    ["an admin", "applied", olga],
    ["anyone else", "refused", ben],
  ])("extended by %s is %s", (_who, state, author) => {
    expect(verdictOn(extension("10:00"), toolAfter(loan), author).state).toBe(state);
  });

  test.each([
    ["a counted item", aTool({ stock: aStock() }), { type: "member", id: "ben" }],
    ["a return", aTool(), { type: "none", id: null }],
  ])("is not made of %s", (_what, tool, to) => {
    expect(
      captureRecord({ kind: "transfer", to, backBy: "2027-01-05" }, {}, tool).backBy,
    ).toBeNull();
  });
});

describe("a loan from the yard to Ben", () => {
  const route = { fromType: "project", fromId: "yard", toType: "member", toId: "ben" };
  const loan = aTransfer({ ...route, id: "loan", capturedAt: at("09:00"), backBy: "2027-01-05" });
  const correctedTo = (toType, toId) =>
    aTransfer({ capturedAt: at("10:00"), byMemberId: "olga", isCorrection: true, toType, toId });
  const extension = updateAt("09:30", {
    type: "loan_extended",
    transferId: "loan",
    day: "2027-01-08",
  });

  test.each([
    ["Ben", "member", "ben"],
    ["another person", "person", "tom"],
  ])("goes on when its holder is corrected to %s", (_who, type, id) => {
    expect(dueAfter(loan, correctedTo(type, id))).toEqual([{ kind: "loan", day: "2027-01-05" }]);
  });

  test.each([
    ["its lender", "member", "ana"],
    ["a place", "project", "yard"],
    ["nobody", "none", null],
  ])("ends when its holder is corrected to %s", (_who, type, id) => {
    expect(dueAfter(loan, correctedTo(type, id))).toEqual([]);
  });

  test("is the same when it and its extension arrive after a correction", () => {
    const correction = correctedTo("person", "tom");

    expect(toolAfter(correction, loan, extension)).toEqual(toolAfter(loan, extension, correction));
  });

  test("can still be extended by its lender after a correction", () => {
    const corrected = toolAfter(loan, correctedTo("person", "tom"));

    expect(mayExtendLoan(ana, corrected)).toBe(true);
  });
});

describe("a rental", () => {
  const rented = (time) => aReturnUpdate({ capturedAt: at(time) });
  const wentBack = (time) => updateAt(time, { type: "returned_to_vendor" });

  test("keeps its return day through a transfer", () => {
    expect(dueAfter(rented("08:00"), aTransfer({ capturedAt: at("09:00") }))).toEqual([
      { kind: "rental", day: "2027-01-15" },
    ]);
  });

  test("that was taken off is not brought back by an earlier update", () => {
    expect(dueAfter(updateAt("09:00", { type: "not_rented" }), rented("08:00"))).toEqual([]);
  });

  test("is no longer due once a member says that it went back", () => {
    expect(dueAfter(rented("08:00"), wentBack("09:00"))).toEqual([]);
  });

  test("is not retired by that word alone", () => {
    expect(toolAfter(rented("08:00"), wentBack("09:00")).retirement).toBeNull();
  });

  test("goes on when the office sets a new day after that word", () => {
    expect(
      vendorReturnOf(toolAfter(rented("08:00"), wentBack("09:00"), rented("10:00"))),
    ).toBeNull();
  });

  test("can't be set on a tool that someone else added", () => {
    expect(verdictOn(rented("08:00"), aTool(), ben)).toEqual({
      state: "refused",
      refusalCode: "not-own-tool",
    });
  });

  test.each([
    ["its holder", "applied", ben],
    ["an admin", "applied", olga],
    ["whoever handed it to its holder", "refused", ana],
  ])("said to have gone back by %s is %s", (_who, state, author) => {
    const toBen = aTransfer({ capturedAt: at("09:00"), toType: "member", toId: "ben" });

    expect(verdictOn(wentBack("10:00"), toolAfter(rented("08:00"), toBen), author).state).toBe(
      state,
    );
  });

  test.each([
    ["whoever took it there", "applied", ana],
    ["anyone else", "refused", ben],
  ])("at a job, said to have gone back by %s is %s", (_who, state, author) => {
    const toJob = aTransfer({ capturedAt: at("09:00"), toType: "project", toId: "clinic" });

    expect(verdictOn(wentBack("10:00"), toolAfter(rented("08:00"), toJob), author).state).toBe(
      state,
    );
  });

  test("that the office has already returned takes its holder's late word without a refusal", () => {
    const tool = aTool({ retirement: { reason: "returned", at: at("10:00") } });

    expect(verdictOn(wentBack("09:00"), tool, ben).state).toBe("applied");
  });
});
