import { brokenReportOf, isMissing } from "@/domain/tools/problems";
import {
  disk,
  fillIn,
  gps,
  network,
  openAppAs,
  scanner,
  screen,
  setPhoneLocale,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { outboxFiles, takePhoto } from "@/tests/phone/support/hand-over";
import { DRILL, heading, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { aPerson, at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";

const BROKEN_SAW = { ...SAW, condition: aBrokenTool().condition };
const MISSING_SAW = { ...SAW, condition: aMissingTool().condition };
const LADDER = { id: "ladder", name: "Ladder" };

/** Opens Inventory with these tools, and then loses the signal. */
async function openOffline(...tools) {
  const company = await makeCompany(testBackend());
  await company.addTools(tools);
  await openAppAs(company.field);
  await screen.findByText(tools[0].name);
  network.goOffline();
  return company;
}

/** Restores the signal, and waits until the server's copy of the tool passes the check. */
function onceSynced(company, toolId, check) {
  network.goOnline();
  return waitFor(async () => check(await company.readTool(toolId)));
}

const isGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function selectAll() {
  await tap("Select");
  await tap(/^Select all/);
}

async function reportSawWithPhoto() {
  await tap(/Circular saw/);
  await tap("Report problem");
  await tap("Broken");
  await tap("Take photo");
  await tap("Shutter");
  await screen.findByRole("button", { name: "View photo 1" });
  await fillIn("Comment (optional)", "Guard is cracked");
  await tap("Save");
  await screen.findByText("Report saved");
}

describe("with no signal", () => {
  test("three taps mark a tool broken, on its page and in its history", async () => {
    await openOffline(SAW);
    await tap(/Circular saw/);

    await tap("Report problem");
    await tap("Broken");
    await tap("Save");

    expect(await screen.findByText("Broken. Don't use it.")).toBeOnTheScreen();
    expect(await screen.findByText("Reported broken")).toBeOnTheScreen();
  });

  test("a tool is reported missing in Spanish", async () => {
    setPhoneLocale("es", "MX");
    await openOffline(SAW);
    await tap(/Circular saw/);

    await tap("Reportar problema");
    await tap("No aparece");
    await tap("Guardar");

    expect(await screen.findByText("No aparece. ¿La has visto?")).toBeOnTheScreen();
  });

  test("a report's photo and comment wait for the signal", async () => {
    const company = await openOffline(SAW);
    await reportSawWithPhoto();

    network.goOnline();

    await waitFor(async () =>
      expect(await company.list("activity")).toMatchObject([
        { result: "broken", text: "Guard is cracked", photoKeys: [expect.any(String)] },
      ]),
    );
  });

  test("a comment is still there after the sheet was closed without saving", async () => {
    await openOffline(SAW);
    await tap(/Circular saw/);
    await tap("Report problem");
    await fillIn("Comment (optional)", "Guard is cracked");
    await tap("Dismiss");
    await isGone("Report a problem");

    await tap("Report problem");

    expect(await screen.findByDisplayValue("Guard is cracked")).toBeOnTheScreen();
  });

  test("a whole selection is reported missing at once", async () => {
    const company = await openOffline(SAW, DRILL);
    await selectAll();

    await tap("More actions");
    await tap("Report problem");
    await tap("Missing", "radio");
    await tap("Save");
    await screen.findByText("Report saved");

    network.goOnline();
    await waitFor(async () =>
      expect((await company.list("tools")).map(isMissing)).toEqual([true, true]),
    );
  });

  test("Fixed ends both Broken and In repair", async () => {
    const company = await openOffline({ ...BROKEN_SAW, inServiceSince: at("09:00") });
    await tap(/Circular saw/);

    await tap("Fixed: Circular saw");
    await tap("It's fixed");

    await isGone("Broken. Don't use it.");
    await onceSynced(company, "saw", (saw) =>
      expect([brokenReportOf(saw), saw.status]).toEqual([null, "available"]),
    );
  });

  test("scanning a missing tool notes who found it and where", async () => {
    gps.isAt({ latitude: 47.6, longitude: -122.3 });
    const company = await openOffline(MISSING_SAW);
    await tap("Scan");

    await scanner.see("QR-0012");
    await heading("Found it?");
    await tap("Yes, it's here");

    await heading("Circular saw");
    await onceSynced(company, "saw", ({ condition }) =>
      expect(condition.seen).toMatchObject({
        byMemberId: company.field.id,
        lat: 47.6,
        lng: -122.3,
      }),
    );
  });

  test("a scanned tool that was not found keeps its mark in the tray", async () => {
    await openOffline(MISSING_SAW);
    await tap("Scan");
    await tap("Several");
    await scanner.see("QR-0012");

    await tap("Not yet");

    await heading("1 tool scanned");
    expect(screen.getByText("Missing")).toBeOnTheScreen();
  });
});

test("a report whose photo is damaged can be sent without it", async () => {
  const company = await openOffline(SAW);
  await reportSawWithPhoto();
  await isGone("Report a problem");
  await tap("Back");
  for (const uri of outboxFiles("photos")) disk.write(uri, "cut short");
  network.goOnline();

  await tap("1 item needs you");
  await tap("Send without the photo");

  await onceSynced(company, "saw", (saw) =>
    expect(brokenReportOf(saw)?.text).toBe("Guard is cracked"),
  );
});

describe("a load", () => {
  test("warns of its broken tool, and takes it along", async () => {
    await openOffline(BROKEN_SAW, DRILL);
    await selectAll();

    await tap("Transfer 2 tools");

    expect(await screen.findByText(/^Circular saw is broken/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save 2 transfers" })).toBeEnabled();
  });

  test("leaves its missing tool where it is on record", async () => {
    const company = await openOffline(MISSING_SAW, DRILL, LADDER);
    await selectAll();
    await tap("Transfer 3 tools");
    await tap(/^Me/, "radio");
    await takePhoto();

    await tap("Save 2 transfers");

    await onceSynced(company, "drill", ({ holderId }) => expect(holderId).toBe(company.field.id));
    expect(await company.readTool("saw")).toMatchObject({ holderId: null });
  });

  test("takes its missing tool once that is marked found", async () => {
    await openOffline(MISSING_SAW, DRILL, LADDER);
    await selectAll();
    await tap("Transfer 3 tools");

    await tap(/Circular saw is missing/);
    await tap("Yes, it's here");

    expect(await screen.findByRole("button", { name: "Save 3 transfers" })).toBeOnTheScreen();
  });
});

test("Inventory filters by Broken", async () => {
  await openOffline(BROKEN_SAW, DRILL);

  await tap("Status");
  await tap("Broken", "radio");

  await isGone("Hammer drill");
  expect(await screen.findByText("Circular saw")).toBeOnTheScreen();
});

test("Inventory filters by a person with no login", async () => {
  const company = await makeCompany(testBackend());
  await company.data.people.doc("chuy").set(aPerson({ companyId: company.id }));
  await company.addTools([{ ...SAW, holderType: "person", holderId: "chuy" }, DRILL]);
  await openAppAs(company.field);
  await screen.findByText("Hammer drill");

  await tap("Crew", "button");
  await tap(/Chuy/, "radio");

  await isGone("Hammer drill");
  expect(await screen.findByText("Circular saw")).toBeOnTheScreen();
});
