import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, runTransaction, setDoc, updateDoc } from "firebase/firestore";

import {
  aCheck,
  aNote,
  aPhotoKey,
  aReturnUpdate,
  aServiceEntry,
  aStockChange,
  aTagging,
  aTransfer,
} from "@/tests/support/builders";

import { asSent, EVERYONE, everyoneBut, idOf, MEMBERS, setUpWorld } from "./world";

const { as, seed } = setUpWorld();

const RECORD_BY = {
  transfer: (id) => aTransfer({ byMemberId: id, photoKeys: [aPhotoKey("photo", id)] }),
  "service entry": (id) => aServiceEntry({ byMemberId: id }),
  "stock change": (id) => aStockChange({ byMemberId: id }),
  check: (id) => aCheck({ byMemberId: id }),
  "return update": (id) => aReturnUpdate({ byMemberId: id }),
  tagging: (id) => aTagging({ byMemberId: id }),
  note: (id) => aNote({ byMemberId: id }),
};

const sentBy = (person, kind) => asSent(RECORD_BY[kind](idOf(person)));

async function storedBy(person, kind) {
  const record = sentBy(person, kind);
  await seed({ [record.path]: record.data });
  return record;
}

describe.each(Object.keys(RECORD_BY))("a %s", (kind) => {
  let anas;
  beforeAll(async () => {
    anas = await storedBy("Ana", kind);
  });

  test.each(MEMBERS)("can be created by %s, in a transaction that finds it absent", (person) => {
    const { path, data } = sentBy(person, kind);
    const document = doc(as(person), path);

    return assertSucceeds(
      runTransaction(as(person), async (transaction) => {
        await transaction.get(document);
        transaction.set(document, data);
      }),
    );
  });

  test.each(everyoneBut(...MEMBERS))("cannot be created by %s", (person) => {
    const { path, data } = sentBy(person, kind);

    return assertFails(setDoc(doc(as(person), path), data));
  });

  test.each(["Ana", "an admin"])("cannot be created by %s in another member's name", (person) => {
    const { path, data } = sentBy(person, kind);

    return assertFails(setDoc(doc(as(person), path), { ...data, byMemberId: "ben" }));
  });

  test.each(EVERYONE)("of Ana's cannot be replaced by %s", (person) => {
    const { data } = sentBy(person, kind);

    return assertFails(setDoc(doc(as(person), anas.path), { ...data, id: anas.data.id }));
  });

  test.each(["Ana", "an admin"])("of Ana's cannot be given a state by %s", (person) =>
    assertFails(updateDoc(doc(as(person), anas.path), { state: "applied" })),
  );
});

const KEPT_FOR_GOOD = Object.keys(RECORD_BY).filter((kind) => kind !== "note");

describe.each(KEPT_FOR_GOOD)("deleting Ana's %s", (kind) => {
  let anas;
  beforeAll(async () => {
    anas = await storedBy("Ana", kind);
  });

  test.each(EVERYONE)("is denied to %s", (person) =>
    assertFails(deleteDoc(doc(as(person), anas.path))),
  );
});

describe("deleting a note", () => {
  test("Ana can delete her own", async () => {
    const { path } = await storedBy("Ana", "note");

    await assertSucceeds(deleteDoc(doc(as("Ana"), path)));
  });

  test.each(everyoneBut("Ana"))("%s cannot delete Ana's", async (person) => {
    const { path } = await storedBy("Ana", "note");

    await assertFails(deleteDoc(doc(as(person), path)));
  });

  test("a removed member cannot delete their own", async () => {
    const { path } = await storedBy("a removed member", "note");

    await assertFails(deleteDoc(doc(as("a removed member"), path)));
  });

  test("a note that is already gone can be deleted again", () =>
    assertSucceeds(deleteDoc(doc(as("Ana"), "companies/acme/notes/gone"))));
});
