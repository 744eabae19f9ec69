import {
  act,
  fillIn,
  fireEvent,
  network,
  openAppAs,
  screen,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { queueIsEmpty } from "@/tests/phone/support/hand-over";
import { testBackend } from "@/tests/support/backend";
import { aRepair } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend();

let company, repair;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTool({ id: "drill" });
  const fields = { costCents: 45_000, photoKey: photoBy(company.field) };
  repair = await sendRecord(backend, company.field, aRepair(fields));
});

async function openServiceLogAs(member) {
  await openAppAs(member, { at: "tools/drill?tab=service" });
  await screen.findByText("Repair · $450.00");
}

async function correctCostTo(cost: string) {
  await tap("Correct entry");
  await fillIn("Cost (optional)", cost);
  await tap("Save correction");
  await screen.findByText(`Repair · $${cost}`);
}

test("with no signal, the log marks a corrected entry and totals the correction", async () => {
  await openServiceLogAs(company.field);
  await network.goOffline();

  await correctCostTo("45.00");

  expect(screen.getByText("Replaced by a correction")).toBeOnTheScreen();
  expect(screen.getByText("$45.00")).toBeOnTheScreen();
});

test("an admin's two offline corrections reach the office as one row, with the crew's photo", async () => {
  await openServiceLogAs(company.admin);
  await network.goOffline();
  await correctCostTo("45.00");
  await correctCostTo("46.00");

  await network.goOnline();

  await queueIsEmpty();
  expect(await company.list("activity")).toMatchObject([
    { costCents: 4600, photoKeys: [repair.photoKey] },
  ]);
});

test("a correction opened by its address can end the repair", async () => {
  await openAppAs(company.field, { at: `tools/drill/service?entryId=${repair.id}` });
  const toggle = await screen.findByLabelText("Out for repair");
  await act(async () => fireEvent(toggle, "valueChange", false));

  await tap("Save correction");

  await waitFor(async () => expect((await company.readTool("drill")).status).toBe("available"));
});

test("other crew are offered no correction", async () => {
  await openServiceLogAs(await company.addMember({ name: "Ben Okafor" }));

  expect(screen.queryByText("Correct entry")).toBeNull();
});
