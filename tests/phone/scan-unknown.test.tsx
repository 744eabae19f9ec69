import { links, network, scanner, screen, tap, waitFor } from "./support";
import { DRILL, heading, openScanWith, openToolScreens, SAW, typeCode } from "./support/scan";

test("acceptance 4: an unknown code opens Add tool with the code prefilled", async () => {
  await openScanWith([SAW]);
  await scanner.see("ZX-9000");

  await tap("Add as new tool");

  expect(await screen.findByDisplayValue("ZX-9000")).toHaveAccessibleName("Tag code");
});

test("a second label can be scanned into the new tool's serial field", async () => {
  await openScanWith([SAW]);
  await scanner.see("ZX-9000");
  await tap("Add as new tool");

  await tap(/^Scan.*serial number/i);
  await scanner.see("]C0MK-5520", { type: "code128" });

  expect(await screen.findByDisplayValue("MK-5520")).toHaveAccessibleName("Serial number");
});

test("a near miss is offered and not opened", async () => {
  await openScanWith([DRILL]);

  await scanner.see("DW4471");

  await screen.findByText("Is it one of these?");
  expect(openToolScreens()).toBe(0);
});

test("half a serial leads to its tool in one more tap", async () => {
  await openScanWith([DRILL]);
  await typeCode("4471");

  await tap(/Serial DW-4471/);

  expect(await heading("Hammer drill")).toBeOnTheScreen();
});

test("a retail barcode is said to be on every such tool", async () => {
  await openScanWith([SAW]);

  await scanner.see("712345000125", { type: "upc_a" });

  expect(await screen.findByText(/Every tool of this model carries/)).toBeOnTheScreen();
});

test("a scanned link is shown and never opened", async () => {
  await openScanWith([SAW]);

  await scanner.see("https://tags.example/t?id=18");

  await screen.findByText("https://tags.example/t?id=18");
  expect(links.opened).toEqual([]);
});

test("a code too long to store is refused with the limit", async () => {
  await openScanWith([SAW]);

  await scanner.see("x".repeat(1001));

  expect(await screen.findByText(/at most 1,000 characters/)).toBeOnTheScreen();
});

describe("attaching a code", () => {
  async function attachToDrill(code: string) {
    await scanner.see(code);
    await tap("Attach to an existing tool");
    await tap(/Hammer drill/);
    await tap("Attach");
  }

  test("stores it on the tool", async () => {
    const company = await openScanWith([DRILL], { as: "admin" });

    await attachToDrill("ZX-9000");

    await heading("Hammer drill");
    await waitFor(async () =>
      expect(await company.readTool("drill")).toMatchObject({ ...DRILL, tagCode: "ZX-9000" }),
    );
  });

  test("needs no signal and no admin for a first tag", async () => {
    await openScanWith([DRILL]);
    network.goOffline();

    await attachToDrill("ZX-9000");

    expect(await heading("Hammer drill")).toBeOnTheScreen();
  });

  test("says that any other code needs signal", async () => {
    await openScanWith([{ ...DRILL, tagCode: "QR-1" }], { as: "admin" });
    network.goOffline();

    await attachToDrill("ZX-9000");

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test("is not offered to someone who may edit no tool, once all are tagged", async () => {
    await openScanWith([SAW]);

    await scanner.see("ZX-9000");

    await screen.findByText("Add as new tool");
    expect(screen.queryAllByText("Attach to an existing tool").length).toBe(0);
  });
});
