import { changeSelection, hasAll } from "@/domain/tools/tool-selection";
import { aRetiredTool, aTool } from "@/tests/support/builders";

const drill = aTool({ id: "drill" });
const saw = aTool({ id: "saw" });
const retired = aRetiredTool({ id: "grinder" });

test("picking a tool while browsing starts a selection with it", () => {
  expect(changeSelection(null, { type: "toggle", tool: drill })).toEqual(new Set(["drill"]));
});

test("unpicking the last tool goes on picking", () => {
  expect(changeSelection(new Set(["drill"]), { type: "toggle", tool: drill })).toEqual(new Set());
});

test("picking all that are shown keeps the picks from an earlier search", () => {
  const selection = changeSelection(new Set(["drill"]), { type: "addAll", tools: [saw] });

  expect(selection).toEqual(new Set(["drill", "saw"]));
});

test("a retired tool is never picked", () => {
  expect(changeSelection(null, { type: "addAll", tools: [saw, retired] })).toEqual(
    new Set(["saw"]),
  );
});

test("all are picked when only retired tools are left", () => {
  expect(hasAll(new Set(["saw"]), [saw, retired])).toBe(true);
});
