import sharp from "sharp";

import { disk } from "./disk";
import { phoneState } from "./phone-state";

const state = phoneState(() => ({ lines: [] as string[] }));

export const plateReader = {
  willRead(lines: string[]) {
    state.lines = lines;
  },
};

export const nativeModule = {
  isSupported: true,
  /** Like iOS, it ignores EXIF rotation, and so reads nothing in a photo that lies on its side. */
  async extractTextFromImage(path: string) {
    const { orientation = 1 } = await sharp(disk.read(`file://${path}`)).metadata();
    return orientation === 1 ? state.lines : [];
  },
};
