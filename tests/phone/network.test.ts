import { onNetworkChange } from "@/device/network";

import { network } from "./support";

test.each([
  ["losing the signal", 1, network.goOffline],
  ["going from cellular to Wi-Fi", 1, network.joinWifi],
  ["a change in signal strength", 0, network.reportAgain],
])("%s counts as %i changes of network", (_event, count, happen) => {
  const onChange = jest.fn();
  const subscription = onNetworkChange(onChange);
  network.reportAgain();
  onChange.mockClear();

  happen();
  subscription.remove();

  expect(onChange).toHaveBeenCalledTimes(count);
});
