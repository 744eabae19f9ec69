import { registerRootComponent } from "expo";

import { App } from "@/app/app";
import type { Device } from "@/device/device";
import type { Services } from "@/hooks/use-services";

import { createDevServices } from "./services";
import { stackAt } from "./stack/addresses";
import { TestLogins } from "./test-logins";

/** Runs the app against the stack that it was loaded from. */
export function registerDevApp(device: Device, loadedFrom: string): Services {
  const { hostname, port } = new URL(loadedFrom);
  const stack = stackAt(hostname, Number(port));
  const services = createDevServices(device, stack);

  registerRootComponent(() => (
    <App services={services} signInExtras={<TestLogins stack={stack} />} />
  ));
  return services;
}
