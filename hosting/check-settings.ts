import { readAppSettings, readFirebaseOptions } from "@/services/app-settings";

// Settings are compiled in, so a site built without one could only ever be a blank page.
try {
  readFirebaseOptions();
  readAppSettings();
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
