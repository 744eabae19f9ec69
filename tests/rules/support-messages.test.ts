import { randomUUID } from "node:crypto";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, serverTimestamp, setDoc } from "firebase/firestore";

import { MAX_TEXT_LENGTH } from "@/domain/limits";

import { EVERYONE, everyoneBut, idOf, setUpWorld } from "./world";

const { as, seed } = setUpWorld();

function post(person, { thread = "ana", under = randomUUID(), ...fields } = {}) {
  return setDoc(doc(as(person), `supportThreads/${thread}/messages/${under}`), {
    id: under,
    authorId: idOf(person),
    text: "How do I import a list?",
    createdAt: serverTimestamp(),
    ...fields,
  });
}

test.each(["Ana", "support staff"])("%s can write in Ana's thread", (person) =>
  assertSucceeds(post(person)),
);

test.each(everyoneBut("Ana", "support staff"))("%s cannot write in Ana's thread", (person) =>
  assertFails(post(person)),
);

test("someone with no company can write to support", () =>
  assertSucceeds(post("a removed member", { thread: "rex" })));

test("a deleted account cannot start its thread again", () =>
  assertFails(post("a deleted account", { thread: "gone" })));

test("Ana cannot write in the name of support", () =>
  assertFails(post("Ana", { authorId: "sam" })));

test("support staff cannot write in Ana's name", () =>
  assertFails(post("support staff", { authorId: "ana" })));

test.each([
  ["no text", { text: "" }],
  ["too long a text", { text: "a".repeat(MAX_TEXT_LENGTH + 1) }],
  ["a time from the phone", { createdAt: new Date() }],
  ["an id that is not its document's", { id: "other" }],
  ["a space in its id", { under: "two words" }],
  ["an extra field", { isFromSupport: true }],
])("a message is denied with %s", (_what, fields) => assertFails(post("Ana", fields)));

describe("a message of Ana's", () => {
  const path = "supportThreads/ana/messages/first";
  beforeAll(() => seed({ [path]: { id: "first", authorId: "ana", text: "Hello" } }));

  test.each(EVERYONE)("cannot be replaced by %s", (person) =>
    assertFails(post(person, { under: "first" })),
  );

  test.each(EVERYONE)("cannot be deleted by %s", (person) =>
    assertFails(deleteDoc(doc(as(person), path))),
  );
});
