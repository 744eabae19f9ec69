import { INVITE_LIFETIME_MS } from "@/domain/limits";
import { testBackend, uniqueId } from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany, makeUser } from "@/tests/support/company";
import { giveSeats, makeInvitee } from "@/tests/support/invites";
import { sendRecord } from "@/tests/support/records";
import { inboxOf, signInCodeSentTo } from "@/tests/support/stack";

import {
  act,
  fillIn,
  links,
  network,
  openApp,
  openAppAs,
  restartApp,
  screen,
  tap,
  untilListening,
} from "./support";

const backend = testBackend();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const heading = (name) => screen.findByRole("heading", { name });

async function signIn(email) {
  await fillIn("Email", email);
  await tap("Email me a code");
  await heading("Check your email");
  await fillIn("Six-digit code", await signInCodeSentTo(email));
}

async function joinAs(name) {
  await fillIn("Your name", name);
  await tap("Join the crew");
}

test("an invite's e-mail leads through its link and sign-in to the new member receiving a tool", async () => {
  const email = `${uniqueId("sam")}@example.com`;
  const drill = await company.addTool();
  await openAppAs(company.admin, { at: "invite" });
  await fillIn("Email", email);
  await tap("Send invite");
  await screen.findByText("Invite sent");
  await tap("Back");
  await tap("Settings");
  await tap("Sign out");
  await tap("Sign out now");
  await heading("Sign in");

  const [mail] = await inboxOf(email);
  const link = new URL(mail.text.match(/http\S+/)[0]);
  await restartApp({ services: { settings: { webUrl: link.origin } } });
  await heading("Sign in");
  await act(async () => links.tap(link.href));
  await heading("Join Acme Builders");
  await signIn(email);
  await joinAs("Sam Lee");
  await heading("Inventory");
  await untilListening();

  const sam = (await company.list("members")).find((member) => member.email === email);
  await sendRecord(
    backend,
    company.admin,
    aTransfer({ toolId: drill.id, toType: "member", toId: sam.id }),
  );

  expect(await screen.findByRole("checkbox", { name: "1 With me" })).toBeOnTheScreen();
});

test("an invite that was open comes back after a restart", async () => {
  const { code } = await makeInvitee(backend, company);
  await openApp({ at: `join/${code}` });
  await heading("Join Acme Builders");

  await restartApp();

  expect(await heading("Join Acme Builders")).toBeOnTheScreen();
});

test("an invite opened with no signal can be tried again", async () => {
  const { code } = await makeInvitee(backend, company);
  network.goOffline();
  await openApp({ at: `join/${code}` });
  await screen.findByText(/This needs a connection/);
  network.goOnline();

  await tap("Try again");

  expect(await heading("Join Acme Builders")).toBeOnTheScreen();
});

test("someone invited who signs in without the link is offered that company first", async () => {
  await openAppAs(await makeInvitee(backend, company));
  await heading("You're invited");

  await tap("Join Acme Builders");
  await joinAs("Sam Lee");

  expect(await heading("Inventory")).toBeOnTheScreen();
});

test("an expired invite says so, and leads on to sign-in", async () => {
  const twoWeeksAgo = testBackend();
  twoWeeksAgo.advanceTime(-INVITE_LIFETIME_MS);
  const { code } = await makeInvitee(twoWeeksAgo, company);
  await openApp({ at: `join/${code}` });
  await heading("Invite expired");

  await tap("Go to sign-in");

  expect(await heading("Sign in")).toBeOnTheScreen();
});

test("someone signed in under another address can switch, and keeps the invite", async () => {
  const sam = await makeInvitee(backend, company);
  await openAppAs(await makeUser(backend), { at: `join/${sam.code}` });
  await heading("This invite is for another email");

  await tap("Use another email");
  await tap("Sign out now");
  await signIn(sam.email);

  expect(await screen.findByRole("button", { name: "Join the crew" })).toBeOnTheScreen();
});

test("someone turned away for want of a seat joins once there is one", async () => {
  const sam = await makeInvitee(backend, company);
  await giveSeats(company, 2);
  await openAppAs(sam, { at: `join/${sam.code}` });
  await joinAs("Sam Lee");
  await screen.findByText("No free seat");

  await giveSeats(company, 3);
  await tap("Try again");

  expect(await heading("Inventory")).toBeOnTheScreen();
});

test("a member who opens their used link again lands in the company", async () => {
  const sam = await makeInvitee(backend, company);
  await backend.call(sam, "joinCompany", { code: sam.code, memberName: "Sam Lee" });

  await openAppAs(sam, { at: `join/${sam.code}` });

  expect(await heading("Inventory")).toBeOnTheScreen();
});
