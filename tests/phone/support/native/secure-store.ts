import { phoneState } from "./phone-state";

const state = phoneState(() => ({ values: new Map<string, string>() }));

const read = (key: string) => state.values.get(key) ?? null;
const write = (value: string, key: string) => void state.values.set(key, value);

export const nativeModule = {
  getValueWithKeySync: read,
  setValueWithKeySync: write,
  getValueWithKeyAsync: async (key: string) => read(key),
  setValueWithKeyAsync: async (value: string, key: string) => write(value, key),
  deleteValueWithKeyAsync: async (key: string) => void state.values.delete(key),
};
