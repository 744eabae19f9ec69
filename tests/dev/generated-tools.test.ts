import { codesOf, normalizeCode } from "@/domain/tools/codes";
import { generateCompany } from "@/tests/support/generated-tools";

const toolsFrom = (seed, toolCount = 50) =>
  generateCompany({ seed, toolCount, everyCode: true }).tools;

test("one seed always gives the same tools", () => {
  expect(toolsFrom(7)).toEqual(toolsFrom(7));
});

test("another seed gives other tools", () => {
  expect(toolsFrom(8)).not.toEqual(toolsFrom(7));
});

test("no code occurs twice in a large company", () => {
  const codes = toolsFrom(7, 10_000).flatMap(codesOf);

  expect(new Set(codes.map(({ code }) => normalizeCode(code))).size).toBe(30_000);
});
