import { links, network, openApp, restartApp, fillIn, screen, tap } from "@/tests/phone/support";
import { aJobSite, handOverTo, queueIsEmpty } from "@/tests/phone/support/hand-over";

const refuseAsTooOld = () =>
  void network.link.refuseCalls({ code: "update-app", message: "This app is too old." });

const updateScreen = () => screen.findByRole("heading", { name: "Update Toolhand" });

async function askForCode() {
  await fillIn("Email", "foreman@example.com");
  await tap("Email me a code");
}

test("an app that is too old says so before anyone has signed in", async () => {
  await openApp();
  refuseAsTooOld();

  await askForCode();

  expect(await updateScreen()).toBeOnTheScreen();
});

test("a device that can reload the app offers to", async () => {
  const reload = jest.fn();
  await openApp({ device: { reload } });
  refuseAsTooOld();
  await askForCode();

  await tap("Reload");

  expect(reload).toHaveBeenCalledTimes(1);
});

test("a phone offers the app's page in its store", async () => {
  const storeUrl = "https://store.test/toolhand";
  await openApp({ device: { storeUrl } });
  refuseAsTooOld();
  await askForCode();

  await tap("Open the app store");

  expect(links.opened).toEqual([storeUrl]);
});

test("work saved on an app that is too old goes out after the update", async () => {
  const { openTransferForm, judgedTransfers } = await aJobSite();
  await openTransferForm();
  network.goOffline();
  await handOverTo("Harbor Clinic");
  network.goOnline();
  refuseAsTooOld();
  await updateScreen();

  network.link.restore();
  await restartApp();

  await queueIsEmpty();
  expect(await judgedTransfers()).toMatchObject([{ state: "applied" }]);
});
