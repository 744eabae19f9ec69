import "react-native-gesture-handler/jestSetup";

import { plainNode } from "./plain-node";
import "./server-transactions";

/** Tests arrange data with these. They must not be resolved or compiled as a phone's code is. */
const SERVER_LIBRARIES = [
  "@aws-sdk/client-s3",
  "@aws-sdk/s3-request-presigner",
  "chardet",
  "firebase-admin/app",
  "firebase-admin/auth",
  "firebase-admin/firestore",
  "firebase-functions/core",
  "firebase-functions/firestore",
  "firebase-functions/https",
  "firebase-functions/logger",
  "firebase-functions/scheduler",
  "iconv-lite",
  "nodemailer",
  "sharp",
];

for (const name of SERVER_LIBRARIES) jest.doMock(name, () => plainNode.require(name));

globalThis.fetch = plainNode.fetch;

const NodeRequest: typeof XMLHttpRequest = plainNode.require("xhr2");
// The emulator closes each connection without saying so. Reusing one fails, and Firestore then
// waits up to 15 s before it asks again.
plainNode.require("xhr2").nodejsSet({ httpAgent: new (plainNode.require("node:http").Agent)() });
globalThis.XMLHttpRequest = class extends NodeRequest {
  // Firestore sends "" with each GET, which xhr2 would warn about.
  override send(body?: string) {
    super.send(body || null);
  }
};

jest.mock("react-native/Libraries/Modal/Modal", () => jest.requireActual("./native/modal"));

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own set-up file does this too, but then replaces the list with an export that it lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
