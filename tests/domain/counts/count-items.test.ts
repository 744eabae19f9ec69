import { countItems, NO_MENDS, tickOf } from "@/domain/counts/count-items";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { viewOf } from "@/domain/mirror/company-view";
import { groupsOf } from "@/domain/to-do/kinds/row-kind";
import { coverKeyOf } from "@/domain/tools/tool";
import { aPhotoKey, aProject, aStock, at, aTool } from "@/tests/support/builders";
import { aMirror, ANA } from "@/tests/support/queue-builders";

const TRUCK = { type: "project", id: "truck" };
const clock = { runId: "run", uptimeMs: 0, errorMs: 0 };
const when = { ...clock, time: at("09:00"), order: 0 };

/** Ana ticks all of these tools in a count of the truck, and saves it. */
function savedCountOf(tools, { mends = {}, amount = null }) {
  const mirror = aMirror({ tools, projects: [aProject({ id: "truck" })] });
  const view = viewOf(mirror, [], ANA);
  const ticks = new Map(
    tools.map((tool) => [tool.id, { ...tickOf(tool, when, view, []), amount }]),
  );
  const count = { id: "count", holder: TRUCK, started: when, unknownCodes: [], ticks };
  const moment = { sequence: 1, capturedAt: at("10:00"), clock };
  const items = countItems(count, { ...NO_MENDS, ...mends }, view, [], moment);
  return { records: items.flatMap(({ record }) => record ?? []), view: viewOf(mirror, items, ANA) };
}

describe("moving a count's extras", () => {
  const photo = aPhotoKey();
  function moveExtras(length) {
    const tools = Array.from({ length }, (_, n) => aTool({ id: `tool-${n}`, photoKeys: [] }));
    const moveIds = tools.map(({ id }) => id);
    return savedCountOf(tools, { mends: { moveIds, photoKeys: [photo] } });
  }

  test("does not make the one photo of them all the picture of each", () => {
    expect(moveExtras(2).view.tools.map(coverKeyOf)).toEqual([null, null]);
  });

  test("gives a single tool that has no picture its photo", () => {
    expect(moveExtras(1).view.tools.map(coverKeyOf)).toEqual([photo]);
  });

  test("makes no load larger than a transfer can be", () => {
    const { records } = moveExtras(MAX_TOOLS_A_TRANSFER + 1);

    const transfers = records.filter(({ kind }) => kind === "transfer");
    const loads = groupsOf(transfers, ({ batchId }) => batchId);
    expect(loads.map(({ length }) => length)).toEqual([MAX_TOOLS_A_TRANSFER, 1]);
  });
});

test("an amount that was ticked before a merge is that of the holder where it was ticked", () => {
  const trailer = { type: "project", id: "trailer" };
  const amount = { holder: trailer, counted: 3, expected: 4 };

  const { records } = savedCountOf([aTool({ stock: aStock() })], { amount });

  expect(records).toMatchObject([{ counted: 3, holder: trailer }]);
});
