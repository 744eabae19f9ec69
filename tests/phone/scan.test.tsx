import { setTimeout as sleep } from "node:timers/promises";

import { STILL_IN_VIEW_MS } from "@/components/scan/use-last-opened";
import { at } from "@/tests/support/builders";

import {
  act,
  haptics,
  links,
  network,
  permissions,
  scanner,
  screen,
  setAppState,
  tap,
} from "./support";
import { DRILL, heading, openScanWith, openToolScreens, SAW, typeCode } from "./support/scan";

const GS1_LABEL = "010071234500012521DW-4471";
const SCREWS = { name: "Deck screws", tagCode: "0712345000125" };
const LADDER = { name: "Step ladder", tagCode: "40156" };

test("acceptance 3: scanning a known tag opens its tool", async () => {
  await openScanWith([SAW, DRILL]);

  await scanner.see("QR-0012");

  expect(await heading("Circular saw")).toBeOnTheScreen();
});

test.each([
  ["Android's GS1-128", { type: "code128", data: "null", raw: `]C1${GS1_LABEL}` }, DRILL],
  ["Android's Data Matrix", { type: "datamatrix", data: "", raw: `\x1d${GS1_LABEL}` }, DRILL],
  ["Android's Codabar", { type: "codabar", data: "A40156B", raw: "A40156B" }, LADDER],
  ["iOS's GS1-128", { type: "code128", data: GS1_LABEL }, DRILL],
  ["iOS's UPC-A", { type: "ean13", data: "712345000125" }, SCREWS],
])("%s event opens its tool", async (_shape, event, tool) => {
  await openScanWith([DRILL, SCREWS, LADDER]);

  await scanner.emit(event);

  expect(await heading(tool.name)).toBeOnTheScreen();
});

test("a scan needs no signal", async () => {
  await openScanWith([SAW]);
  network.goOffline();

  await scanner.see("QR-0012");

  expect(await heading("Circular saw")).toBeOnTheScreen();
});

test("a retired tool opens too", async () => {
  await openScanWith([DRILL, { ...SAW, retirement: { reason: "lost", at: at("07:00") } }]);

  await scanner.see("QR-0012");

  expect(await heading("Circular saw")).toBeOnTheScreen();
});

test("a hit is felt once", async () => {
  await openScanWith([SAW]);

  await scanner.see("QR-0012", { frames: 10 });

  expect(haptics.felt.filter((kind) => kind === "success")).toHaveLength(1);
});

test("a burst of frames with two labels in it opens one screen", async () => {
  await openScanWith([SAW, DRILL]);
  const { onBarcodeScanned } = (await screen.findByTestId("camera-preview")).props;

  await act(async () => {
    for (const data of ["QR-0012", "DW-4471", "QR-0012"]) {
      onBarcodeScanned({ nativeEvent: { type: "qr", data } });
    }
  });

  await heading("Circular saw");
  expect(openToolScreens()).toBe(1);
});

test("the camera is off while a tool covers it", async () => {
  await openScanWith([SAW]);

  await scanner.see("QR-0012");

  await heading("Circular saw");
  expect(screen.queryAllByTestId("camera-preview", { includeHiddenElements: true }).length).toBe(0);
});

describe("after Back from a scanned tool", () => {
  beforeEach(async () => {
    await openScanWith([{ ...SAW, serialNumber: "MK-77120" }, DRILL]);
    await scanner.see("QR-0012");
    await tap("Back");
  });

  test.each(["QR-0012", "MK-77120"])(
    "its label %s, still in view, does not open it",
    async (code) => {
      await scanner.see(code);

      await screen.findByText(/point away and back/);
      expect(openToolScreens()).toBe(0);
    },
  );

  test("its label scans again once it has been out of view", async () => {
    await screen.findByTestId("camera-preview");
    await act(() => sleep(STILL_IN_VIEW_MS + 100));

    await scanner.see("QR-0012");

    expect(await heading("Circular saw")).toBeOnTheScreen();
  });

  test("another tool scans at once", async () => {
    await scanner.see("DW-4471");

    expect(await heading("Hammer drill")).toBeOnTheScreen();
  });
});

test("one misread frame does not get in the way of the true label", async () => {
  await openScanWith([SAW]);

  await scanner.see("QR-0O12", { frames: 1 });
  await scanner.see("QR-0012");

  expect(await heading("Circular saw")).toBeOnTheScreen();
});

test("a code that two tools have gives a choice by the field that matched", async () => {
  await openScanWith([DRILL, { ...SAW, internalNumber: "DW-4471" }]);
  await scanner.see("DW-4471");

  await tap(/No\. DW-4471/);

  expect(await heading("Circular saw")).toBeOnTheScreen();
});

test("the torch can be switched on", async () => {
  await openScanWith([SAW]);

  await tap("Torch", "switch");

  expect(screen.getByTestId("camera-preview").props.enableTorch).toBe(true);
});

test("the camera can be zoomed", async () => {
  await openScanWith([SAW]);

  await tap("Zoom in");

  expect((await screen.findByTestId("camera-preview")).props.zoom).toBeGreaterThan(0);
});

describe("with the camera denied", () => {
  beforeEach(async () => {
    permissions.camera.refuseWhenAsked();
    await openScanWith([SAW]);
    await heading("The camera is off");
  });

  test("a typed code opens its tool", async () => {
    await typeCode(" qr-0012");

    expect(await heading("Circular saw")).toBeOnTheScreen();
  });

  test("Settings is one tap away", async () => {
    await tap("Open Settings");

    expect(links.opened).toEqual(["app-settings:"]);
  });

  test("allowing it in Settings starts it", async () => {
    permissions.camera.grant();

    await act(async () => setAppState("active"));

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
  });
});
