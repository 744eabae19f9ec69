// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import pLimit from "p-limit";
import Constants from "expo-constants";
import { File } from "expo-file-system";
import { Keyboard, Linking, Platform, Share } from "react-native";

import type { Device } from "@/device/device";

import { phoneBackground } from "./background";
import { pickContact } from "./contacts";
import { datePicker } from "./date-picker";
import { phoneFiles } from "./files";
import { fillTransparency } from "./fill-transparency";
import { readPlate } from "./plate-reader";
import { removeCached } from "./remove-cached";
import { securePersistence } from "./session-persistence";
import { removeSharedFiles, shareFile } from "./share-file";
import { phoneUploader } from "./uploader";

const { ios, android } = Constants.expoConfig ?? {};

export const phoneDevice: Device = {
  hasOneWindow: true,
  files: phoneFiles,
  lockFolder: () => pLimit(1),
  removeCached,
  fillTransparency,
  uploader: phoneUploader,
  thumbnailCapBytes: 150_000_000,
  sessionPersistence: securePersistence,
  background: phoneBackground,
  datePicker,
  readBase64: (uri) => new File(uri).base64(),
  shareFile,
  removeSharedFiles,
  shareText: (message) => Share.share({ message }),
  pickContact,
  openSettings: () => Linking.openSettings(),
  reload: null,
  storeUrl: (Platform.OS === "ios" ? ios?.appStoreUrl : android?.playStoreUrl) ?? null,
  askBeforeClosing: null,
  claimStrayTyping(focusField) {
    const listener = Keyboard.addListener("keyboardDidHide", focusField);
    return () => listener.remove();
  },
  locatesBarcodes: true,
  readPlate,
};
