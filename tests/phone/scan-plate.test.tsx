import { plateReader, screen, tap } from "./support";
import { DRILL, heading, openScanWith, openToolScreens, SAW } from "./support/scan";

async function readPlate(...lines: string[]) {
  plateReader.willRead(lines);
  await tap("Read a plate");
}

test("a plate's serial opens its tool", async () => {
  await openScanWith([SAW, DRILL]);

  await readPlate("MODEL DCD996", "20V MAX 2021", "S/N DW-4471");

  expect(await heading("Hammer drill")).toBeOnTheScreen();
});

test("a plate's voltage, date and model number open no tool", async () => {
  await openScanWith([{ ...SAW, serialNumber: "DCD996", internalNumber: "120", tagCode: "2021" }]);

  await readPlate("DCD996", "120 V", "2021");

  await heading("Pick the serial number");
  expect(openToolScreens()).toBe(0);
});

test("an unknown serial can be picked and lands in the serial field of a new tool", async () => {
  await openScanWith([SAW]);
  await readPlate("S/N 918273");

  await tap(/918273/);
  await tap("Add as new tool");

  expect(await screen.findByDisplayValue("918273")).toHaveAccessibleName("Serial number");
});

test("a plate with no number on it says so", async () => {
  await openScanWith([SAW]);

  await readPlate("MADE IN MEXICO");

  expect(await heading("No serial number found")).toBeOnTheScreen();
});

test("a device that can't read text has no plate button", async () => {
  await openScanWith([SAW], { device: { readPlate: null } });

  await screen.findByTestId("camera-preview");

  expect(screen.queryAllByText("Read a plate").length).toBe(0);
});
