import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { Bytes, doc, setDoc } from "firebase/firestore";

import { textField } from "@/domain/fields";
import {
  EARLIEST_SERVICE_YEAR,
  MAX_COST_CENTS,
  MAX_STOCK_AMOUNT,
  MAX_TEXT_LENGTH,
  MAX_TRANSFER_PHOTOS,
} from "@/domain/limits";
import { checkResultSchema } from "@/domain/records/kinds/check";
import { serviceTypeSchema } from "@/domain/records/kinds/service-entry";
import {
  aCheck,
  aNote,
  aPhotoKey,
  aServiceEntry,
  aStockChange,
  aTransfer,
} from "@/tests/support/builders";

import { asSent, setUpWorld, without } from "./world";

const { as } = setUpWorld();

const own = aPhotoKey();
const bens = aPhotoKey("photo", "ben");
const tooLong = "a".repeat(MAX_TEXT_LENGTH + 1);

/** Ana sends a good record but for the given fields. */
function send(built, fields = {}) {
  const { path, data } = asSent(built);
  return setDoc(doc(as("Ana"), path), { ...data, ...fields });
}

describe.each([aTransfer(), aServiceEntry(), aStockChange(), aNote(), aCheck()])(
  "a $kind record",
  (built) => {
    test.each([
      ["a known earlier event", { followsAt: new Date() }],
      [
        "times from a clock that is years out",
        { capturedAt: new Date(0), clockErrorMs: Date.now() },
      ],
      ["a batch id", { batchId: "load", leadsBatch: false }],
    ])("is accepted with %s", (_what, fields) => assertSucceeds(send(built, fields)));

    test.each([
      ["a verdict of its own", { state: "applied" }],
      ["a place in time of its own", { orderedAt: new Date() }],
      ["an id that is not its document's", { id: "other" }],
      ["another kind", { kind: "other" }],
      ["another company's id", { companyId: "zenith" }],
      ["a path for a tool id", { toolId: "drill/parts/chuck" }],
      ["a tool id that Firestore reserves", { toolId: "__drill__" }],
      ["an empty tool id", { toolId: "" }],
      ["a tool id of 129 characters", { toolId: "a".repeat(129) }],
      ["a number for a tool id", { toolId: 7 }],
      ["a number for its capture time", { capturedAt: 1 }],
      ["text for the event that it follows", { followsAt: "today" }],
      ["no clock error", { clockErrorMs: null }],
      ["a path for a batch id", { batchId: "a/b" }],
      ["text for whether it leads its batch", { leadsBatch: "yes" }],
      ["an arrival time from the phone", { createdAt: new Date() }],
    ])("is denied with %s", (_what, fields) => assertFails(send(built, fields)));

    test.each(Object.keys(asSent(built).data))("is denied without %s", (field) => {
      const { path, data } = asSent(built);

      return assertFails(setDoc(doc(as("Ana"), path), without(field, data)));
    });

    test("is denied under an id with a space in it", () => {
      const { path, data } = asSent(built);

      return assertFails(setDoc(doc(as("Ana"), `${path} 2`), { ...data, id: `${data.id} 2` }));
    });
  },
);

describe("a transfer", () => {
  test.each([
    ["the most photos", { photoKeys: Array(MAX_TRANSFER_PHOTOS).fill(own) }],
    ["nobody as its destination", { toType: "none", toId: null }],
    ["a member at each end", { fromType: "member", fromId: "ana", toType: "member", toId: "ben" }],
    [
      "a person with no login at each end",
      { fromType: "person", fromId: "chuy", toType: "person", toId: "rosa" },
    ],
    ["a comment", { comment: "Case is cracked." }],
    ["a place", { lat: 47.6062, lng: -122.3321 }],
    ["the furthest place north-east", { lat: 90, lng: 180 }],
    ["the furthest place south-west", { lat: -90, lng: -180 }],
  ])("is accepted with %s", (_what, fields) => assertSucceeds(send(aTransfer(), fields)));

  test.each([
    ["no photo", { photoKeys: [] }],
    ["one photo too many", { photoKeys: Array(MAX_TRANSFER_PHOTOS + 1).fill(own) }],
    ["another member's photo first", { photoKeys: [bens, own, own] }],
    ["another member's photo second", { photoKeys: [own, bens] }],
    ["another member's photo third", { photoKeys: [own, own, bens] }],
    ["a photo under another company", { photoKeys: ["companies/zenith/ana/photo.jpg"] }],
    ["a photo key that climbs out", { photoKeys: ["companies/acme/ana/../ben/photo.jpg"] }],
    ["a thumbnail for a photo", { photoKeys: ["companies/acme/ana/photo.thumb.jpg"] }],
    ["a map of photos", { photoKeys: { 0: own } }],
    ["an unknown kind of destination", { toType: "truck" }],
    ["a project with no id", { toType: "project", toId: null }],
    ["nobody with an id", { toType: "none", toId: "clinic" }],
    ["a path for a destination", { toId: "clinic/rooms/one" }],
    ["an origin with no id", { fromType: "member", fromId: null }],
    ["text for whether it asks for a receipt", { asksReceipt: "yes" }],
    ["too long a comment", { comment: tooLong }],
    ["a latitude past the north pole", { lat: 90.1 }],
    ["a latitude past the south pole", { lat: -90.1 }],
    ["a longitude out of range", { lng: 180.1 }],
    ["a latitude that is not a number", { lat: NaN }],
    ["text for a longitude", { lng: "12" }],
  ])("is denied with %s", (_what, fields) => assertFails(send(aTransfer(), fields)));
});

// Firestore denies a request for which the rules evaluate more than 1,000 expressions.
test("a transfer with every field filled in is accepted", () =>
  assertSucceeds(
    send(
      aTransfer({
        fromType: "person",
        fromId: "chuy",
        fromAtId: "mill",
        toType: "member",
        toId: "ben",
        atId: "clinic",
        amount: 2,
        asksReceipt: true,
        backBy: "2027-01-15",
        photoKeys: Array(MAX_TRANSFER_PHOTOS).fill(own),
        groupPhotoOnly: true,
        comment: "Case is cracked.",
        lat: 47.6062,
        lng: -122.3321,
        followsAt: 1,
        batchId: "load",
      }),
    ),
  ));

describe("a service entry", () => {
  test.each([
    ...serviceTypeSchema.options.map((type) => [`the type ${type}`, { type }]),
    ["the earliest year", { date: `${EARLIEST_SERVICE_YEAR}-01-01` }],
    ["a leap day", { date: "2028-02-29" }],
    ["a month and day with leading zeros", { date: "2027-08-09" }],
    ["a cost of nothing", { costCents: 0 }],
    ["the highest cost", { costCents: MAX_COST_CENTS }],
    ["a photo", { photoKey: own }],
    ["the end of a day gone by", { dayEndedAt: new Date() }],
    ["a repair that fixed the tool", { type: "repair", outcome: "fixed" }],
    ["a failed inspection", { type: "inspection", outcome: "failed" }],
  ])("is accepted with %s", (_what, fields) => assertSucceeds(send(aServiceEntry(), fields)));

  test.each([
    ["the year 0026", { date: "0026-01-04" }],
    ["too early a year", { date: `${EARLIEST_SERVICE_YEAR - 1}-12-31` }],
    ["a time after its day", { date: "2027-01-04T09:00" }],
    ["a day that the month lacks", { date: "2027-02-29" }],
    ["a thirteenth month", { date: "2027-13-01" }],
    ["an unknown type", { type: "polish" }],
    ["a negative cost", { costCents: -1 }],
    ["part of a cent", { costCents: 1.5 }],
    ["too high a cost", { costCents: MAX_COST_CENTS + 1 }],
    ["too long a text", { text: tooLong }],
    ["another member's photo", { photoKey: bens }],
    ["a number for the end of its day", { dayEndedAt: 1 }],
    ["a failed repair", { type: "repair", outcome: "failed" }],
    ["an inspection that fixed the tool", { type: "inspection", outcome: "fixed" }],
    ["an outcome and too long a text", { outcome: "passed", text: tooLong }],
    ["text for its in-service switch", { setsInService: "yes" }],
  ])("is denied with %s", (_what, fields) => assertFails(send(aServiceEntry(), fields)));
});

describe("a correction of a service entry", () => {
  const good = { id: "first", date: "2027-01-04", effectiveAt: new Date(), keptPhotoKey: null };
  const sendCorrection = (fields) => send(aServiceEntry(), { corrects: { ...good, ...fields } });

  test.each([
    ["no photo", {}],
    ["another member's photo kept", { keptPhotoKey: bens }],
    ["an original from the year 0026", { date: "0026-01-04" }],
  ])("is accepted with %s", (_what, fields) => assertSucceeds(sendCorrection(fields)));

  test.each([
    ["a path for its original's id", { id: "a/b" }],
    ["a number for its original's day", { date: 4 }],
    ["text for its time", { effectiveAt: "noon" }],
    ["another company's photo kept", { keptPhotoKey: "companies/rival/ben/photo.jpg" }],
    ["a kept photo that climbs out", { keptPhotoKey: "companies/acme/../photo.jpg" }],
    ["an extra field", { byMemberId: "ana" }],
  ])("is denied with %s", (_what, fields) => assertFails(sendCorrection(fields)));
});

describe("a transfer's amount", () => {
  test.each([0.5, MAX_STOCK_AMOUNT])("can be %j", (amount) =>
    assertSucceeds(send(aTransfer(), { amount })),
  );

  test.each([0, -1, MAX_STOCK_AMOUNT + 1, "3"])("can't be %j", (amount) =>
    assertFails(send(aTransfer(), { amount })),
  );
});

describe("a stock change", () => {
  test.each([
    ["a holder", { holder: { type: "project", id: "clinic" } }],
    ["the type restocked", { type: "restocked" }],
    ["what a recount found", { type: "recounted", counted: 0 }],
    ["a fraction", { change: -0.5 }],
    ["a recount that names its count", { type: "recounted", counted: 3, countId: "count" }],
    ["the largest gain", { change: MAX_STOCK_AMOUNT }],
    ["the largest loss", { change: -MAX_STOCK_AMOUNT }],
  ])("is accepted with %s", (_what, fields) => assertSucceeds(send(aStockChange(), fields)));

  test.each([
    ["an unknown type", { type: "lost" }],
    ["an unknown kind of holder", { holder: { type: "shelf", id: "clinic" } }],
    ["an extra field in its holder", { holder: { type: "project", id: "clinic", amount: 1 } }],
    ["a recount with no count", { type: "recounted" }],
    ["a count below zero", { type: "recounted", counted: -1 }],
    ["a count on another type", { counted: 0 }],
    ["a count that is no id", { type: "recounted", counted: 3, countId: "a/b" }],
    ["a count on a change that is no recount", { type: "used", countId: "count" }],
    ["too large a gain", { change: MAX_STOCK_AMOUNT + 1 }],
    ["too large a loss", { change: -MAX_STOCK_AMOUNT - 1 }],
    ["an amount that is not a number", { change: NaN }],
    ["text for an amount", { change: "3" }],
  ])("is denied with %s", (_what, fields) => assertFails(send(aStockChange(), fields)));
});

describe("a note's text", () => {
  const longest = (character) => `a${character.repeat(MAX_TEXT_LENGTH - 2)}a`;
  const CHARACTERS = [
    ["letters", "a"],
    ["accented letters", "é"],
    ["Chinese characters", "锯"],
    ["emoji", "🔨"],
    ["line breaks", "\n"],
  ];

  test.each(CHARACTERS)("can hold as many %s as the app allows", (_what, character) =>
    assertSucceeds(send(aNote(), { text: textField.parse(longest(character)) })),
  );

  test.each(CHARACTERS)("cannot hold more %s than the app allows", (_what, character) =>
    assertFails(send(aNote(), { text: `${longest(character)}a` })),
  );

  test.each([
    ["empty", ""],
    ["null", null],
    ["a list", ["Chuck sticks."]],
    ["bytes", Bytes.fromBase64String("AAAA")],
  ])("cannot be %s", (_what, text) => assertFails(send(aNote(), { text })));
});

describe("a check", () => {
  test.each(checkResultSchema.options)("is accepted as %s", (result) =>
    assertSucceeds(send(aCheck(), { result })),
  );

  test("is accepted with a photo and a comment", () =>
    assertSucceeds(send(aCheck(), { photoKeys: [aPhotoKey()], comment: "Cracked." })));

  test.each([
    ["an unknown result", { result: "fine" }],
    ["another member's photo", { photoKeys: [aPhotoKey("photo", "ben")] }],
    ["a searched project that has no id", { whereType: "project" }],
    ["a path for a transfer id", { transferId: "a/b" }],
    ["a path for a count id", { countId: "a/b" }],
    ["empty text for its photos", { photoKeys: "" }],
  ])("is denied with %s", (_what, fields) => assertFails(send(aCheck(), fields)));
});
