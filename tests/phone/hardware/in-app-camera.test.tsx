import { render } from "@testing-library/react-native";

import { PhotoCamera } from "@/components/camera/photo-camera";
import { camera, disk, restartApp, scanner, screen, tap, waitFor } from "@/tests/phone/support";
import { aJobSite, takePhoto } from "@/tests/phone/support/hand-over";

const OFFER = /Use Toolhand's camera/;

async function openInAppCamera() {
  const site = await aJobSite();
  await site.openTransferForm();
  camera.stopOpening();
  await tap("Take photo");
  await tap(OFFER);
  return site;
}

const cameraIsClosed = () =>
  waitFor(() => expect(screen.queryAllByTestId("camera-preview").length).toBe(0));

describe("a form offers the in-app camera", () => {
  test("when the system's camera fails", async () => {
    await (await aJobSite()).openTransferForm();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    camera.willFail();

    await tap("Take photo");

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  });

  test("when the app was killed behind the camera and the photo was lost", async () => {
    await (await aJobSite()).openTransferForm();
    camera.willLoseItsPhoto();
    await tap("Take photo");
    await waitFor(() => expect(camera.opened).toEqual(["camera"]));

    await restartApp();

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
  });

  test("only until the system's camera gives a photo", async () => {
    await (await aJobSite()).openTransferForm();
    camera.willCancel();
    await tap("Take photo");
    await screen.findByText(OFFER);

    await takePhoto();

    expect(screen.queryAllByText(OFFER).length).toBe(0);
  });
});

test("a tool can be handed over when Android's camera has stopped opening", async () => {
  const { judgedTransfers } = await openInAppCamera();

  await tap("Shutter");
  await cameraIsClosed();
  await tap("Harbor Clinic", "radio");
  await tap("Save transfer");

  expect(await judgedTransfers()).toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

test("a retake with the in-app camera replaces the photo", async () => {
  await (await aJobSite()).openTransferForm();
  await takePhoto();
  camera.stopOpening();
  await tap("View photo 1");
  await tap("Retake");

  await tap(OFFER);
  await tap("Shutter");

  await cameraIsClosed();
  expect(screen.getByText("Condition photos · 1 of 3")).toBeOnTheScreen();
});

test("the shutter is off until the camera is ready", async () => {
  scanner.willStartSlowly();
  await openInAppCamera();
  await screen.findByTestId("camera-preview");
  expect(screen.getByRole("button", { name: "Shutter" })).toBeDisabled();

  await scanner.finishStarting();

  expect(screen.getByRole("button", { name: "Shutter" })).toBeEnabled();
});

test("the torch lights the in-app camera", async () => {
  await openInAppCamera();

  await tap("Torch", "switch");

  expect(screen.getByTestId("camera-preview")).toHaveProp("enableTorch", true);
});

test("a photo that can't be taken leaves the camera open and says so", async () => {
  await openInAppCamera();
  disk.fillUp();

  await tap("Shutter");

  expect(await screen.findByText("The camera gave no photo. Try again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Shutter" })).toBeEnabled();
});

test("a camera that would not start can be tried again", async () => {
  await openInAppCamera();
  await scanner.failToStart();

  await tap("Try again");
  await tap("Shutter");

  expect(await screen.findByText("Condition photos · 1 of 3")).toBeOnTheScreen();
});

test("the camera shows the title, subtitle and warnings that it is opened with", async () => {
  render(
    <PhotoCamera
      visible
      title="Circular saw"
      subtitle="From Main yard"
      warnings={[{ label: "Out for repair", tone: "amber" }]}
      prompt="Photograph its condition"
      onPhoto={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(await screen.findByRole("heading", { name: "Circular saw" })).toBeOnTheScreen();
  expect(screen.getByText("From Main yard")).toBeOnTheScreen();
  expect(screen.getByText("Out for repair")).toBeOnTheScreen();
});
