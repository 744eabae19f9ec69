import { toolRecordSchema } from "@/domain/records/records";
import { testBackend } from "@/tests/support/backend";
import { aNote, aRetiredTool, aServiceEntry, aStock, at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { recordDocument, sendRecord } from "@/tests/support/records";

import {
  datePicker,
  disk,
  fillIn,
  fireEvent,
  links,
  network,
  openAppAs,
  screen,
  tap,
  waitFor,
} from "./support";

const backend = testBackend();

async function companyWith(toolFields = {}, companyFields = {}) {
  const company = await makeCompany(backend, companyFields);
  await company.addTool({ id: "drill", ...toolFields });
  return company;
}

async function serviceEntriesOf(company) {
  const { docs } = await backend.db.collection(`companies/${company.id}/serviceEntries`).get();
  return docs.map((document) => document.data());
}

describe("service", () => {
  test("a repair logged with no signal waits, then reaches the office as it was typed", async () => {
    const company = await companyWith();
    await openAppAs(company.field, { at: "tools/drill" });
    await tap("Log service");
    network.goOffline();

    await fillIn("What was done", "New armature.");
    await fillIn("Cost (optional)", "$1,250.50");
    await tap("Date, Today");
    await datePicker.choose(new Date(2026, 0, 31, 23, 30));
    await tap(/^Take photo/);
    fireEvent(screen.getByLabelText("Out for repair"), "valueChange", true);
    await screen.findByRole("button", { name: /^Remove photo/ });
    await tap("Save entry");

    expect(await screen.findByText("Repair · $1,250.50")).toBeOnTheScreen();
    expect(screen.getByText("Pending sync")).toBeOnTheScreen();
    network.goOnline();
    await waitFor(async () => expect((await company.readTool("drill")).status).toBe("in_service"));
    expect(await serviceEntriesOf(company)).toMatchObject([
      {
        date: "2026-01-31",
        costCents: 125_050,
        text: "New armature.",
        photoKey: expect.any(String),
      },
    ]);
  });

  test("a refused entry can be corrected and sent again", async () => {
    const company = await companyWith();
    await openAppAs(company.field, { at: "tools/drill/service" });
    await fillIn("What was done", "New cord.");
    network.goOffline();
    await tap("Save entry");
    await backend.call(company.admin, "changeTools", {
      toolIds: ["drill"],
      change: { type: "retire", reason: "lost" },
    });
    network.goOnline();
    await screen.findByText(/was turned down/);
    const [refused] = await serviceEntriesOf(company);
    await backend.call(company.admin, "changeTools", {
      toolIds: ["drill"],
      change: { type: "restore" },
    });

    await links.tap(`toolhand://tools/drill/service?correctItemId=${refused.id}`);
    await fillIn("Cost (optional)", "12,50");
    await tap("Save entry");

    await waitFor(async () =>
      expect(await serviceEntriesOf(company)).toContainEqual(
        expect.objectContaining({ state: "applied", text: "New cord.", costCents: 1250 }),
      ),
    );
  });

  test("the total is called a total only once the older entries are shown", async () => {
    const company = await companyWith();
    const entries = Array.from({ length: 51 }, (_, index) =>
      aServiceEntry({ companyId: company.id, costCents: 100, capturedAt: at("08:00") + index }),
    );
    await Promise.all(
      entries.map((entry) => recordDocument(backend, entry).set(toolRecordSchema.encode(entry))),
    );
    await openAppAs(company.admin, { at: "tools/drill?tab=service" });
    await screen.findByText("Spent lately");

    await tap("Show older");

    expect(await screen.findByText("Total spent")).toBeOnTheScreen();
    expect(screen.getByText("$51.00")).toBeOnTheScreen();
  });
});

describe("notes", () => {
  test("a note that a full disk refuses stays in the form, and leaving asks first", async () => {
    const company = await companyWith();
    await openAppAs(company.field, { at: "tools/drill/note" });
    await fillIn("Note", "Case latch is broken.");
    disk.fillUp();

    await tap("Save note");

    expect(await screen.findByText(/full|space|room/i)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Case latch is broken.")).toBeOnTheScreen();
    await tap("Close");
    expect(await screen.findByText("Discard this note?")).toBeOnTheScreen();
  });

  test("even an admin can delete only their own note", async () => {
    const company = await companyWith();
    await sendRecord(backend, company.field, aNote({ text: "Chuck sticks." }));
    await openAppAs(company.admin, { at: "tools/drill" });
    await tap("Add note");
    await fillIn("Note", "Chuck ordered.");
    await tap("Save note");
    await screen.findByText("Chuck sticks.");
    await waitFor(() => expect(screen.queryByText("Pending sync")).toBeNull());

    await tap("Delete note");
    await tap("Delete");

    await screen.findByText("Note deleted");
    await waitFor(() => expect(screen.queryByText("Chuck ordered.")).toBeNull());
    expect(screen.getByText("Chuck sticks.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete note" })).toBeNull();
  });
});

test("using more than is on record asks for a recount, which puts it right with no signal", async () => {
  const company = await companyWith({ stock: aStock({ amount: 1 }) });
  await openAppAs(company.field, { at: "tools/drill" });
  await tap("Used");
  network.goOffline();
  await tap("One more");
  await tap("Save");
  await screen.findByText("Needs a recount");

  await tap("Recount");
  await screen.findByText("How much is there now?");
  await fillIn("Amount", "7");
  await tap("Save");

  expect(await screen.findByText("7 boxes")).toBeOnTheScreen();
  network.goOnline();
  await waitFor(async () => expect((await company.readTool("drill")).stock.amount).toBe(7));
});

describe("retiring", () => {
  test("a retired tool says why, and can't be transferred", async () => {
    const company = await companyWith();
    await openAppAs(company.admin, { at: "tools/drill" });

    await tap("More");
    await tap("Retire");
    await tap("Stolen");
    await tap("Retire tool");

    expect(await screen.findByText("Retired: stolen")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Transfer" })).toBeNull();
  });

  test("restoring past the limit leads to Plan", async () => {
    const company = await companyWith({ retirement: aRetiredTool().retirement });
    await company.fillWithTools(25);
    await openAppAs(company.admin, { at: "tools/drill" });

    await tap("Restore");
    await tap("Restore tool");

    expect(await screen.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
    expect((await company.readTool("drill")).status).toBe("retired");
  });
});
