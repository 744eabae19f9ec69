/**
 * Puts the stand-ins of native/ where Expo's libraries look for their native side, so that the
 * libraries' own JavaScript runs. Each is loaded when its library asks for it.
 */
const NATIVE_MODULES: Record<string, string> = {
  ExpoBackgroundTask: "./native/background-task",
  ExpoCamera: "./native/scanner",
  ExpoClipboard: "./native/clipboard",
  ExpoContactsNext: "./native/contacts",
  ExpoCrypto: "./native/crypto",
  ExpoDocumentPicker: "./native/document-picker",
  ExpoHaptics: "./native/haptics",
  ExpoImageManipulator: "./native/image-manipulator",
  ExpoLinking: "./native/links",
  ExpoLocalization: "./native/localization",
  ExpoLocation: "./native/location",
  ExpoNetwork: "./native/network",
  ExpoNotificationChannelGroupManager: "./native/notifications",
  ExpoNotificationChannelManager: "./native/notifications",
  ExpoNotificationPermissionsModule: "./native/notifications",
  ExpoNotificationPresenter: "./native/notifications",
  ExpoNotificationScheduler: "./native/notifications",
  ExpoNotificationsEmitter: "./native/notifications",
  ExpoPushTokenManager: "./native/notifications",
  ExpoSecureStore: "./native/secure-store",
  ExpoSharing: "./native/share-sheet",
  ExpoTaskManager: "./native/background-task",
  ExpoTextExtractor: "./native/plate-reader",
  ExponentConstants: "./native/constants",
  ExponentImagePicker: "./native/camera",
  FileSystem: "./native/file-system",
  NotificationsServerRegistrationModule: "./native/notifications",
};

const core = jest.requireMock("expo-modules-core");
const { requireNativeModule, requireOptionalNativeModule, requireNativeViewManager } = core;

function standIn(name: string) {
  const file = NATIVE_MODULES[name];
  return file ? jest.requireActual(file) : {};
}

Object.assign(core, {
  requireNativeModule(name: string) {
    // jest-expo supplies this module, and libraries would then take the app for Expo Go.
    if (name === "ExpoGo") throw new Error("Cannot find native module 'ExpoGo'");
    return standIn(name).nativeModule ?? requireNativeModule(name);
  },
  requireOptionalNativeModule: (name: string) =>
    standIn(name).nativeModule ?? requireOptionalNativeModule(name),
  requireNativeViewManager: (name: string, view?: string) =>
    standIn(name).NativeView ?? requireNativeViewManager(name, view),
});
