import { claimOf, codesOf, codesOnlyOn } from "@/domain/tools/codes";
import { aTool } from "@/tests/support/builders";

const tag = (code) => ({ field: "tagCode", code });

test("case and outer spaces don't make another code", () => {
  expect(claimOf(tag(" AB-1\n"))).toBe(claimOf(tag("ab-1")));
});

test("accents that are composed differently don't make another code", () => {
  expect(claimOf(tag("PEN\u0303A"))).toBe(claimOf(tag("PE\u00d1A")));
});

test.each(["AB1", "AB 1", "AB-01"])("%s is another code than AB-1", (code) => {
  expect(claimOf(tag(code))).not.toBe(claimOf(tag("AB-1")));
});

test("the same text in another field is another claim", () => {
  expect(claimOf({ field: "serialNumber", code: "42" })).not.toBe(claimOf(tag("42")));
});

test("a blank field holds no code", () => {
  expect(codesOf(aTool({ serialNumber: "", tagCode: "QR-1" }))).toEqual([tag("QR-1")]);
});

test("a respelled code is not among those that an edit adds", () => {
  const before = aTool({ serialNumber: "dw-1" });
  const after = aTool({ serialNumber: "DW-1", tagCode: "QR-1" });

  expect(codesOnlyOn(after, before)).toEqual([tag("QR-1")]);
});
