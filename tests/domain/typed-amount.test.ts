import fc from "fast-check";

import { formatCents } from "@/domain/language/numbers";
import { typedAmountField } from "@/domain/typed-amount";

const refusalOf = (typed) => typedAmountField.safeParse(typed).error?.issues[0].message;

test.each([
  ["40", 40],
  ["$40", 40],
  [" 40 € ", 40],
  ["US$ 40", 40],
  ["40.", 40],
  [".5", 0.5],
  ["0", 0],
  ["12.50", 12.5],
  ["12,50", 12.5],
  ["1,250", 1250],
  ["1,250.50", 1250.5],
  ["1.250,50", 1250.5],
  ["1 250,50", 1250.5],
  ["1.250.000", 1_250_000],
  ["-5", -5],
  ["-$5", -5],
  ["$-5", -5],
])("%j reads as %d", (typed, amount) => {
  expect(typedAmountField.parse(typed)).toBe(amount);
});

test("a blank is no amount, which is not the same as zero", () => {
  expect(typedAmountField.parse("  ")).toBeNull();
});

test("an amount that reads two ways is refused, with both ways to type it", () => {
  expect(refusalOf("1.250")).toBe("That reads two ways. Type 1250 or 1.25.");
});

test("a third decimal place is refused, not rounded away", () => {
  expect(refusalOf("0.125")).toBe("Use at most two decimal places.");
});

test.each([
  "forty",
  "$",
  ".",
  "1e3",
  "0x10",
  "12,34,56",
  "1,2345",
  "0,125",
  "1.2.3",
  "40-50",
  "12 50",
  "--5",
])("%j is not a number", (typed) => {
  expect(refusalOf(typed)).toBe("Enter a number, like 40 or 12.50.");
});

test("any cost that the app shows can be typed back in", () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), (cents) => {
      expect(typedAmountField.parse(formatCents(cents, "USD"))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
