import { splitByTool } from "@/domain/activity/loads";
import { plusDays } from "@/domain/due/interval";
import { dayOf } from "@/domain/language/dates";
import { brokenReportOf } from "@/domain/tools/problems";
import {
  act,
  datePicker,
  fillIn,
  fireEvent,
  network,
  openAppAs,
  restartApp,
  scanner,
  screen,
  setPhoneLocale,
  tap,
  waitFor,
  within,
} from "@/tests/phone/support";
import { outboxFiles, queueIsEmpty, takePhoto } from "@/tests/phone/support/hand-over";
import { setPhoneTimeZone } from "@/tests/phone/support/native/localization";
import { DRILL, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { aServiceEntry } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend();
const today = dayOf(Date.now());

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addCategory({ id: "drills" });
  await company.addTools([SAW, { ...DRILL, categoryId: "drills" }]);
});

async function fail(toolName: RegExp) {
  const choices = await screen.findByLabelText(toolName);
  await act(async () => fireEvent.press(within(choices).getByRole("radio", { name: "Fail" })));
}

async function switchOn(label: string) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, "valueChange", true));
}

test("tools scanned with no signal are passed and failed with one Save", async () => {
  await openAppAs(company.field);
  await screen.findByText(SAW.name);
  await network.goOffline();
  await tap("Scan");
  await tap("Several");
  await scanner.see(SAW.tagCode);
  await scanner.see(DRILL.serialNumber);
  await tap("Inspect");
  await fail(/^Circular saw ·/);

  await tap("Save: 1 passed, 1 failed");
  await screen.findByText("Broken");
  await network.goOnline();

  await queueIsEmpty();
  expect(brokenReportOf(await company.readTool("saw"))).not.toBeNull();
  expect((await company.readTool("drill")).passes).toMatchObject([
    { type: "inspection", day: today },
  ]);
});

test("a failed tool's photo and comment go with its entry alone", async () => {
  await openAppAs(company.field, { at: "inspect/saw,drill" });
  await fail(/^Circular saw ·/);
  await tap(/Add photo or comment/);
  await takePhoto();
  await fillIn("Comment (optional)", "Guard sticks.");
  await tap("Done");

  await tap("Save: 1 passed, 1 failed");

  await waitFor(async () => {
    const rows = (await company.list("activity")).flatMap(splitByTool);
    expect(rows.sort((a, b) => a.toolId.localeCompare(b.toolId))).toMatchObject([
      { outcome: "passed", photoKeys: [] },
      { outcome: "failed", text: "Guard sticks.", photoKeys: [expect.any(String)] },
    ]);
  });
});

test("tools added with Scan more are still listed after a restart", async () => {
  await openAppAs(company.field, { at: "inspect/saw" });
  await screen.findByText(SAW.name);
  await tap("Scan more");
  await scanner.see(DRILL.serialNumber);
  await waitFor(() => expect(outboxFiles("drafts")).toEqual([expect.stringMatching(/\.json$/)]));

  await restartApp();

  expect(await screen.findByRole("button", { name: "Save: 2 passed" })).toBeOnTheScreen();
});

test("picked tools are inspected from the selection's menu", async () => {
  await openAppAs(company.field);
  await tap("Select");
  await tap(/^Circular saw/);
  await tap("More actions");

  await tap(/^Inspect/);

  expect(await screen.findByRole("button", { name: "Save: 1 passed" })).toBeOnTheScreen();
});

test("in Spanish, a late calibration on To do is ended by its Save", async () => {
  const fixedDates = { calibration: { day: plusDays(today, -3), enteredOn: "2020-01-01" } };
  await company.addTool({
    name: "Laser",
    holderType: "member",
    holderId: company.field.id,
    fixedDates,
  });
  setPhoneLocale("es", "MX");
  await openAppAs(company.field, { at: "to-do" });

  await tap(/3 días de atraso/);
  await tap("Guardar: 1 pasa");

  await waitFor(() => expect(screen.queryAllByText("Laser").length).toBe(0));
});

test("an admin gives a category an interval", async () => {
  await openAppAs(company.admin, { at: "categories" });
  await tap("Schedule for Drills");
  await tap(/^Inspection/);
  await fillIn("Every", "6");

  await tap("Save");

  expect(await screen.findByText("Every 6 months")).toBeOnTheScreen();
});

test("an admin gives one tool the date on its certificate", async () => {
  await openAppAs(company.admin, { at: "tools/drill" });
  await tap("More");
  await tap("Service schedule");
  await tap(/^Calibration/);
  await switchOn("Fixed next date");
  await tap(/^Next date/, /button|combobox/);
  await datePicker.choose(new Date(2040, 5, 30));

  await tap("Save");

  expect(await screen.findByText("Next due Jun 30, 2040")).toBeOnTheScreen();
});

test("a tool's page says that it has never been inspected", async () => {
  await company.addCategory({
    id: "drills",
    intervals: { inspection: { count: 6, unit: "months" } },
  });

  await openAppAs(company.field, { at: "tools/drill" });

  expect(
    await screen.findByText("No passed inspection on record · Every 6 months"),
  ).toBeOnTheScreen();
});

test("a repair switched to Fixed ends Broken, with no typing", async () => {
  await sendRecord(backend, company.field, aServiceEntry({ outcome: "failed" }));
  await openAppAs(company.field, { at: "tools/drill/service" });
  await switchOn("Fixed");

  await tap("Save entry");

  await waitFor(async () => expect(brokenReportOf(await company.readTool("drill"))).toBeNull());
});

test("a company with no time zone takes that of an admin's phone", async () => {
  await company.update({ timeZone: null });
  setPhoneTimeZone("America/Denver");

  await openAppAs(company.admin);

  await waitFor(async () => expect((await company.read()).timeZone).toBe("America/Denver"));
});
