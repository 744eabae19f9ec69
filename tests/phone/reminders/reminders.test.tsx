import { plusDays } from "@/domain/due/interval";
import { dayOf } from "@/domain/language/dates";
import { usersIn } from "@/functions/collections";
import { stopLinkFor } from "@/functions/reminders/mail-switch";
import { readSettings } from "@/functions/settings";
import {
  act,
  closeApp,
  fireEvent,
  notifications,
  openApp,
  openAppAs,
  permissions,
  restartApp,
  screen,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { rentedUntil } from "@/tests/support/reminders";

const backend = testBackend({ settings: readSettings(process.env).server });
const dueDay = plusDays(dayOf(Date.now()), 2);

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function openWithALiftDue(launch = {}) {
  const lift = await company.addTool(rentedUntil(dueDay, company.field));
  permissions.notifications.grant();
  await openAppAs(company.field, launch);
  await waitFor(() => expect(notifications.scheduled()).not.toEqual([]));
  return lift;
}

const openToDoTab = () => screen.findByRole("tab", { name: /To do/, selected: true });

describe("the phone's reminder, on iOS and Android", () => {
  test("is left with the system for the morning that a tool is due", async () => {
    await openWithALiftDue();

    await closeApp();

    expect(notifications.scheduled()[0]).toEqual({
      at: Date.parse(`${dueDay}T07:00`),
      title: "1 thing is due",
      body: "Scissor lift · Rental due at Sunbelt today",
    });
  });

  test("asks for permission only when there is first something to remind of", async () => {
    await openAppAs(company.field);
    await new Promise((longerThanTheWaitToAsk) => setTimeout(longerThanTheWaitToAsk, 4000));
    expect(notifications.timesAsked()).toBe(0);

    await company.addTool(rentedUntil(dueDay, company.field));

    await waitFor(() => expect(notifications.scheduled()).not.toEqual([]));
    expect(notifications.timesAsked()).toBe(1);
  });
});

describe("the phone's reminder", () => {
  test("is cancelled once the tool is no longer due", async () => {
    const lift = await openWithALiftDue();

    await backend.call(company.admin, "changeTools", {
      toolIds: [lift.id],
      change: { type: "retire", reason: "sold" },
    });

    await waitFor(() => expect(notifications.scheduled()).toEqual([]));
  });

  test("is reworded after a change of language", async () => {
    await openWithALiftDue({ at: "settings" });

    await tap("Español");

    await waitFor(() =>
      expect(notifications.scheduled()[0].title).toBe("Tienes 1 pendiente para hoy"),
    );
  });

  test("leaves nothing scheduled or showing after sign-out", async () => {
    await openWithALiftDue({ at: "settings" });
    notifications.showNext();

    await tap("Sign out");
    await tap("Sign out now");

    await waitFor(() => expect(notifications.showingCount()).toBe(0));
    expect(notifications.scheduled()).toEqual([]);
  });

  test("opens To do when tapped", async () => {
    await openWithALiftDue();
    notifications.showNext();

    await act(async () => notifications.tapShowing());

    expect(await openToDoTab()).toBeOnTheScreen();
  });

  test("starts a closed app on To do when tapped", async () => {
    await openWithALiftDue();
    await closeApp();
    notifications.showNext();

    notifications.tapShowing();
    await restartApp();

    expect(await openToDoTab()).toBeOnTheScreen();
  });
});

describe("the morning mail", () => {
  const isOff = async () =>
    Boolean((await usersIn(backend.db).doc(company.field.id).get()).get("isMorningMailOff"));

  const openStopLink = (link = stopLinkFor(backend, company.field.id)) =>
    openApp({ at: `stop-mail?${new URLSearchParams(link)}` });

  test("can be switched off in Settings", async () => {
    await openAppAs(company.field, { at: "settings" });
    const control = await screen.findByLabelText("Morning email");

    await act(async () => fireEvent(control, "valueChange", false));

    await waitFor(async () => expect(await isOff()).toBe(true));
  });

  test("can be switched off from its link, with no sign-in", async () => {
    await openStopLink();

    await tap("Stop the email");

    await screen.findByText("The morning email is off");
    expect(await isOff()).toBe(true);
  });

  test("stays on if its link is only opened", async () => {
    await openStopLink();

    await tap("Cancel");

    await screen.findByText("Email me a code");
    expect(await isOff()).toBe(false);
  });

  test("has a page that says what to do about a damaged link", async () => {
    await openStopLink({ userId: company.field.id, signature: "abc" });

    await tap("Stop the email");

    expect(await screen.findByText(/This link doesn't work/)).toBeOnTheScreen();
  });
});
