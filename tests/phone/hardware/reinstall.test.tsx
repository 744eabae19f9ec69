import { closeApp, disk, openApp, openAppAs, screen } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

test("a reinstalled app opens on sign-in, though the keychain has outlived the old one", async () => {
  await openAppAs((await makeCompany(testBackend())).field);
  await closeApp();
  disk.removeDocuments();

  await openApp();

  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
});

test("an upgrade from 1.0.0, which set no markers, stays signed in", async () => {
  const company = await makeCompany(testBackend());
  await openAppAs(company.field);
  await closeApp();
  disk.removeDocuments(/\/markers\//);
  await company.addTool({ name: "Rotary laser" });

  await openApp();

  expect(await screen.findByText("Rotary laser")).toBeOnTheScreen();
});
