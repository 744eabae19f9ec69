import { addNetworkStateListener, type NetworkState } from "expo-network";

function isSameNetwork(a: NetworkState, b: NetworkState): boolean {
  return a.type === b.type && a.isInternetReachable === b.isInternetReachable;
}

/**
 * Reports losing a network, finding one, and going from one to another. Android also reports each
 * change in signal strength, which is left out. The first report counts, as it may be a change.
 */
export function onNetworkChange(onChange: () => void): { remove: () => void } {
  let last: NetworkState | undefined;
  return addNetworkStateListener((now) => {
    if (!last || !isSameNetwork(last, now)) onChange();
    last = now;
  });
}
