import { Platform } from "react-native";

import { amountAt } from "@/domain/stock/amounts";
import { NOTHING_KNOWN } from "@/domain/tools/condition";
import { missingReportOf } from "@/domain/tools/problems";
import {
  act,
  fillIn,
  fireEvent,
  haptics,
  network,
  openAppAs,
  pressAndroidBack,
  restartApp,
  scanner,
  screen,
  setPhoneLocale,
  tap,
  waitFor,
} from "@/tests/phone/support";
import { queueIsEmpty, takePhoto } from "@/tests/phone/support/hand-over";
import { DRILL, SAW } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

const TRUCK = { type: "project", id: "truck" };
const ON_TRUCK = { holderType: "project", holderId: "truck" };

/** Truck 4 has a tagged saw and an untagged level. The drill is listed nowhere. */
async function aTruck(companyFields = {}) {
  const company = await makeCompany(testBackend(), companyFields);
  await company.addProject({ id: "truck", name: "Truck 4", kind: "vehicle" });
  await company.addTools([
    { ...SAW, ...ON_TRUCK },
    { id: "level", name: "Level", ...ON_TRUCK },
    DRILL,
  ]);
  return company;
}

async function startCountingOffline(member) {
  await openAppAs(member, { at: "projects/truck" });
  await tap(/Not counted yet|Last counted/);
  await screen.findByText(/^0 of \d$/);
  network.goOffline();
}

async function saveCount() {
  await tap("Save count");
  await screen.findByText(/^Last counted today by/);
}

async function saveAndSend() {
  await saveCount();
  network.goOnline();
  await queueIsEmpty();
}

describe("with no signal", () => {
  test("a scan ticks its tool off, with a haptic", async () => {
    await startCountingOffline((await aTruck()).field);

    await scanner.see("QR-0012");

    await screen.findByText("1 of 2");
    await waitFor(() => expect(haptics.felt).toContain("success"));
  });

  test("an untagged tool is ticked off by its photo", async () => {
    await startCountingOffline((await aTruck()).field);

    await tap("Level", "checkbox");

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
  });

  test("a typed code ticks its tool off", async () => {
    await startCountingOffline((await aTruck()).field);

    await tap("Type a code");
    await fillIn("Code", "qr-0012");
    await tap("Tick it off");

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
  });

  test("a USB scanner's code ticks its tool off", async () => {
    await startCountingOffline((await aTruck()).field);
    const field = screen.getByLabelText("Code from a USB scanner");

    await act(async () => fireEvent(field, "submitEditing", { nativeEvent: { text: "QR-0012" } }));

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
  });

  test("a paused count survives a restart", async () => {
    await startCountingOffline((await aTruck()).field);
    await scanner.see("QR-0012");
    await screen.findByText("1 of 2");
    await tap("Close");
    await tap("Pause count");

    await restartApp({ at: "projects/truck" });
    await tap(/Resume count/);

    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
  });

  test("a dropped count starts again from nothing", async () => {
    await startCountingOffline((await aTruck()).field);
    await scanner.see("QR-0012");
    await screen.findByText("1 of 2");

    await tap("Close");
    await tap("Drop count");
    await tap(/Not counted yet/);

    expect(await screen.findByText("0 of 2")).toBeOnTheScreen();
  });

  test("moving an extra needs a photo", async () => {
    await startCountingOffline((await aTruck()).field);
    await scanner.see("DW-4471");
    await tap("Finish");
    await tap(/Hammer drill/, "checkbox");

    await tap("Save count");

    expect(await screen.findByText(/Take one photo/)).toBeOnTheScreen();
  });

  test("an unknown code that is added as a tool joins the count", async () => {
    await startCountingOffline((await aTruck()).field);
    await scanner.see("ZX-9000");
    await tap("Finish");
    await tap(/Add or attach it/);
    await tap("Add as new tool");
    await fillIn("Name", "Auger");
    await takePhoto();
    await tap("Save tool");
    await screen.findByRole("heading", { name: "Auger" });

    await tap("Back");

    expect(await screen.findByLabelText("Seen: 1")).toBeOnTheScreen();
  });

  test("a count is made in Spanish", async () => {
    setPhoneLocale("es", "MX");
    await openAppAs((await aTruck()).field, { at: "projects/truck" });
    await tap(/Aún sin contar/);
    await screen.findByText("0 de 2");
    network.goOffline();

    await scanner.see("QR-0012");
    await tap("Terminar");
    await tap("Guardar conteo");

    expect(await screen.findByText("Ana Reyes contó hoy")).toBeOnTheScreen();
  });
});

test("Android's back button goes from Finish to counting", async () => {
  await startCountingOffline((await aTruck()).field);
  await tap("Finish");
  await screen.findByText("Save count");

  await (Platform.OS === "android" ? pressAndroidBack() : tap("Back"));

  expect(await screen.findByText("0 of 2")).toBeOnTheScreen();
});

test("of the tools not seen, only those that were marked go missing", async () => {
  const company = await aTruck();
  await startCountingOffline(company.field);
  await tap("Finish");
  await screen.findByText("Save count");

  await tap(/Level/, "checkbox");
  await saveAndSend();

  expect((await company.list("tools")).filter(missingReportOf).map(({ id }) => id)).toEqual([
    "level",
  ]);
});

test("a missing tool that turns up is found", async () => {
  const company = await aTruck();
  const search = {
    recordId: "search",
    at: Date.now() - 1000,
    byMemberId: company.admin.id,
    text: null,
  };
  const condition = { ...NOTHING_KNOWN, notFound: { "project/truck": search } };
  await company.addTool({ id: "laser", tagCode: "L-1", condition, ...ON_TRUCK });
  await startCountingOffline(company.field);

  await scanner.see("L-1");
  await tap("Finish");
  await screen.findByText("No longer missing");
  await saveAndSend();

  expect(missingReportOf(await company.readTool("laser"))).toBeNull();
});

test("a count asks for each amount, and saves it as that holder's recount", async () => {
  const company = await aTruck();
  await company.addTool({ id: "cord", name: "Cord", stock: aStock({ amount: 4 }), ...ON_TRUCK });
  await startCountingOffline(company.field);

  await tap("One less of Cord");
  await screen.findByText("1 short");
  await tap("Finish");
  await saveAndSend();

  expect(amountAt(await company.readTool("cord"), TRUCK)).toBe(3);
});

describe("an extra", () => {
  async function moveDrillHere(company) {
    await startCountingOffline(company.field);
    await scanner.see("DW-4471");
    await tap("Finish");
    await tap(/Hammer drill/, "checkbox");
    await takePhoto();
    await saveAndSend();
  }

  test("is moved here with one photo", async () => {
    const company = await aTruck();

    await moveDrillHere(company);

    expect(await company.readTool("drill")).toMatchObject(ON_TRUCK);
  });

  test("is requested when field transfers are off", async () => {
    const company = await aTruck({ fieldTransfersEnabled: false });

    await moveDrillHere(company);

    expect(await company.list("requests")).toMatchObject([
      { toolId: "drill", toId: "truck", state: "pending" },
    ]);
  });
});

test("an unknown code can be attached to a tool, which ticks it off", async () => {
  await openAppAs((await aTruck()).admin, { at: "count/truck" });
  await screen.findByText("0 of 2");
  await scanner.see("ZX-9000");
  await tap("Finish");

  await tap(/Add or attach it/);
  await tap("Attach to an existing tool");
  await tap(/Level/, "button");
  await tap("Attach");

  expect(await screen.findByLabelText("Seen: 1")).toBeOnTheScreen();
});

test("a count's row in the feed opens to its result", async () => {
  const company = await aTruck();
  await startCountingOffline(company.admin);
  await scanner.see("QR-0012");
  await tap("Finish");
  await saveAndSend();

  await restartApp({ at: "activity" });
  await tap(/Seen: 1 · Not seen: 1 · Extra: 0/);

  expect(await screen.findByRole("link", { name: "Not seen" })).toHaveTextContent(/Level/);
});

test("a tool's page says when it was last seen", async () => {
  await startCountingOffline((await aTruck()).field);
  await scanner.see("QR-0012");
  await tap("Finish");
  await saveCount();

  await tap(/Circular saw/);

  expect(await screen.findByText("Last seen today by Ana Reyes")).toBeOnTheScreen();
});

test("a tool's history says where a count saw it", async () => {
  await startCountingOffline((await aTruck()).field);
  await scanner.see("QR-0012");
  await tap("Finish");
  await saveCount();

  await tap(/Circular saw/);

  expect(await screen.findByText(/^At Truck 4/)).toBeOnTheScreen();
});

test("an admin asks a member for a count every week", async () => {
  const company = await aTruck();
  await openAppAs(company.admin, { at: "projects/truck" });

  await tap("Ask for a count");
  await tap("Every week");
  await tap(/Ana Reyes/, "radio");
  await tap("Put it on their To do");

  expect(
    await screen.findByRole("button", { name: /Ana Reyes is asked to count/ }),
  ).toHaveTextContent(/Every week/);
});

test("an asked-for count leaves To do as soon as it is saved, with no signal", async () => {
  const company = await aTruck();
  const ask = { memberId: company.field.id, repeat: "weekly" };
  await testBackend().call(company.admin, "askForCount", { holder: TRUCK, ask });
  await openAppAs(company.field, { at: "to-do" });
  await tap(/Count Truck 4/);
  await screen.findByText("0 of 2");
  network.goOffline();

  await tap("Finish");
  await tap("Save count");

  await screen.findByRole("tab", { name: /To do/ });
  expect(screen.queryByText("Count Truck 4")).toBeNull();
});

test("archiving a place offers a count first", async () => {
  await openAppAs((await aTruck()).admin, { at: "projects/truck" });

  await tap("Archive");
  await tap("Count the tools first");

  expect(await screen.findByText("0 of 2")).toBeOnTheScreen();
});

test("removing a member offers a count first", async () => {
  const company = await aTruck();
  await company.addTool({ holderType: "member", holderId: company.field.id });
  await openAppAs(company.admin, { at: `crew/${company.field.id}` });

  await tap("Remove");
  await tap("Count the tools first");

  expect(await screen.findByText("0 of 1")).toBeOnTheScreen();
});
