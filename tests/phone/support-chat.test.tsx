import { testBackend, uniqueId } from "@/tests/support/backend";
import { storeMessage, textsIn } from "@/tests/support/chat";
import { makeCompany, makeUser } from "@/tests/support/company";
import { inboxOf } from "@/tests/support/stack";

import {
  disk,
  fillIn,
  network,
  openAppAs,
  restartApp,
  screen,
  setAppState,
  tap,
  waitFor,
  within,
} from "./support";

const backend = testBackend();
const makeStaff = () => makeUser(backend, { isSupportStaff: true });

async function send(text: string) {
  await fillIn("Message", text);
  await tap("Send");
}

async function openSupport() {
  const { field } = await makeCompany(backend);
  await openAppAs(field, { at: "settings" });
  await tap("Support");
  await screen.findByText("How can we help?");
  return field;
}

test("a message that could not be sent outlasts a restart, and a retry sends it once", async () => {
  const ana = await openSupport();
  network.goOffline();
  await send("Where is my saw?");
  await screen.findByText("Not sent");
  network.goOnline();
  await restartApp({ at: "support" });

  await tap("Try again");

  await waitFor(async () => expect(await textsIn(backend, ana)).toEqual(["Where is my saw?"]));
  await waitFor(() => expect(screen.queryByText("Sending…")).toBeNull());
  expect(screen.getAllByText("Where is my saw?")).toHaveLength(1);
});

test("a message whose reply was lost shows once, as sent", async () => {
  const ana = await openSupport();
  void network.link.dropReplies({ only: "firestore", after: "Where is my saw" });
  await send("Where is my saw?");
  await waitFor(async () => expect(await textsIn(backend, ana)).toHaveLength(1));

  network.goOnline();

  expect(await screen.findByText(/^\d+:\d\d [AP]M$/)).toBeOnTheScreen();
  expect(screen.getAllByText("Where is my saw?")).toHaveLength(1);
  expect(await textsIn(backend, ana)).toEqual(["Where is my saw?"]);
});

test("a half-written message is still there on coming back", async () => {
  await openSupport();
  await fillIn("Message", "About the");

  await tap("Back");
  await tap("Support");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("About the");
});

test("a half-written message is put on disk when the app goes to the background", async () => {
  await openSupport();
  await fillIn("Message", "About the");

  setAppState("background");

  await waitFor(() => expect(disk.documents().map(disk.read).join()).toContain("About the"));
});

test("a reply shows a badge on the way to Support, until it is read", async () => {
  const { field } = await makeCompany(backend);
  await openAppAs(field);

  await storeMessage(backend, await makeStaff(), "Try the yard.", { to: field });

  await tap("Settings, 1");
  await within(await screen.findByRole("button", { name: "Support" })).findByText("1");
  await tap("Support");
  await screen.findByText("Try the yard.");
  await tap("Back");
  await tap("Back");
  expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
});

test("staff with no company land on the desk, where a reply emails the user", async () => {
  const name = uniqueId("Acme");
  const { field } = await makeCompany(backend, { name });
  await storeMessage(backend, field, "Where is my saw?");
  await openAppAs(await makeStaff());

  await tap(name);
  await send("Try the yard.");

  await waitFor(async () =>
    expect((await inboxOf(field.email))[0]?.text).toContain("Try the yard."),
  );
});

test("staff with no company can sign out from the desk", async () => {
  await openAppAs(await makeStaff());

  await tap("Account");
  await tap("Sign out");
  await tap("Sign out now");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});
