import { phoneState } from "./phone-state";

/** What the user has felt: "success", "light", "selection" and so on. */
export const haptics = phoneState(() => ({ felt: [] as string[] }));

async function play(kind: string) {
  haptics.felt.push(kind);
}

export const nativeModule = {
  notificationAsync: play,
  impactAsync: play,
  performHapticsAsync: play,
  selectionAsync: () => play("selection"),
};
