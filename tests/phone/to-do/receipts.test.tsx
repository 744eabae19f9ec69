import { awaitsReceipt, brokenReportOf, disputeOf } from "@/domain/tools/problems";
import {
  act,
  fillIn,
  fireEvent,
  network,
  openAppAs,
  screen,
  setPhoneLocale,
  tap,
  waitFor,
  within,
} from "@/tests/phone/support";
import { queueIsEmpty } from "@/tests/phone/support/hand-over";
import { aHandedLoad } from "./handed-load";

async function mark(toolName: string, answer: string) {
  const choices = within(await screen.findByLabelText(toolName));
  await act(async () => fireEvent.press(choices.getByRole("tab", { name: answer })));
}

test("the tab's badge counts a load as one", async () => {
  await openAppAs((await aHandedLoad()).ana);

  expect(await screen.findByRole("tab", { name: "To do, 1 waiting" })).toBeOnTheScreen();
});

test("Got them confirms a load with no signal, and reaches the office later", async () => {
  const { company, ana } = await aHandedLoad();
  await openAppAs(ana, { at: "to-do" });
  await screen.findByText("2 tools from Ben Okafor");
  await network.goOffline();

  await tap("Got them");

  await screen.findByText("All caught up");
  await network.goOnline();
  await queueIsEmpty();
  const tools = await company.list("tools");
  expect(tools.map((tool) => awaitsReceipt(tool, { receiptsEnabled: true }))).toEqual([
    false,
    false,
  ]);
});

test("Not quite marks one tool broken and another never received", async () => {
  const { company, ana, drill, saw } = await aHandedLoad();
  await openAppAs(ana, { at: "to-do" });

  await tap("Not quite");
  await mark("Hammer drill", "Broken");
  await mark("Saw", "Never got it");
  await tap("Save answer");

  await screen.findByText("You said you never got it");
  await queueIsEmpty();
  expect(brokenReportOf(await company.readTool(drill.id))).toMatchObject({ byMemberId: ana.id });
  expect(disputeOf(await company.readTool(saw.id))).toMatchObject({ byMemberId: ana.id });
});

test("a load is confirmed in Spanish", async () => {
  setPhoneLocale("es", "MX");
  await openAppAs((await aHandedLoad()).ana);

  await tap(/^Pendientes/, "tab");
  await screen.findByText("2 herramientas de Ben Okafor");
  await tap("Las recibí");

  expect(await screen.findByText("Todo al día")).toBeOnTheScreen();
});

test("switching receipts off takes an unconfirmed load off the office's To do", async () => {
  const { company } = await aHandedLoad();
  await openAppAs(company.admin, { at: "to-do" });
  await screen.findByText("2 tools to Ana Reyes");
  await tap("Settings");

  const control = await screen.findByLabelText("Receipts");
  await act(async () => fireEvent(control, "valueChange", false));

  await waitFor(async () => expect((await company.read()).receiptsEnabled).toBe(false));
  await tap("Back");
  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

describe("a dispute", () => {
  async function aDispute() {
    const load = await aHandedLoad();
    await load.denySaw();
    return load;
  }

  test("shows its giver the hand-over's photo and place", async () => {
    await openAppAs((await aDispute()).ben, { at: "to-do" });

    await tap("See photo");

    await screen.findByText("You → Ana Reyes");
    expect(screen.getByRole("button", { name: "View the hand-over photo" })).toBeOnTheScreen();
    expect(screen.getByRole("link", { name: "Map" })).toBeOnTheScreen();
  });

  test("is settled by its receiver from the tool's page", async () => {
    const { company, ana, saw } = await aDispute();
    await openAppAs(ana, { at: `tools/${saw.id}` });

    await tap("I have it");

    await waitFor(async () => expect(disputeOf(await company.readTool(saw.id))).toBeNull());
  });

  test("is settled by its giver taking the tool back", async () => {
    const { company, ben, saw } = await aDispute();
    await openAppAs(ben, { at: "to-do" });

    await tap("Take it back");
    await tap("Shutter");

    await screen.findByText("All caught up");
    await queueIsEmpty();
    expect((await company.readTool(saw.id)).holderId).toBe(ben.id);
  });

  test("is settled by the office's correction", async () => {
    const { company, saw } = await aDispute();
    await openAppAs(company.admin, { at: `tools/${saw.id}` });

    await tap("Correct");
    await tap("Me", "radio");
    await fillIn("Reason", "It was left in the office.");
    await tap("Save correction");

    await waitFor(async () => expect(disputeOf(await company.readTool(saw.id))).toBeNull());
  });
});
