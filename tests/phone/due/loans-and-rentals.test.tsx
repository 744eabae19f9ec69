import { plusDays } from "@/domain/due/interval";
import { dayOf } from "@/domain/language/dates";
import {
  datePicker,
  fillIn,
  network,
  openAppAs,
  screen,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { aJobSite, handOverTo, queueIsEmpty } from "@/tests/phone/support/hand-over";
import { aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

const today = dayOf(Date.now());
const [yesterday, tomorrow] = [plusDays(today, -1), plusDays(today, 1)];

let site, company;
beforeEach(async () => {
  site = await aJobSite();
  company = site.company;
});

const lendUntil = (backBy) =>
  sendRecord(
    site.backend,
    company.field,
    aTransfer({ toolId: site.drill.id, toId: site.clinic.id, backBy }),
  );

const addRental = () =>
  company.addTool({
    id: "lift",
    name: "Scissor lift",
    holderType: "member",
    holderId: company.field.id,
    rental: { vendor: "Valley Rentals", returnBy: yesterday },
  });

test("one tap gives a transfer its Back by day", async () => {
  await site.openTransferForm();
  await tap("Tomorrow");

  await handOverTo(/^Harbor Clinic/);

  expect(await site.judgedTransfers()).toMatchObject([{ backBy: tomorrow }]);
});

test("a Back by day in the past is refused", async () => {
  await site.openTransferForm();
  await tap("Date");
  await tap(/^Day/, /button|combobox/);
  await datePicker.choose(new Date(2020, 0, 6));

  await tap("Save transfer");

  expect(await screen.findByText("Pick today or a later day.")).toBeOnTheScreen();
});

test("an overdue tool is handed over, after a warning", async () => {
  await addRental();
  await openAppAs(company.field, { at: "transfer/lift" });
  await screen.findByText("Scissor lift is late going back to its vendor.");

  await handOverTo(/^Harbor Clinic/);

  expect(await site.judgedTransfers()).toMatchObject([{ state: "applied" }]);
});

test("its lender extends a loan from To do, with no signal", async () => {
  await lendUntil(yesterday);
  await openAppAs(company.field, { at: "to-do" });
  await screen.findByText(/^Due back yesterday/);
  await network.goOffline();
  await tap("Extend");
  await tap("Tomorrow");

  await tap("Save");
  await screen.findByText("Coming up");
  await network.goOnline();

  await queueIsEmpty();
  expect((await company.readTool(site.drill.id)).lastTransfer.loan.backBy).toBe(tomorrow);
});

test("other crew are not offered Extend", async () => {
  await lendUntil(tomorrow);

  await openAppAs(await company.addMember(), { at: `tools/${site.drill.id}` });

  await screen.findByText("Due back tomorrow");
  expect(screen.queryByText("Extend")).toBeNull();
});

test("an admin marks a tool as rented", async () => {
  await openAppAs(company.admin, { at: `tools/${site.drill.id}` });
  await tap("More");
  await tap("Mark as rented");
  await fillIn("Vendor", "Valley Rentals");
  await tap("Tomorrow");

  await tap("Save");

  await waitFor(async () =>
    expect((await company.readTool(site.drill.id)).rental).toEqual({
      vendor: "Valley Rentals",
      returnBy: tomorrow,
    }),
  );
});

test("a holder's Returned to vendor asks the office, which retires the tool", async () => {
  await addRental();
  await openAppAs(company.field, { at: "to-do" });
  await tap("Returned to vendor");
  await tap("Yes, it went back");
  await waitFor(async () => expect((await company.readTool("lift")).vendorReturn).toBeDefined());

  await openAppAs(company.admin, { at: "to-do" });
  await screen.findByText("Ana Reyes says it went back to its vendor");
  await tap("Retire");
  await tap("Yes, it went back");

  await waitFor(async () =>
    expect((await company.readTool("lift")).retirement?.reason).toBe("returned"),
  );
});
