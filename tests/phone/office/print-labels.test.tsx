import {
  fillIn,
  network,
  openAppAs,
  scanner,
  screen,
  shareSheet,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";
import { DRILL, heading, openScanWith } from "@/tests/phone/support/scan";
import { stack } from "@/tests/support/stack";

const WEB_URL = stack.url("app");
const A_PDF = { mimeType: "application/pdf", text: expect.stringMatching(/^%PDF/) };

test("a selection's labels reach the share sheet as a PDF", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.admin, { at: "inventory" });
  await tap("Select");
  await tap("Hammer drill");
  await tap("More actions");
  await tap("Print labels");
  await fillIn("Start at label", "7");

  await tap("Make the PDF");

  await waitFor(() => expect(shareSheet.files).toMatchObject([A_PDF]));
});

test("Scan opens a printed label's tool with no signal", async () => {
  await openScanWith([DRILL]);
  network.goOffline();

  await scanner.see(`${WEB_URL}/tools/${DRILL.id}`);

  expect(await heading("Hammer drill")).toBeOnTheScreen();
});

test("the label of a tool that is gone is not offered as a new code", async () => {
  await openScanWith([DRILL]);

  await scanner.see(`${WEB_URL}/tools/gone`);

  await screen.findByText("This label's tool isn't on this device");
  expect(screen.queryByText("Add as new tool")).toBeNull();
});

test("a blank label that the phone's camera opened can be attached to a tool", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.admin, { at: "tags/TH-00042" });
  await tap("Attach to an existing tool");
  await tap(/^Hammer drill/);

  await tap("Attach");

  await heading("Hammer drill");
  await waitFor(async () => expect((await company.readTool(drill.id)).tagCode).toBe("TH-00042"));
});
