import {
  closeApp,
  disk,
  fillIn,
  network,
  openAppAs,
  restartApp,
  screen,
  tap,
  untilListening,
} from "@/tests/phone/support";
import {
  aJobSite,
  handOverTo,
  outboxFiles,
  queueIsEmpty,
  takePhoto,
} from "@/tests/phone/support/hand-over";
import { makeUser } from "@/tests/support/company";

type Damage = (content: Buffer) => string;
const emptied: Damage = () => "";
const halved: Damage = (content) => content.subarray(0, content.length / 2).toString();

/** Ana has handed the drill to the clinic with no signal. */
async function anUnsentTransfer(): ReturnType<typeof aJobSite> {
  const site = await aJobSite();
  await site.openTransferForm();
  await network.goOffline();
  await handOverTo("Harbor Clinic");
  return site;
}

async function restartWithQueueFiles(damage: Damage): Promise<void> {
  await closeApp();
  for (const uri of outboxFiles("queue")) disk.write(uri, damage(disk.read(uri)));
  await network.goOnline();
  await restartApp();
}

test.each([
  ["emptied", emptied],
  ["halved", halved],
])("a transfer whose file was %s is redone with its photo", async (_what, damage) => {
  const { clinic, judgedTransfers } = await anUnsentTransfer();
  await restartWithQueueFiles(damage);

  await tap(/^1 item needs you/);
  await screen.findByRole("button", { name: "View saved photo 1" });
  await tap("Redo transfer");
  await tap("Harbor Clinic", "radio");
  await tap("Save transfer");

  expect(await judgedTransfers()).toMatchObject([
    { toId: clinic.id, photoKeys: [expect.any(String)] },
  ]);
  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

test("a new tool whose file was emptied is added again with its photo", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.field);
  await screen.findByText("Hammer drill");
  await network.goOffline();
  await tap("Add tool");
  await takePhoto();
  await fillIn("Name", "Generator");
  await tap("Save tool");
  await tap("Back");
  await restartWithQueueFiles(emptied);

  await tap(/^1 item needs you/);
  await tap("Add as new tool");
  await fillIn("Name", "Generator");
  await tap("Save tool");

  await screen.findByText("Tool saved");
  await queueIsEmpty();
  expect(await company.list("tools")).toContainEqual(
    expect.objectContaining({ name: "Generator", photoKeys: [expect.any(String)] }),
  );
});

test("an unreadable item is discarded with its photo", async () => {
  await anUnsentTransfer();
  await restartWithQueueFiles(emptied);

  await tap(/^1 item needs you/);
  await tap("Discard");
  await tap("Discard for good");

  await screen.findByText("Everything is sent");
  expect([...outboxFiles("queue"), ...outboxFiles("photos")]).toEqual([]);
});

test("a removed member is told of an unreadable item", async () => {
  const { backend, company } = await anUnsentTransfer();
  await restartWithQueueFiles(halved);
  await untilListening();
  await company.data.members.doc(company.field.id).update({ active: false });
  await makeUser(backend, { id: company.field.id, email: company.field.email });

  await tap(/^1 item was never sent/);

  expect(await screen.findByText("This transfer can't be read")).toBeOnTheScreen();
});

test("of another user's unsent work, Pending sync says only that there is some", async () => {
  const { company } = await anUnsentTransfer();
  await closeApp();
  await network.goOnline();

  await openAppAs(company.admin, { at: "pending-sync" });

  expect(await screen.findByText("Someone else has unsent work on this device")).toBeOnTheScreen();
  expect(screen.queryAllByText(/Everything is sent|Harbor Clinic/).length).toBe(0);
});

test("Settings and Pending sync say that a support message is unsent", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.field, { at: "support" });
  await fillIn("Message", "The scanner is slow");
  await network.goOffline();
  await tap("Send");
  await screen.findByText("The scanner is slow");
  await closeApp();
  await network.goOnline();

  await restartApp({ at: "settings" });
  await screen.findByText("Something waits");
  await tap(/^Pending sync/);

  expect(await screen.findByText("A support message is not sent")).toBeOnTheScreen();
});
