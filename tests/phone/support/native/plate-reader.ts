import { phoneState } from "./phone-state";

const state = phoneState(() => ({ lines: [] as string[] }));

export const plateReader = {
  willRead(lines: string[]) {
    state.lines = lines;
  },
};

export const nativeModule = {
  isSupported: true,
  extractTextFromImage: async () => state.lines,
};
