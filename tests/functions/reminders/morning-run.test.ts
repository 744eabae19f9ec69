import { Query } from "firebase-admin/firestore";

import { mailScheduleOf } from "@/functions/reminders/mail-schedule";
import { createReminderTriggers } from "@/functions/reminders/triggers";
import { testBackend, times, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { rentedUntil } from "@/tests/support/reminders";

const inChicago = (time) => Date.parse(`2027-01-${time}-06:00`);
const TUESDAY = "05T06:00";
const LATER_ON_TUESDAY = "05T06:15";

let backend, company, queries;

/** On Monday, in Chicago. Ana holds a rented lift that is due back on Tuesday. */
async function companyWithALiftDue() {
  backend.setTime(inChicago("04T15:00"));
  const made = await makeCompany(backend, { timeZone: null });
  await made.addTool(rentedUntil("2027-01-05", made.field));
  await backend.call(made.admin, "setTimeZone", {
    timeZone: "America/Chicago",
    onlyIfUnset: false,
  });
  return made;
}

function runAt(time) {
  backend.setTime(inChicago(time));
  return createReminderTriggers(() => backend).mornings.run({});
}

const mailsTo = ({ email }) => backend.mailer.sent.filter(({ to }) => to === email);

async function pathsRead() {
  const snapshots = await Promise.all(queries.mock.results.map(({ value }) => value));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

/** The company is claimed, and then its tools can't be read. */
function failToReadToolsOf({ data }) {
  queries.mockRestore();
  const { get } = Query.prototype;
  queries = jest.spyOn(Query.prototype, "get").mockImplementation(async function () {
    const snapshot = await get.call(this);
    if (snapshot.docs[0]?.ref.parent.path === data.tools.path) throw new Error("Unavailable.");
    return snapshot;
  });
}

beforeEach(async () => {
  // A run serves every company in its database, so each test has a database of its own.
  backend = testBackend({ projectId: uniqueId("demo-mornings") });
  company = await companyWithALiftDue();
  queries = jest.spyOn(Query.prototype, "get");
});

afterEach(() => queries.mockRestore());

describe("who is mailed", () => {
  test("the holder and the office get one mail each, and someone with nothing due gets none", async () => {
    const ben = await company.addMember();

    await runAt(TUESDAY);

    expect([company.field, company.admin, ben].map((to) => mailsTo(to).length)).toEqual([1, 1, 0]);
  });

  test("each is written to in their own language", async () => {
    await backend.call(company.field, "setLocale", { language: "es", region: "MX" });

    await runAt(TUESDAY);

    expect(mailsTo(company.field)[0].subject).toMatch(/^1 pendiente en /);
    expect(mailsTo(company.admin)[0].subject).toMatch(/^1 thing to do at /);
  });

  test("a removed admin gets none", async () => {
    const removed = await company.addMember({ role: "admin", active: false });

    await runAt(TUESDAY);

    expect(mailsTo(removed)).toEqual([]);
  });

  test("someone who switched it off gets none", async () => {
    await backend.call(company.field, "setMorningMail", { enabled: false });

    await runAt(TUESDAY);

    expect(mailsTo(company.field)).toEqual([]);
  });

  test("the link in a mail stops the next one, with no sign-in", async () => {
    await runAt(TUESDAY);
    const { searchParams } = new URL(mailsTo(company.field)[0].text.split("\n").at(-1));

    await backend.call(null, "stopMorningMail", Object.fromEntries(searchParams));
    await runAt("06T06:00");

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("a company with no time zone gets none", async () => {
    const old = await makeCompany(backend, { timeZone: null });
    await old.addTool(rentedUntil("2027-01-04", old.field));

    await runAt(TUESDAY);

    expect(mailsTo(old.field)).toEqual([]);
  });
});

describe("when", () => {
  test("a week brings five mails", async () => {
    for (const day of ["05", "06", "07", "08", "09", "10", "11"]) await runAt(`${day}T06:00`);

    expect(mailsTo(company.field)).toHaveLength(5);
  });

  test("a morning that the server missed is not made up for in the afternoon", async () => {
    await runAt("05T15:00");

    expect(backend.mailer.sent).toEqual([]);
  });

  test("nothing is read of a company whose morning it is not", async () => {
    await runAt("05T05:45");

    expect(await pathsRead()).toEqual([]);
  });
});

describe("nobody gets two", () => {
  test("from a repeated run", async () => {
    await runAt(TUESDAY);
    await runAt(LATER_ON_TUESDAY);

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("from runs at the same moment", async () => {
    await Promise.all(times(3, () => runAt(TUESDAY)));

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("from runs that try a failed mail again at the same moment", async () => {
    backend.mailer.outcome = "failed";
    await runAt(TUESDAY);
    backend.mailer.outcome = "sent";

    await Promise.all(times(3, () => runAt(LATER_ON_TUESDAY)));

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("after a run that died once its mail had gone", async () => {
    const send = jest.spyOn(backend.mailer, "send").mockImplementation(async (mail) => {
      backend.mailer.sent.push(mail);
      throw new Error("Out of memory.");
    });
    await expect(runAt(TUESDAY)).rejects.toThrow();
    send.mockRestore();

    await runAt(LATER_ON_TUESDAY);

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("after a move to a time zone where the same morning is still to come", async () => {
    await runAt(TUESDAY);
    await backend.call(company.admin, "setTimeZone", {
      timeZone: "America/Los_Angeles",
      onlyIfUnset: false,
    });

    await runAt("05T08:00");

    expect(mailsTo(company.field)).toHaveLength(1);
  });
});

describe("when something fails", () => {
  async function runTwice(firstOutcome, secondTime = LATER_ON_TUESDAY) {
    backend.mailer.outcome = firstOutcome;
    await runAt(TUESDAY);
    backend.mailer.outcome = "sent";
    await runAt(secondTime);
  }

  test("a mail that surely did not go is sent by the next run", async () => {
    await runTwice("failed");

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("trying a mail again reads no tool again", async () => {
    await runTwice("failed");

    expect((await pathsRead()).filter((path) => path.includes("/tools/"))).toHaveLength(1);
  });

  test("a mail that is still waiting at noon is dropped", async () => {
    await runTwice("failed", "05T12:00");

    expect(backend.mailer.sent).toEqual([]);
  });

  test("a mail that was refused for good is not tried again", async () => {
    await runTwice("refused");

    expect(backend.mailer.sent).toEqual([]);
  });

  test("a mail that may have gone is not tried again", async () => {
    await runTwice("unconfirmed");

    expect(mailsTo(company.field)).toHaveLength(1);
  });

  test("a waiting mail is not sent to someone who has since been removed", async () => {
    backend.mailer.outcome = "failed";
    await runAt(TUESDAY);
    backend.mailer.outcome = "sent";
    await backend.call(company.admin, "removeMember", { memberId: company.field.id });

    await runAt(LATER_ON_TUESDAY);

    expect(mailsTo(company.field)).toEqual([]);
  });

  test("one company's failure holds up no other", async () => {
    const other = await companyWithALiftDue();
    failToReadToolsOf(company);

    await expect(runAt(TUESDAY)).rejects.toThrow("Some morning mail could not be sent.");

    expect(mailsTo(other.field)).toHaveLength(1);
  });

  test("a company that failed is mailed by the next run", async () => {
    failToReadToolsOf(company);
    await expect(runAt(TUESDAY)).rejects.toThrow();
    queries.mockRestore();

    await runAt(LATER_ON_TUESDAY);

    expect(mailsTo(company.field)).toHaveLength(1);
  });
});

test("a second admin's device does not move the schedule of a company that has a time zone", async () => {
  await backend.call(company.admin, "setTimeZone", { timeZone: "Asia/Tokyo", onlyIfUnset: true });

  expect((await mailScheduleOf(company.data).get()).data().nextAt).toBe(inChicago(TUESDAY));
});
