import { millisecondsInDay } from "date-fns/constants";

import { INVITE_LIFETIME_MS, MAX_INVITES_A_DAY } from "@/domain/limits";
import { createSmtpMailer } from "@/functions/smtp-mailer";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  testBackend,
  times,
  uniqueId,
} from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";
import { listInvites, makeInvitee } from "@/tests/support/invites";
import { inboxOf } from "@/tests/support/stack";

let backend, company;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  company = await makeCompany(backend);
});

const anAddress = () => `${uniqueId("sam")}@example.com`;
const invite = (email = anAddress()) => backend.call(company.admin, "sendInvite", { email });
const revoke = (code) => backend.call(company.admin, "revokeInvite", { code });
const preview = (code) => backend.call(null, "previewInvite", { code });
const offersTo = async (user) => (await backend.call(user, "listOwnInvites")).offers;
const haveSentToday = (count) =>
  company.data.company
    .collection("counters")
    .doc("inviteMails")
    .set({ times: times(count, backend.now) });

describe("sending", () => {
  test("the mail carries the invite's link", async () => {
    const { code, email } = await invite();

    expect(backend.mailer.sent).toMatchObject([
      { to: email, text: expect.stringContaining(`https://toolhand.test/join/${code}\n`) },
    ]);
  });

  test("a company's name arrives by SMTP as it was typed, and as text", async () => {
    backend.mailer = createSmtpMailer({ url: process.env.SMTP_URL, from: process.env.MAIL_FROM });
    await company.update({ name: "<b>A & B</b>" });

    const [mail] = await inboxOf((await invite()).email);

    expect(mail.subject).toBe("Join <b>A & B</b> on Toolhand");
    expect(mail.text).toContain("join <b>A & B</b> on Toolhand");
    expect(mail.html).toBeFalsy();
  });

  test("an address is stored as sign-in spells it", async () => {
    await invite(" Sam.Lee@Example.COM ");

    expect(await listInvites(company)).toMatchObject([{ email: "sam.lee@example.com" }]);
  });

  test("someone on the crew cannot be invited", async () => {
    expect(await outcomeOf(invite(company.field.email))).toBe("conflict");
  });

  test("when mail is down the admin is told, and the link works", async () => {
    backend.mailer.outcome = "failed";

    const { code, mail } = await invite();

    expect(mail).toBe("failed");
    expect(await outcomeOf(preview(code))).toBe("ok");
  });

  test("a resend that goes out replaces the failure on record", async () => {
    backend.mailer.outcome = "failed";
    const { email } = await invite();
    backend.mailer.outcome = "sent";

    await invite(email);

    expect(await listInvites(company)).toMatchObject([{ mail: "sent" }]);
  });

  test("resending revives an expired link", async () => {
    const { code, email } = await invite();
    backend.advanceTime(INVITE_LIFETIME_MS);

    await invite(email);

    expect(await outcomeOf(preview(code))).toBe("ok");
  });

  test("an address invited four times at once has one invite", async () => {
    const email = anAddress();

    await Promise.all(times(4, () => invite(email)));

    expect(await listInvites(company)).toHaveLength(1);
  });
});

describe("the daily limit", () => {
  test("holds against invites sent at once", async () => {
    await haveSentToday(MAX_INVITES_A_DAY - 2);

    expect(await countOutcomes(times(5, () => invite()))).toEqual({ ok: 2, "too-many": 3 });
  });

  test("counts a resend", async () => {
    await haveSentToday(MAX_INVITES_A_DAY - 1);
    const { email } = await invite();

    expect(await outcomeOf(invite(email))).toBe("too-many");
  });

  test("lifts after a day", async () => {
    await haveSentToday(MAX_INVITES_A_DAY);
    backend.advanceTime(millisecondsInDay);

    expect(await outcomeOf(invite())).toBe("ok");
  });
});

describe("revoking", () => {
  test("a revoked link stays dead when the address is invited again", async () => {
    const { code, email } = await invite();
    await revoke(code);

    await invite(email);

    expect(await outcomeOf(preview(code))).toBe("invite-revoked");
  });

  test("another company's invite cannot be revoked", async () => {
    const { code } = await makeInvitee(backend, await makeCompany(backend));

    expect(await outcomeOf(revoke(code))).toBe("not-found");
  });

  test("an admin who is too late is told that the person has joined", async () => {
    const sam = await makeInvitee(backend, company);
    await backend.call(sam, "joinCompany", { code: sam.code, memberName: "Sam Lee" });

    expect(await outcomeOf(revoke(sam.code))).toBe("invite-used");
  });
});

describe("looking at an invite", () => {
  test("before sign-in it names the company, and masks the address", async () => {
    const { code } = await invite();

    expect(await preview(code)).toEqual({
      code,
      companyId: company.id,
      companyName: "Acme Builders",
      inviterName: "Olga Marsh",
      maskedEmail: "s•••@example.com",
    });
  });

  test("someone signed in under another address is refused before being asked their name", async () => {
    const { code } = await invite();

    const check = backend.call(await makeUser(backend), "checkInvite", { code });

    expect(await outcomeOf(check)).toBe("wrong-address");
  });

  test("a user is offered every company that invited them, newest first", async () => {
    const sam = await makeInvitee(backend, company);
    const other = await makeCompany(backend, { name: "Birch Roofing" });
    await backend.call(other.admin, "sendInvite", { email: sam.email });

    expect(await offersTo(sam)).toMatchObject([
      { companyName: "Birch Roofing" },
      { companyName: "Acme Builders" },
    ]);
  });

  test("a revoked invite is not offered", async () => {
    const sam = await makeInvitee(backend, company);
    await revoke(sam.code);

    expect(await offersTo(sam)).toEqual([]);
  });

  test("another person's invite is not offered", async () => {
    await invite();

    expect(await offersTo(await makeUser(backend))).toEqual([]);
  });
});
