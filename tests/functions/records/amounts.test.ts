import { amountAt } from "@/domain/stock/amounts";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aStock, aStockChange, at, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });
const [YARD, TRUCK] = ["yard", "truck"].map((id) => ({ type: "project", id }));

let company;

// The crew's transfers are requests, and the admin's are applied at once.
beforeEach(async () => {
  company = await makeCompany(backend, { fieldTransfersEnabled: false });
  for (const { id } of [YARD, TRUCK]) await company.addProject({ id, name: id });
  await company.addTool({
    id: "cords",
    holderType: "project",
    holderId: "yard",
    stock: aStock({ amount: 14 }),
  });
});

const load = (author, time, fields) =>
  sendRecord(
    backend,
    author,
    aTransfer({
      toolId: "cords",
      fromType: "project",
      fromId: "yard",
      toId: "truck",
      amount: 4,
      capturedAt: at(time),
      ...fields,
    }),
  );

const recountYard = (time, counted) =>
  sendRecord(
    backend,
    company.field,
    aStockChange({
      toolId: "cords",
      type: "recounted",
      holder: YARD,
      counted,
      capturedAt: at(time),
    }),
  );

const confirm = ({ id }) => backend.call(company.admin, "confirmTransfer", { transferId: id });

async function readAmounts() {
  const cords = await company.readTool("cords");
  return { yard: amountAt(cords, YARD), truck: amountAt(cords, TRUCK) };
}

test("a late recount keeps a transfer that was made after it", async () => {
  await load(company.admin, "10:00");

  await recountYard("09:00", 12);

  expect(await readAmounts()).toEqual({ yard: 8, truck: 4 });
});

test("a request that is confirmed after a later recount is not taken off again", async () => {
  const request = await load(company.field, "09:00");
  await recountYard("10:00", 10);

  await confirm(request);

  expect(await readAmounts()).toEqual({ yard: 10, truck: 4 });
});

test("a late recount leaves out a request that is still open", async () => {
  await load(company.field, "10:00");

  await recountYard("09:00", 12);

  expect(await readAmounts()).toEqual({ yard: 12, truck: 0 });
});

test("a request with no amount moves what its origin has, and a late recount knows how much", async () => {
  await confirm(await load(company.field, "10:00", { amount: null }));

  await recountYard("09:00", 15);

  expect(await readAmounts()).toEqual({ yard: 1, truck: 14 });
});

describe("once the yard is merged into the truck", () => {
  const merge = () =>
    backend.call(company.admin, "mergeHolders", { merged: YARD, survivor: TRUCK });
  const readTotal = async () => (await company.readTool("cords")).stock.amount;

  test("a late recount of the yard leaves the truck's own amount alone", async () => {
    await load(company.admin, "09:00");
    await merge();

    await recountYard("10:00", 7);

    expect(await readTotal()).toBe(11);
  });

  test("a request from before the yard's recount is not taken off again", async () => {
    const request = await load(company.field, "09:00");
    await recountYard("10:00", 10);
    await merge();

    await confirm(request);

    expect(await readTotal()).toBe(14);
  });
});

test("an amount can't come from a holder that the company does not have", async () => {
  const { refusalCode } = await load(company.admin, "10:00", { fromId: "nowhere" });

  expect(refusalCode).toBe("unknown-holder");
});
