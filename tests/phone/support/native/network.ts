import { Link } from "@/tests/support/link";

import { phoneEvents, phoneState } from "./phone-state";

const ONLINE = { type: "CELLULAR", isConnected: true, isInternetReachable: true };
const OFFLINE = { type: "NONE", isConnected: false, isInternetReachable: false };

const state = phoneState(() => ({ link: new Link(), reported: ONLINE }));
const changes = phoneEvents<typeof ONLINE>();

function report(reported: typeof ONLINE) {
  state.reported = reported;
  changes.emit(reported);
}

export const network = {
  /** Faults set on the link itself are ones that the phone doesn't know about. */
  get link() {
    return state.link;
  },
  goOffline() {
    state.link.cut();
    report(OFFLINE);
  },
  /** The radio knows that the signal has gone, but open connections just fall silent. */
  fadeOut() {
    state.link.hang();
    report(OFFLINE);
  },
  joinWifi: () => report({ ...ONLINE, type: "WIFI" }),
  /** As Android does when the signal's strength changes. */
  reportAgain: () => report(state.reported),
  goOnline() {
    state.link.restore();
    report(ONLINE);
  },
};

export const nativeModule = {
  getNetworkStateAsync: async () => state.reported,
  addListener: changes.addListener,
};
