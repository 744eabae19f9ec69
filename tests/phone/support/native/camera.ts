import sharp from "sharp";

import { aPhoto } from "@/tests/support/photo";

import { disk } from "./disk";
import { permissions } from "./permissions";
import { never, phoneState } from "./phone-state";

type PickerResult = { canceled: boolean; assets: object[] | null };

const CANCELLED: PickerResult = { canceled: true, assets: null };

const state = phoneState(() => ({
  planned: [] as (() => Promise<PickerResult>)[],
  pending: null as PickerResult | null,
  isStuck: false,
  opened: [] as ("camera" | "library")[],
}));

async function resultWith(photo: Buffer): Promise<PickerResult> {
  const { autoOrient: size, format } = await sharp(photo).metadata();
  const uri = disk.addToCache(`.${format}`, photo);
  return {
    canceled: false,
    assets: [{ uri, ...size, type: "image", mimeType: `image/${format}` }],
  };
}

async function open(source: "camera" | "library") {
  if (state.isStuck) return CANCELLED;
  state.opened.push(source);
  return state.planned.shift()?.() ?? resultWith(await aPhoto());
}

/** The system's camera and photo library. Unless told otherwise, the user takes a small photo. */
export const camera = {
  get opened() {
    return state.opened;
  },
  willTake(photo: Buffer) {
    state.planned.push(() => resultWith(photo));
  },
  willCancel() {
    state.planned.push(async () => CANCELLED);
  },
  willFail() {
    state.planned.push(() => Promise.reject(new Error("Failed to resolve activity")));
  },
  /** Once Android has destroyed the activity behind the picker, each launch is cancelled at once. */
  stopOpening() {
    state.isStuck = true;
  },
  /** Android kills the process behind the camera, and has no pending result after the restart. */
  willLoseItsPhoto() {
    state.planned.push(never);
  },
  /** The next photo waits for a restart, as when Android destroys the activity behind the camera. */
  async willOutliveTheApp() {
    const result = await resultWith(await aPhoto());
    state.planned.push(() => {
      state.pending = result;
      return never();
    });
  },
};

export const nativeModule = {
  getCameraPermissionsAsync: permissions.camera.get,
  requestCameraPermissionsAsync: permissions.camera.request,
  getMediaLibraryPermissionsAsync: permissions.photoLibrary.get,
  requestMediaLibraryPermissionsAsync: permissions.photoLibrary.request,
  async launchCameraAsync() {
    const { granted } = await permissions.camera.get();
    if (!granted) throw new Error("Missing camera permission");
    return open("camera");
  },
  launchImageLibraryAsync: () => open("library"),
  async getPendingResultAsync() {
    const { pending } = state;
    state.pending = null;
    return pending;
  },
};
