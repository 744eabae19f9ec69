import { isUnblocked } from "@/domain/company/company";
import { MAX_SEATS } from "@/domain/limits";
import { seatsFieldFor, typedSeats } from "@/domain/plan/subscription";
import { aCompany } from "@/tests/support/builders";

const seatsForSix = typedSeats.pipe(seatsFieldFor(6));

test.each(["6", " 7 ", String(MAX_SEATS)])('a crew of six can have "%s" seats', (typed) => {
  expect(seatsForSix.parse(typed)).toBe(Number(typed));
});

test.each([
  ["5", "at least 6 seats"],
  ["", "whole number"],
  ["6.5", "whole number"],
  ["1e3", "whole number"],
  [String(MAX_SEATS + 1), "up to 10,000 seats"],
])('"%s" seats for a crew of six are refused with "%s"', (typed, reason) => {
  expect(seatsForSix.safeParse(typed).error.issues[0].message).toContain(reason);
});

test("room for one tool unblocks a tool, but not an import", () => {
  const company = aCompany({ toolLimit: 25, activeToolCount: 24 });

  expect(isUnblocked("tool", company)).toBe(true);
  expect(isUnblocked("import", company)).toBe(false);
});

test("Pro unblocks an import", () => {
  expect(isUnblocked("import", aCompany({ toolLimit: null }))).toBe(true);
});
