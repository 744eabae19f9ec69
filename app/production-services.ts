import type { Device } from "@/device/device";
import type { Services } from "@/hooks/use-services";
import { readAppSettings, readFirebaseOptions } from "@/services/app-settings";
import { noStoreBilling } from "@/services/billing-service";
import { createFirebaseClient } from "@/services/firebase";
import { createSignedUrlMediaStore } from "@/services/signed-url-media-store";

export function createProductionServices(device: Device): Services {
  const firebase = createFirebaseClient(readFirebaseOptions(), device.sessionPersistence);
  return {
    firebase,
    media: createSignedUrlMediaStore(firebase, device.uploader),
    billing: noStoreBilling,
    device,
    settings: readAppSettings(),
  };
}
