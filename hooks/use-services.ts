import { createContext, use } from "react";

import type { Device } from "@/device/device";
import type { AppSettings } from "@/services/app-settings";
import type { BillingService } from "@/services/billing-service";
import type { FirebaseClient } from "@/services/firebase";
import type { MediaStore } from "@/services/media-store";

/** Everything that varies between entries. Nothing below <App> asks where it runs. */
export interface Services {
  firebase: FirebaseClient;
  media: MediaStore;
  billing: BillingService;
  device: Device;
  settings: AppSettings;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs <App> above it.");
  return services;
}
