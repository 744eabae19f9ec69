import { outcomeOf, testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { giveSeats, listInvites, makeInvitee } from "@/tests/support/invites";

import {
  clipboard,
  contacts,
  disk,
  openAppAs,
  permissions,
  restartApp,
  screen,
  shareSheet,
  tap,
  untilListening,
  waitFor,
} from "./support";

const backend = testBackend();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const heldBy = (member) => ({ holderType: "member", holderId: member.id });

test("the Crew tab gives each person's tool count and role, and leads to their tools", async () => {
  await company.addTool({ name: "Rotary laser", ...heldBy(company.admin) });
  await openAppAs(company.field, { at: "crew" });

  await tap("Olga Marsh, 1 tool, Admin");

  expect(await screen.findByText("Rotary laser")).toBeOnTheScreen();
});

test("an admin promotes a field employee", async () => {
  await openAppAs(company.admin, { at: `crew/${company.field.id}` });

  await tap("Change role");
  await tap("Admin", "radio");
  await tap("Save role");

  await screen.findByText("Role changed");
  expect(await company.list("members")).toContainEqual({
    ...company.field,
    role: "admin",
    updatedAt: expect.any(Number),
  });
});

test("a removed member's tools are listed for the admin, and move in one transfer", async () => {
  await company.addTools([heldBy(company.field), heldBy(company.field)]);
  await openAppAs(company.admin, { at: "crew" });
  await tap(/^Ana Reyes/);
  await tap("Remove");
  await tap("Remove from crew");
  await screen.findByText("Removed");
  await tap("Back");

  await tap(/^To do/, "tab");
  await tap(/^2 tools need a holder/);
  await tap("Transfer 2 tools");
  await tap("Me", "radio");
  await tap("Take photo");
  await screen.findByRole("button", { name: "View photo 1" });
  await tap("Save 2 transfers");

  await waitFor(async () =>
    expect(await company.list("tools")).toMatchObject([
      heldBy(company.admin),
      heldBy(company.admin),
    ]),
  );
});

test("a removed member's phone drops its copy of the company", async () => {
  const mirrorFiles = () => disk.documents().filter((file) => file.includes("/mirror/"));
  await openAppAs(company.field);
  await restartApp();
  await untilListening();
  await waitFor(() => expect(mirrorFiles()).not.toEqual([]));

  await backend.call(company.admin, "removeMember", { memberId: company.field.id });

  await screen.findByRole("heading", { name: "Set up your company" });
  await waitFor(() => expect(mirrorFiles()).toEqual([]));
});

test("a member who is removed while using the app is told", async () => {
  await openAppAs(company.field);

  await backend.call(company.admin, "removeMember", { memberId: company.field.id });

  expect(await screen.findByText("You were taken off the crew")).toBeOnTheScreen();
});

test("an admin invites a contact, choosing among their addresses", async () => {
  contacts.willPick({ name: "Sam Lee", emails: ["sam@home.test", "sam@work.test"] });
  await openAppAs(company.admin, { at: "invite" });

  await tap("Pick a contact");
  await tap("sam@work.test");
  await screen.findByDisplayValue("sam@work.test");
  await tap("Send invite");

  await screen.findByText("Invite sent");
  expect(await listInvites(company)).toMatchObject([{ email: "sam@work.test" }]);
});

test("with Contacts denied, the admin is offered the phone's Settings", async () => {
  permissions.contacts.denyForGood();
  await openAppAs(company.admin, { at: "invite" });

  await tap("Pick a contact");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

describe("a waiting invite", () => {
  let sam;
  beforeEach(async () => {
    sam = await makeInvitee(backend, company);
    await openAppAs(company.admin, { at: "invite" });
  });

  test("can have its link shared", async () => {
    await tap(sam.email);
    await tap("Share link");

    expect(shareSheet.messages).toEqual([expect.stringContaining(`/join/${sam.code}`)]);
  });

  test("can have its link copied", async () => {
    await tap(sam.email);
    await tap("Copy link");

    expect(new URL(clipboard.text).pathname).toBe(`/join/${sam.code}`);
  });

  test("leaves the list when it is revoked", async () => {
    await tap(sam.email);
    await tap("Revoke invite");

    expect(await screen.findByText("No invites waiting")).toBeOnTheScreen();
  });

  test("says when the person was turned away for want of a seat", async () => {
    await giveSeats(company, 2);

    await outcomeOf(backend.call(sam, "joinCompany", { code: sam.code, memberName: "Sam Lee" }));

    expect(await screen.findByText("Tried to join, but no seat is free.")).toBeOnTheScreen();
  });
});
