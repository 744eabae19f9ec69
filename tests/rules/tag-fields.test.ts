import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { doc, setDoc } from "firebase/firestore";

import { aPhotoKey, aTagging, aTransfer } from "@/tests/support/builders";

import { asSent, setUpWorld } from "./world";

const { as } = setUpWorld();

/** Ana sends a good record but for the given fields. */
function send(built, fields) {
  const { path, data } = asSent(built);
  return setDoc(doc(as("Ana"), path), { ...data, ...fields });
}

describe("a tagging", () => {
  test.each([
    ["the longest code", { tagCode: "x".repeat(1000) }],
    ["her own photo", { tagCode: null, photoKey: aPhotoKey() }],
  ])("is accepted with %s", (_what, fields) => assertSucceeds(send(aTagging(), fields)));

  test.each([
    ["neither a code nor a photo", { tagCode: null }],
    ["both", { photoKey: aPhotoKey() }],
    ["someone else's photo", { tagCode: null, photoKey: aPhotoKey("photo", "ben") }],
    ["an empty code", { tagCode: "" }],
    ["a blank code", { tagCode: " " }],
    ["too long a code", { tagCode: "x".repeat(1001) }],
    ["a list for a code", { tagCode: ["QR-1"] }],
  ])("is denied with %s", (_what, fields) => assertFails(send(aTagging(), fields)));
});

describe("a transfer's mark for a group photo", () => {
  test("is accepted as true", () => assertSucceeds(send(aTransfer(), { groupPhotoOnly: true })));

  test.each([false, "yes"])("is denied as %j", (groupPhotoOnly) =>
    assertFails(send(aTransfer(), { groupPhotoOnly })),
  );
});
