import { indexedDBLocalPersistence } from "firebase/auth";

import type { Device } from "@/device/device";

import { askBeforeClosing } from "./ask-before-closing";
import { DateInput } from "./date-input";
import { downloadFile } from "./download-file";
import { browserFiles, swapLockHolder } from "./files";
import { fillTransparency } from "./fill-transparency";
import { claimStrayTyping } from "./keyboard";
import { readBase64 } from "./read-base64";
import { lockAcrossTabs } from "./tab-lock";
import { browserUploader } from "./uploader";

export const browserDevice: Device = {
  hasOneWindow: false,
  files: browserFiles,
  lockFolder: lockAcrossTabs({
    locks: navigator.locks,
    swapHolder: swapLockHolder,
    newId: () => crypto.randomUUID(),
  }),
  removeCached: async (uri) => URL.revokeObjectURL(uri),
  fillTransparency,
  uploader: browserUploader,
  thumbnailCapBytes: 20_000_000,
  sessionPersistence: indexedDBLocalPersistence,
  background: null,
  datePicker: { type: "input", Input: DateInput },
  readBase64,
  shareFile: downloadFile,
  removeSharedFiles: null,
  shareText: null,
  pickContact: null,
  openSettings: null,
  reload: () => location.reload(),
  storeUrl: null,
  askBeforeClosing,
  claimStrayTyping,
  locatesBarcodes: false,
  readPlate: null,
};
