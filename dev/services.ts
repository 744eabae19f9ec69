import type { Device } from "@/device/device";
import type { Services } from "@/hooks/use-services";
import { createSignedUrlMediaStore } from "@/services/signed-url-media-store";

import { createFakeStore } from "./billing/fake-store";
import { createEmulatorClient } from "./emulator-client";
import type { StackAddresses } from "./stack/addresses";

export function createDevServices(device: Device, stack: StackAddresses): Services {
  const firebase = createEmulatorClient(stack, device.sessionPersistence);
  return {
    firebase,
    media: createSignedUrlMediaStore(firebase, device.uploader),
    billing: createFakeStore(),
    device,
    settings: {
      webUrl: stack.url("app"),
      privacyUrl: "https://toolhand.test/privacy",
      termsUrl: "https://toolhand.test/terms",
    },
  };
}
