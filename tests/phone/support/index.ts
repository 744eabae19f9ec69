export { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

export { fillIn, pressAndroidBack, tap } from "./actions";
export { setAppState } from "./native/app-state";
export { backgroundTask } from "./native/background-task";
export { camera } from "./native/camera";
export { clipboard } from "./native/clipboard";
export { contacts } from "./native/contacts";
export { datePicker } from "./native/date-picker";
export { disk } from "./native/disk";
export { documentPicker } from "./native/document-picker";
export { haptics } from "./native/haptics";
export { links } from "./native/links";
export { setPhoneLocale } from "./native/localization";
export { gps } from "./native/location";
export { network } from "./native/network";
export { notifications } from "./native/notifications";
export { permissions } from "./native/permissions";
export { plateReader } from "./native/plate-reader";
export { scanner } from "./native/scanner";
export { shareSheet } from "./native/share-sheet";
export {
  beginOpeningAs,
  closeApp,
  launchWithNoWindow,
  openApp,
  openApp as restartApp,
  openAppAs,
  untilListening,
} from "./open-app";
