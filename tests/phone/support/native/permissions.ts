import { Platform } from "react-native";

import { phoneState } from "./phone-state";

/** A permission starts out not yet asked for, and the user will allow it. */
function permission() {
  const state = phoneState(() => ({ status: "undetermined", canAskAgain: true, allows: true }));

  async function get() {
    const { status, canAskAgain } = state;
    return { status, canAskAgain, granted: status === "granted", expires: "never" };
  }

  function answerPrompt() {
    // iOS asks once. Android asks a second time.
    state.canAskAgain = state.allows || (Platform.OS === "android" && state.status !== "denied");
    state.status = state.allows ? "granted" : "denied";
  }

  return {
    get,
    async request() {
      if (state.status !== "granted" && state.canAskAgain) answerPrompt();
      return get();
    },
    grant: () => void Object.assign(state, { status: "granted", canAskAgain: true }),
    refuseWhenAsked: () => void Object.assign(state, { allows: false }),
    denyForGood: () => void Object.assign(state, { status: "denied", canAskAgain: false }),
  };
}

export const permissions = {
  camera: permission(),
  photoLibrary: permission(),
  location: permission(),
  contacts: permission(),
  notifications: permission(),
};
