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

test("a retired tool can be picked, so that it can be restored", () => {
  expect(changeSelection(null, { type: "addAll", tools: [saw, retired] })).toEqual(
    new Set(["saw", "grinder"]),
  );
});

test("not all are picked while one is left", () => {
  expect(hasAll(new Set(["saw"]), [saw, drill])).toBe(false);
});
