import { act, fireEvent, openAppAs, screen, tap } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

let company;

beforeEach(async () => {
  company = await makeCompany(testBackend());
  await company.addTool({ id: "screws", stock: aStock({ amount: 12, unit: "boxes" }) });
  await openAppAs(company.admin, { at: "tools/screws/edit" });
  const toggle = await screen.findByLabelText("Counted item");
  await act(async () => fireEvent(toggle, "valueChange", false));
});

test("switching Counted item off first says what it would erase", async () => {
  expect(await screen.findByText(/erase its stock of 12 boxes/)).toBeOnTheScreen();
});

test("Keep counting leaves the stock as it is", async () => {
  await tap("Keep counting");
  await tap("Save changes");

  await screen.findByText("Changes saved");
  expect((await company.readTool("screws")).stock.amount).toBe(12);
});

test("Stop counting erases the stock once it is saved", async () => {
  await tap("Stop counting");
  await tap("Save changes");

  await screen.findByText("Changes saved");
  expect((await company.readTool("screws")).stock).toBeNull();
});
