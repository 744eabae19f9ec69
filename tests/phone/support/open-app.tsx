import { render, screen, waitFor } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";

import { App } from "@/app/app";
import { sendInBackground } from "@/app/shared-session";
import { createDevServices } from "@/dev/services";
import type { Device } from "@/device/device";
import { defineSendingTask } from "@/device/phone/background";
import { phoneDevice } from "@/device/phone/phone-device";
import type { Services } from "@/hooks/use-services";
import { signInWithToken } from "@/services/auth.service";
import { testBackend } from "@/tests/support/backend";

import { collectionsNotYetHeard } from "./listeners";
import { links } from "./native/links";
import { network } from "./native/network";

interface Launch {
  /** Starts the app from a link to this address, such as "tools/tool-1". */
  at?: string;
  device?: Partial<Device>;
  services?: Partial<Services>;
}

let stopRunningApp: (() => Promise<void>) | null = null;

/** Starts the app on what the phone has stored. If it is running, it is closed first. */
export async function openApp(launch: Launch = {}) {
  await closeApp();
  await start(servicesFor(launch), launch);
}

/** Starts the app signed in as a member or user, and waits until it hears of every change. */
export async function openAppAs(user: { id: string }, launch: Launch = {}) {
  await beginOpeningAs(user, launch);
  await untilListening();
}

/** The same, but it waits only for the first screen, while the company may still be loading. */
export async function beginOpeningAs(user: { id: string }, launch: Launch = {}) {
  await closeApp();
  const services = servicesFor(launch);
  await signInWithToken(services.firebase, await testBackend().auth.createCustomToken(user.id));
  await start(services, launch);
  await untilFirstScreen();
}

/** After a restart with signal, call this before changing anything that the app must hear of. */
export async function untilListening() {
  await untilFirstScreen();
  await waitFor(() => expect(collectionsNotYetHeard()).toEqual([]));
}

function untilFirstScreen() {
  return waitFor(() => expect(screen.queryAllByText("Opening Toolhand").length).toBe(0));
}

/** Loads the app as the system does for a background task. */
export async function launchWithNoWindow() {
  await closeApp();
  const services = servicesFor({});
  defineSendingTask(() => sendInBackground(services));
  stopRunningApp = () => deleteApp(services.firebase.auth.app);
  return { openWindow: () => start(services, {}) };
}

export async function closeApp() {
  const stop = stopRunningApp;
  stopRunningApp = null;
  await stop?.();
}

function servicesFor({ device, services }: Launch): Services {
  return {
    ...createDevServices({ ...phoneDevice, ...device }, network.link.addresses),
    ...services,
  };
}

async function start(services: Services, { at }: Launch) {
  if (at) links.initial = `toolhand://${at.replace(/^\//, "")}`;
  defineSendingTask(() => sendInBackground(services));
  const { unmount } = render(<App services={services} />);
  stopRunningApp = async () => {
    unmount();
    links.initial = null;
    await deleteApp(services.firebase.auth.app);
  };
  await screen.findAllByText(/./);
}
