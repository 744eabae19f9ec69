/**
 * Puts the stand-ins of native/ where Expo's libraries look for their native side, so that the
 * libraries' own JavaScript runs. Each is loaded when its library asks for it.
 */
const NATIVE_MODULES: Record<string, string> = {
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
  ExpoSecureStore: "./native/secure-store",
  ExpoSharing: "./native/share-sheet",
  ExpoTextExtractor: "./native/plate-reader",
  ExponentConstants: "./native/constants",
  ExponentImagePicker: "./native/camera",
  FileSystem: "./native/file-system",
};

const core = jest.requireMock("expo-modules-core");
const { requireNativeModule, requireOptionalNativeModule, requireNativeViewManager } = core;

function standIn(name: string) {
  const file = NATIVE_MODULES[name];
  return file ? jest.requireActual(file) : {};
}

Object.assign(core, {
  requireNativeModule: (name: string) => standIn(name).nativeModule ?? requireNativeModule(name),
  requireOptionalNativeModule: (name: string) =>
    standIn(name).nativeModule ?? requireOptionalNativeModule(name),
  requireNativeViewManager: (name: string, view?: string) =>
    standIn(name).NativeView ?? requireNativeViewManager(name, view),
});
