import { phoneUploader } from "@/device/phone/uploader";
import { formatTime } from "@/domain/language/dates";

import {
  act,
  disk,
  fillIn,
  fireEvent,
  gps,
  network,
  openAppAs,
  permissions,
  restartApp,
  screen,
  tap,
  waitFor,
} from "./support";
import {
  aJobSite,
  formIsClosed,
  handOverTo,
  outboxFiles,
  queueIsEmpty,
  takePhoto,
} from "./support/hand-over";

const PIER = { latitude: 47.6, longitude: -122.34 };

test("acceptance 6: a tool transferred to a project is assigned to it, with photo and time in its history", async () => {
  const { company, clinic, drill, openTransferForm, judgedTransfers } = await aJobSite();
  await openTransferForm();

  await handOverTo("Harbor Clinic");

  const [transfer] = await judgedTransfers();
  expect(await company.readTool(drill.id)).toMatchObject({
    holderId: clinic.id,
    status: "assigned",
  });
  expect(await screen.findByRole("button", { name: /^Held by Harbor Clinic/ })).toBeOnTheScreen();
  expect(screen.getByText("You → Harbor Clinic")).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`^Today, ${formatTime(transfer.orderedAt)}`)),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Condition photo 1" })).toBeOnTheScreen();
});

test("acceptance 7: a transfer without a photo shows an error and saves nothing", async () => {
  const { openTransferForm, storedTransfers } = await aJobSite();
  await openTransferForm();
  await tap("Harbor Clinic", "radio");

  await tap("Save transfer");

  expect(await screen.findByText(/Take at least one photo/)).toBeOnTheScreen();
  expect(outboxFiles("queue")).toEqual([]);
  expect(await storedTransfers()).toEqual([]);
});

test("acceptance 8: with field transfers off, the holder is unchanged until an admin confirms", async () => {
  const site = await aJobSite({ fieldTransfersEnabled: false });
  const { company, clinic, drill } = site;
  await site.openTransferForm();
  await tap("Harbor Clinic", "radio");
  await takePhoto();

  await tap("Request transfer");

  expect(await site.judgedTransfers()).toMatchObject([{ state: "pending" }]);
  expect(await screen.findAllByText("Awaiting approval")).not.toHaveLength(0);
  expect(screen.getByRole("button", { name: /^Held by you/ })).toBeOnTheScreen();
  expect((await company.readTool(drill.id)).holderId).toBe(company.field.id);

  await openAppAs(company.admin);
  await tap(/^To do/, "tab");
  await tap(/^1 transfer request/);
  await tap("Confirm");

  expect(await screen.findByText("Nothing to approve")).toBeOnTheScreen();
  expect((await company.readTool(drill.id)).holderId).toBe(clinic.id);
});

test("acceptance 10: an offline transfer shows as pending, then syncs and reaches the feed", async () => {
  const { company, openTransferForm, storedTransfers } = await aJobSite();
  await openTransferForm();
  await network.goOffline();

  await handOverTo("Harbor Clinic");

  expect(await screen.findAllByText("Pending sync")).not.toHaveLength(0);
  expect(await storedTransfers()).toEqual([]);

  await network.goOnline();

  await waitFor(() => expect(screen.queryAllByText("Pending sync").length).toBe(0));
  await openAppAs(company.admin);
  await tap("Activity", "tab");
  expect(
    await screen.findByRole("link", { name: /Ana Reyes moved it to Harbor Clinic/ }),
  ).toHaveTextContent(/Hammer drill/);
});

test("a destination found by search is, after a restart, part of a five-tap transfer", async () => {
  const { company, openTransferForm } = await aJobSite();
  for (const name of ["Airport", "Bakery", "Chapel"]) await company.addProject({ name });
  const wharf = await company.addProject({ name: "Wharf" });
  const ladder = await company.addTool({ name: "Ladder" });
  await openTransferForm();
  await tap("Someone or somewhere else");
  await handOverTo("Wharf");
  await restartApp();

  await tap("Ladder");
  await tap("Transfer");
  await tap("Wharf");
  await takePhoto();
  await tap("Save transfer");

  await waitFor(async () => expect((await company.readTool(ladder.id)).holderId).toBe(wharf.id));
});

test("Save tapped five times on a slow link makes one transfer and one activity row", async () => {
  const { company, openTransferForm, storedTransfers } = await aJobSite();
  await openTransferForm();
  await tap("Harbor Clinic", "radio");
  await takePhoto();
  network.link.throttle({ kbitPerSecond: 400, roundTripMs: 300 });

  const save = screen.getByRole("button", { name: "Save transfer" });
  await act(async () => {
    for (let taps = 0; taps < 5; taps += 1) fireEvent.press(save);
  });

  await formIsClosed();
  await queueIsEmpty();
  expect(await storedTransfers()).toHaveLength(1);
  expect(await company.list("activity")).toHaveLength(1);
  expect(screen.getByRole("button", { name: /^Held by Harbor Clinic/ })).toBeOnTheScreen();
});

test("several tools each get a transfer, and their group photo is uploaded once", async () => {
  const { company, clinic, drill, judgedTransfers } = await aJobSite();
  const [saw] = await company.addTools([
    { name: "Saw" },
    { name: "Ladder", holderType: "project", holderId: clinic.id },
  ]);
  const put = jest.fn(phoneUploader.put);
  await openAppAs(company.field, { device: { uploader: { ...phoneUploader, put } } });
  await screen.findByText("Saw");
  for (const control of ["Select", "Select all shown", "Transfer 3 tools"]) await tap(control);
  await tap("Harbor Clinic", "radio");
  expect(screen.getByText(/^Ladder is on record there already/)).toBeOnTheScreen();
  await takePhoto();
  await tap(/^3 tools/);
  await tap("Take close-up of Saw");
  await screen.findByRole("button", { name: "View close-up of Saw" });
  await tap("Done");

  await tap("Save 3 transfers");

  const transfers = await judgedTransfers(3);
  await queueIsEmpty();
  const photosOf = (tool) => transfers.find(({ toolId }) => toolId === tool.id).photoKeys;
  const [groupPhoto] = photosOf(drill);
  expect(photosOf(saw)).toEqual([expect.any(String), groupPhoto]);
  expect(put.mock.calls.filter((call) => String(call).includes(groupPhoto))).toHaveLength(1);
});

test("a full disk keeps the form, which saves once there is room", async () => {
  const { openTransferForm, judgedTransfers } = await aJobSite();
  await openTransferForm();
  await tap("Return", "radio");
  await takePhoto();
  await fillIn("Comment (optional)", "Chuck sticks");
  disk.fillUp();

  await tap("Save transfer");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  disk.freeUp();
  await tap("Save transfer");

  expect(await judgedTransfers()).toMatchObject([{ toType: "none", comment: "Chuck sticks" }]);
});

describe("the place of a transfer", () => {
  test("is stored once the user allows it", async () => {
    const { openTransferForm, judgedTransfers } = await aJobSite();
    gps.isAt(PIER);
    await openTransferForm();

    await handOverTo("Harbor Clinic");

    expect(await judgedTransfers()).toMatchObject([{ lat: 47.6, lng: -122.34 }]);
  });

  test("is null when location is denied", async () => {
    const { openTransferForm, judgedTransfers } = await aJobSite();
    gps.isAt(PIER);
    permissions.location.refuseWhenAsked();
    await openTransferForm();

    await handOverTo("Harbor Clinic");

    expect(await judgedTransfers()).toMatchObject([{ lat: null, lng: null }]);
  });

  test("is not waited for when no fix comes", async () => {
    const { openTransferForm, judgedTransfers } = await aJobSite();
    permissions.location.grant();
    await openTransferForm();

    await handOverTo("Harbor Clinic");

    expect(await judgedTransfers()).toMatchObject([{ lat: null, lng: null }]);
  });
});
