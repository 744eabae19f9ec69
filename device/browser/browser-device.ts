import { indexedDBLocalPersistence } from "firebase/auth";

import type { Device } from "@/device/device";

import { DateField } from "./date-field";
import { downloadCsv } from "./download-csv";
import { browserFiles } from "./files";
import { browserUploader } from "./uploader";

export const browserDevice: Device = {
  files: browserFiles,
  removeCached: async (uri) => URL.revokeObjectURL(uri),
  uploader: browserUploader,
  thumbnailCapBytes: 20_000_000,
  sessionPersistence: indexedDBLocalPersistence,
  DateField,
  shareCsv: downloadCsv,
  shareText: null,
  pickContact: null,
  openSettings: null,
  readPlate: null,
};
