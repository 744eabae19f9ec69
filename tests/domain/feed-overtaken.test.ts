import { overtakenNoteOf, topTransferIdsOf } from "@/domain/activity/overtaken";
import { byId } from "@/domain/mirror/mirror";
import { aMember, anActivity, aTool } from "@/tests/support/builders";

const directory = { members: byId([aMember({ id: "cy", name: "Cy" })]), projects: byId([]) };

const toBen = (fields = {}) =>
  anActivity({ kind: "transfer", to: { type: "member", id: "ben" }, happenedAt: 100, ...fields });
const heldBy = (holderId, orderedAt) =>
  aTool({ holderType: holderId ? "member" : "none", holderId, lastTransfer: { orderedAt } });

test("each tool's topmost transfer is picked, past rows of other kinds", () => {
  const rows = [
    anActivity({ id: "note", kind: "note", toolId: "drill" }),
    toBen({ id: "upper", toolId: "drill" }),
    toBen({ id: "lower", toolId: "drill" }),
    toBen({ id: "other", toolId: "saw" }),
  ];
  expect([...topTransferIdsOf(rows)]).toEqual(["upper", "other"]);
});

describe("a transfer in the feed", () => {
  test("names who got the tool by a later one", () => {
    expect(overtakenNoteOf(toBen(), heldBy("cy", 200), directory)).toBe(
      "A later transfer moved it to Cy",
    );
  });

  test("says that a later one returned the tool", () => {
    expect(overtakenNoteOf(toBen(), heldBy(null, 200), directory)).toBe(
      "A later transfer returned it",
    );
  });

  test("has no note when a later one went to the same holder", () => {
    expect(overtakenNoteOf(toBen(), heldBy("ben", 200), directory)).toBeNull();
  });

  test("has no note while the tool's own update is still on its way", () => {
    expect(overtakenNoteOf(toBen(), heldBy("cy", 50), directory)).toBeNull();
  });
});
