import { aSite, phoneOf, times } from "./support";

async function transferOf(toolCount: number) {
  const { company, ana, clinic } = await aSite();
  const tools = await company.addTools(times(toolCount, () => ({})));
  const phone = await phoneOf(ana);

  await phone.save(await phone.fillInTransfer(tools, clinic));
  await phone.drained(110_000);

  const queueCalls = phone.app.calls.filter(({ target }) => target.includes("/queue"));
  const moved = phone.view.tools.filter(({ holderId }) => holderId === clinic.id);
  return { moved: moved.length, diskCallsATool: queueCalls.length / toolCount };
}

test("a transfer of 70 tools touches the disk a fixed few times for each", async () => {
  const { moved, diskCallsATool } = await transferOf(70);

  expect(moved).toBe(70);
  expect(diskCallsATool).toBeLessThan(10);
});
