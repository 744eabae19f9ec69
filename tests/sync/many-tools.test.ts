import { aSite, phoneOf, times } from "./support";

const TOOLS = 70;

test("a transfer of many tools moves each with a fixed few reads and writes of the queue", async () => {
  const { company, ana, clinic } = await aSite();
  const tools = await company.addTools(times(TOOLS, () => ({})));
  const phone = await phoneOf(ana);

  await phone.save(await phone.fillInTransfer(tools, clinic));
  await phone.drained(110_000);

  const queueCalls = phone.app.calls.filter(({ target }) => target.includes("/queue"));
  expect(phone.view.tools.filter(({ holderId }) => holderId === clinic.id)).toHaveLength(TOOLS);
  expect(queueCalls.length / TOOLS).toBeLessThan(10);
});
