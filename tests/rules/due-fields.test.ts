import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { doc, setDoc } from "firebase/firestore";

import { aReturnUpdate, aServiceEntry, aTransfer } from "@/tests/support/builders";

import { asSent, setUpWorld } from "./world";

const { as } = setUpWorld();

/** Ana sends a good record but for the given fields. */
function send(built, fields) {
  const { path, data } = asSent(built);
  return setDoc(doc(as("Ana"), path), { ...data, ...fields });
}

describe("a transfer's Back by day", () => {
  test("is accepted on a leap day", () =>
    assertSucceeds(send(aTransfer(), { backBy: "2028-02-29" })));

  test.each(["2027-02-29", "Friday", 5])("is denied as %j", (backBy) =>
    assertFails(send(aTransfer(), { backBy })),
  );
});

describe("a service entry with no text", () => {
  test("is accepted with an outcome", () =>
    assertSucceeds(send(aServiceEntry(), { text: "", outcome: "passed" })));

  test("is denied without one", () =>
    assertFails(send(aServiceEntry(), { text: "", outcome: null })));
});

describe("a return update", () => {
  const day = "2027-01-15";

  test.each([
    { type: "loan_extended", transferId: "loan", day },
    { type: "rented", vendor: "Valley Rentals", day },
    { type: "not_rented" },
    { type: "returned_to_vendor" },
  ])("is accepted as $type", (update) => assertSucceeds(send(aReturnUpdate(), { update })));

  test.each([
    ["an unknown type", { type: "retired" }],
    ["an extension of no transfer", { type: "loan_extended", day }],
    ["a path for a transfer", { type: "loan_extended", transferId: "a/b", day }],
    ["a day that does not exist", { type: "rented", vendor: "Valley Rentals", day: "2027-02-30" }],
    ["an empty vendor", { type: "rented", vendor: "", day }],
    ["too long a vendor", { type: "rented", vendor: "x".repeat(401), day }],
    ["a list for a vendor", { type: "rented", vendor: ["Valley Rentals"], day }],
    ["a field of another type", { type: "not_rented", day }],
  ])("is denied with %s", (_what, update) => assertFails(send(aReturnUpdate(), { update })));
});
