import { phoneDevice } from "@/device/phone/phone-device";
import { migrateCompany } from "@/functions/operator/migrate";
import { disk, openAppAs, screen } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { copyOfFirstRelease } from "@/tests/support/first-release";

// The queue and the mirror are tested in tests/sync/upgrade.test.ts. These need a screen to show.

const backend = testBackend();

async function openOldPhoneAt(at: string) {
  const old = copyOfFirstRelease();
  await old.putOnServer(backend);
  await migrateCompany(backend.db, old.companyId);
  for (const { file, content } of old.phoneFiles) {
    await phoneDevice.files.copyIn(disk.addToCache("", content), file);
  }
  await openAppAs(old.ana, { at });
}

test("an unsent support message outlasts the update", async () => {
  await openOldPhoneAt("support");

  expect(await screen.findByText("The scanner misses small tags.")).toBeOnTheScreen();
});

test("a half-written support message outlasts the update", async () => {
  await openOldPhoneAt("support");

  expect(await screen.findByDisplayValue("One more thing")).toBeOnTheScreen();
});

test("a half-filled tool form outlasts the update", async () => {
  await openOldPhoneAt("add-tool");

  expect(await screen.findByDisplayValue("Tile cutter")).toBeOnTheScreen();
});

test("a half-filled transfer outlasts the update", async () => {
  await openOldPhoneAt("transfer/laser");

  expect(await screen.findByDisplayValue("Tripod is")).toBeOnTheScreen();
});
