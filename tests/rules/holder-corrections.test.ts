import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { doc, setDoc } from "firebase/firestore";

import { aPhotoKey, aTransfer } from "@/tests/support/builders";

import { asSent, everyoneBut, idOf, setUpWorld } from "./world";

const { as } = setUpWorld();

function send(person, fields) {
  const { path, data } = asSent(aTransfer({ byMemberId: idOf(person) }));
  return setDoc(doc(as(person), path), { ...data, ...fields });
}

describe("a correction of a holder", () => {
  const correction = { isCorrection: true, comment: "It is on the truck.", photoKeys: [] };

  test("is accepted from an admin", () => assertSucceeds(send("an admin", correction)));

  test.each(everyoneBut("an admin"))("is denied to %s", (person) =>
    assertFails(send(person, correction)),
  );

  test("is denied to field crew with a photo too", () =>
    assertFails(send("Ana", { ...correction, photoKeys: [aPhotoKey()] })));

  test.each([
    ["no reason", { comment: null }],
    ["an empty reason", { comment: "" }],
    ["a photo", { photoKeys: [aPhotoKey("desk", "olga")] }],
    ["a request for a receipt", { asksReceipt: true }],
    ["no mark that it is one", { isCorrection: false }],
    ["text for its mark", { isCorrection: "yes" }],
  ])("is denied to an admin with %s", (_what, fields) =>
    assertFails(send("an admin", { ...correction, ...fields })),
  );
});

describe("the place where someone is working", () => {
  const handOver = { toType: "member", toId: "ben", atId: "clinic", fromAtId: "mill" };

  test.each(["member", "person"])("is accepted in a hand-over to a %s", (toType) =>
    assertSucceeds(send("Ana", { ...handOver, toType })),
  );

  test.each([
    ["in a hand-over to a place", { toType: "project" }],
    ["with a path for its id", { atId: "a/b" }],
    ["with a path for the id of the place before", { fromAtId: "a/b" }],
  ])("is denied %s", (_what, fields) => assertFails(send("Ana", { ...handOver, ...fields })));
});
