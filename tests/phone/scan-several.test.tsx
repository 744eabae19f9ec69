import { scanner, screen, tap, waitFor } from "./support";
import { DRILL, heading, openScanWith, SAW } from "./support/scan";

async function scanSeveral(...codes: string[]) {
  const company = await openScanWith([SAW, DRILL]);
  await tap("Several");
  for (const code of codes) await scanner.see(code);
  return company;
}

async function takeBothMyself() {
  await tap("Transfer 2 tools");
  await tap(/^Me/, "radio");
  await tap("Take photo");
  await screen.findByRole("button", { name: "View photo 1", disabled: false });
  await tap("Save 2 transfers");
}

test("each tool is gathered once, however often it is scanned", async () => {
  await scanSeveral("QR-0012", "DW-4471", "]Q1QR-0012");

  expect(await heading("2 tools scanned")).toBeOnTheScreen();
});

test("an unknown code is set aside and scanning goes on", async () => {
  await scanSeveral("ZX-9000", "QR-0012");

  await heading("1 tool scanned");
  expect(screen.getByText("1 set aside")).toBeOnTheScreen();
});

test("a code that was set aside joins the tray once its tool is picked", async () => {
  await scanSeveral("DW4471");

  await tap(/Tap to sort it out/);
  await tap(/Serial DW-4471/);

  expect(await heading("1 tool scanned")).toBeOnTheScreen();
});

test("a tool can be taken out of the tray", async () => {
  await scanSeveral("QR-0012", "DW-4471");

  await tap("Remove Circular saw");

  expect(await heading("1 tool scanned")).toBeOnTheScreen();
});

test("closing asks before it throws scans away", async () => {
  await scanSeveral("QR-0012");

  await tap("Close");

  expect(await heading("Discard these scans?")).toBeOnTheScreen();
});

test("backing out of the transfer keeps the tray", async () => {
  await scanSeveral("QR-0012", "DW-4471");
  await tap("Transfer 2 tools");

  await tap("Close");

  expect(await heading("2 tools scanned")).toBeOnTheScreen();
});

test("one transfer hands over every tool in the tray", async () => {
  const company = await scanSeveral("QR-0012", "DW-4471");

  await takeBothMyself();

  const withMe = { holderId: company.field.id };
  await waitFor(async () => expect(await company.list("tools")).toMatchObject([withMe, withMe]));
});

test("a saved transfer ends on Inventory", async () => {
  await scanSeveral("QR-0012", "DW-4471");

  await takeBothMyself();

  expect(await heading("Inventory")).toBeOnTheScreen();
});

test("codes that were set aside are still there after the transfer", async () => {
  await scanSeveral("QR-0012", "DW-4471", "ZX-9000");

  await takeBothMyself();

  await heading("Left to sort out");
  expect(screen.getByText("ZX-9000")).toBeOnTheScreen();
});
