import { configure } from "@testing-library/react-native";
import { setLogLevel } from "firebase/firestore";
import { Dimensions, View, type MeasureInWindowOnSuccessCallback } from "react-native";
import { setUpTests } from "react-native-reanimated";

import "./native/app-state";
import "./native/date-picker";
import "./native/links";
import { network } from "./native/network";
import { resetPhone } from "./native/phone-state";
import { closeApp } from "./open-app";

const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

setUpTests();
// React records a stack for each element that it makes, and Jest would make each 100 calls deep.
Error.stackTraceLimit = 10;
// Firestore logs every connection that a test cuts.
setLogLevel("silent");
configure({ asyncUtilTimeout: 30_000 });

// Jest's own would print an element with all of React's state, on every try of a `waitFor`. That
// takes seconds, during which the app stands still.
expect.extend({
  toBeNull(received: unknown) {
    const message = () =>
      `Expected ${this.isNot ? "a value" : "null"}, but got ${this.utils.stringify(received, 2)}`;
    return { pass: received === null, message };
  },
});

// A dropdown opens only once it knows where its field is.
View.prototype.measureInWindow = (reply: MeasureInWindowOnSuccessCallback) => reply(0, 0, 358, 48);

beforeEach(async () => {
  // The server's replies change the screen at moments that no test can wrap in `act`.
  Reflect.set(globalThis, "IS_REACT_ACT_ENVIRONMENT", false);
  Dimensions.set({ window: PHONE_SCREEN, screen: PHONE_SCREEN });
  resetPhone();
  await network.link.listen();
});

afterEach(async () => {
  await closeApp();
  network.link.close();
});
