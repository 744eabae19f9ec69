import { plateReader, scanner, screen, tap } from "@/tests/phone/support";
import { DRILL, heading, openScanWith, SAW } from "@/tests/phone/support/scan";

test("Several leaves out a neighbour's label that is outside the frame", async () => {
  await openScanWith([SAW, DRILL]);
  await tap("Several");

  await scanner.see(SAW.tagCode, { at: "aboveFrame" });
  await scanner.see(DRILL.serialNumber);

  expect(await screen.findByText("Hammer drill")).toBeOnTheScreen();
  expect(screen.queryAllByText("Circular saw").length).toBe(0);
});

test("Read a plate is off until the camera is ready", async () => {
  scanner.willStartSlowly();
  plateReader.willRead(["S/N DW-4471"]);
  await openScanWith([DRILL]);
  expect(await screen.findByRole("button", { name: "Read a plate" })).toBeDisabled();

  await scanner.finishStarting();
  await tap("Read a plate");

  expect(await heading("Hammer drill")).toBeOnTheScreen();
});
