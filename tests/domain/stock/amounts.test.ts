import fc from "fast-check";

import { inventoryCsv } from "@/domain/import/exports";
import { byId, EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { crossedTransferIds } from "@/domain/records/kinds/transfer";
import { applyRecord, captureRecord, withAmountStated } from "@/domain/records/records";
import { routineRequests, warningsOf } from "@/domain/records/requests";
import { timelineOf } from "@/domain/records/transfer-timeline";
import { mergeAmounts } from "@/domain/stock/amount-changes";
import { amountsOf, describeHolders } from "@/domain/stock/amounts";
import { portionErrorOf, portionsOf } from "@/domain/stock/portions";
import { hasStanding } from "@/domain/tools/standing";
import { holdersOf, lastEventAt, needsHolder } from "@/domain/tools/tool";
import {
  aCompany,
  aProject,
  aStock,
  aStockChange,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { previewOf } from "@/tests/support/import";
import { afterImport, anInventory } from "@/tests/support/importing";

const place = (id) => ({ type: "project", id });
const [YARD, TRUCK, CLINIC, CLOSED] = ["yard", "truck", "clinic", "closed"].map(place);
const ANA = { type: "member", id: "ana" };

const facts = {
  ...EMPTY_MIRROR,
  company: aCompany(),
  today: "2027-01-04",
  sameAs: new Map(),
  projects: byId([
    aProject({ id: "yard", name: "Yard", kind: "yard" }),
    aProject({ id: "truck", name: "Truck" }),
    aProject({ id: "closed", status: "archived" }),
  ]),
};

const CORDS = aTool({
  holderType: "project",
  holderId: "yard",
  stock: aStock({ amount: 14, comesBack: true }),
});

const moved = (amount, from, to, capturedAt = at("09:00")) =>
  aTransfer({
    amount,
    capturedAt,
    fromType: from.type,
    fromId: from.id,
    toType: to.type,
    toId: to.id,
  });
const used = (amount, holder, capturedAt) => aStockChange({ holder, capturedAt, change: -amount });
const counted = (amount, holder, capturedAt, change = 0) =>
  aStockChange({ type: "recounted", holder, capturedAt, change, counted: amount });

/** As the server does it: each record meets those that have arrived and were made no earlier. */
function arrive(start, records, stored = []) {
  const log = [...stored];
  return records.reduce((tool, record) => {
    const later = log.filter(({ orderedAt }) => orderedAt >= record.orderedAt);
    log.push(withAmountStated(record, tool));
    return applyRecord(tool, record, later);
  }, start);
}

const after = (...records) => arrive(CORDS, records);
const amounts = (tool) =>
  Object.fromEntries(amountsOf(tool).map(({ holder, amount }) => [holder.id, amount]));

test("two people who each take 5 of 14 leave 4", () => {
  const cords = after(moved(5, YARD, TRUCK, at("10:00")), moved(5, YARD, ANA, at("09:00")));

  expect(amounts(cords)).toEqual({ yard: 4, truck: 5, ana: 5 });
});

test("taking more than is on record is kept, and asks for a recount", () => {
  const cords = after(moved(20, YARD, TRUCK));

  expect(amounts(cords)).toEqual({ yard: -6, truck: 20 });
  expect(hasStanding(cords, "needsRecount", facts)).toBe(true);
});

test("a transfer whose reply was lost is not counted again", () => {
  const own = moved(4, YARD, TRUCK);
  const others = Array.from({ length: 40 }, (_, index) => used(0, YARD, at("10:00") + index));

  expect(amounts(after(own, ...others, own))).toEqual({ yard: 10, truck: 4 });
});

test("a late transfer changes only the end that has not been recounted since", () => {
  const cords = after(counted(10, YARD, at("10:00")), moved(4, YARD, TRUCK, at("09:00")));

  expect(amounts(cords)).toEqual({ yard: 10, truck: 4 });
});

test("a phone, which has no log, ignores a recount that is older than the last one", () => {
  const cords = after(counted(10, YARD, at("10:00")));

  expect(amounts(applyRecord(cords, counted(7, YARD, at("09:00"))))).toEqual({ yard: 10 });
});

test("any order of arrival gives the amounts of a ledger kept in order of time", () => {
  const holder = fc.constantFrom(YARD, TRUCK, CLINIC, ANA);
  const deed = fc.record({
    kind: fc.constantFrom("move", "use", "restock", "recount"),
    amount: fc.integer({ min: 1, max: 80 }).map((quarters) => quarters / 4),
    here: holder,
    there: holder,
    arrival: fc.nat(),
  });

  fc.assert(
    fc.property(fc.array(deed, { maxLength: 40, size: "max" }), (deeds) => {
      const ledger = { yard: 14, truck: 0, clinic: 0, ana: 0 };
      const records = deeds.map(({ kind, amount, here, there, arrival }, index) => {
        const time = at("09:00") + index;
        const taken = kind === "restock" ? -amount : amount;
        ledger[here.id] = kind === "recount" ? amount : ledger[here.id] - taken;
        if (kind === "recount") return { ...counted(amount, here, time), arrival };
        if (kind !== "move") return { ...used(taken, here, time), arrival };
        ledger[there.id] += amount;
        return { ...moved(amount, here, there, time), arrival };
      });

      const cords = after(...records.sort((a, b) => a.arrival - b.arrival));

      expect({ yard: 0, truck: 0, clinic: 0, ana: 0, ...amounts(cords) }).toEqual(ledger);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("of two recounts at one moment, the same one counts whichever arrives first", () => {
  const both = [7, 9].map((amount) => ({
    ...counted(amount, YARD, at("09:00")),
    id: `count-${amount}`,
  }));

  expect(amounts(after(...both))).toEqual(amounts(after(...both.toReversed())));
});

describe("an item in two places", () => {
  const cords = after(moved(4, YARD, TRUCK));

  test("says how many are at each", () => {
    expect(describeHolders(cords, facts)).toBe("Yard: 10 · Truck: 4");
  });

  test.each(["available", "assigned"])("stands as %s", (standing) => {
    expect(hasStanding(cords, standing, facts)).toBe(true);
  });

  test("leaves the list of a holder that has none left", () => {
    expect(holdersOf(arrive(cords, [used(4, TRUCK, at("10:00"))]))).toEqual([YARD]);
  });

  test("needs a holder while any of it is at an archived project", () => {
    expect(needsHolder(after(moved(1, YARD, CLOSED)), facts)).toBe(true);
  });

  test("comes back from an export as one item with both amounts", () => {
    const { tools } = afterImport(
      inventoryCsv([cords], facts),
      anInventory({ projects: facts.projects }),
    );

    expect(tools.map(amounts)).toEqual([{ yard: 10, truck: 4 }]);
  });

  test("is not joined with a namesake by an export", () => {
    const { tools } = previewOf(inventoryCsv([cords, cords], facts));

    expect(tools).toMatchObject([{ stock: { comesBack: true } }, { stock: { comesBack: true } }]);
  });
});

describe("a record of the first release", () => {
  test("that names no amount moves what its origin has", () => {
    const cords = after(moved(4, YARD, TRUCK), moved(null, YARD, CLINIC, at("10:00")));

    expect(amounts(cords)).toEqual({ truck: 4, clinic: 10 });
  });

  test("that names no holder uses from where the item is", () => {
    expect(amounts(after(moved(null, YARD, TRUCK), used(3, null, at("10:00"))))).toEqual({
      truck: 11,
    });
  });

  test("that recounts is not added to an amount that has moved since", () => {
    const cords = after(moved(14, YARD, TRUCK, at("10:00")), counted(7, null, at("09:00")));

    expect(amounts(cords)).toEqual({ truck: 7 });
  });
});

describe("merged holders", () => {
  const log = [moved(5, YARD, TRUCK, at("09:00")), moved(3, YARD, CLINIC, at("09:30"))];
  const cords = mergeAmounts(after(...log), TRUCK, CLINIC, at("12:00"));

  test("have their amounts added up", () => {
    expect(amounts(cords)).toEqual({ yard: 6, clinic: 8 });
  });

  test("get a late transfer that names the former one", () => {
    expect(amounts(arrive(cords, [moved(1, YARD, TRUCK, at("10:00"))], log)).clinic).toBe(9);
  });

  test("keep the other's amount when one of them was recounted before the merge", () => {
    expect(amounts(arrive(cords, [counted(4, TRUCK, at("10:00"), -1)], log)).clinic).toBe(7);
  });

  test("lose what was used at one of them before the other was recounted", () => {
    const recounted = after(...log, counted(3, CLINIC, at("11:00")));
    const merged = mergeAmounts(recounted, TRUCK, CLINIC, at("12:00"));

    expect(amounts(applyRecord(merged, used(1, TRUCK, at("10:00")))).clinic).toBe(7);
  });

  test("are recounted as one after the merge", () => {
    expect(amounts(arrive(cords, [counted(4, CLINIC, at("13:00"))], log)).clinic).toBe(4);
  });

  test("do not lose again what one of them was recounted after", () => {
    const recounts = [counted(3, CLINIC, at("09:45")), counted(4, TRUCK, at("11:00"), -1)];
    const merged = mergeAmounts(after(...log, ...recounts), TRUCK, CLINIC, at("12:00"));

    expect(amounts(arrive(merged, [used(1, TRUCK, at("10:00"))])).clinic).toBe(7);
  });

  test("are not added up twice when the merge is made again", () => {
    expect(mergeAmounts(cords, TRUCK, CLINIC, at("13:00"))).toBe(cords);
  });

  test("keep their amounts when a half-made merge is made the other way round", () => {
    expect(amounts(mergeAmounts(cords, CLINIC, TRUCK, at("13:00")))).toEqual({ yard: 6, truck: 8 });
  });

  test("need no recount when one made up for what the other lacked", () => {
    const short = after(...log, used(6, TRUCK, at("10:00")));

    const merged = mergeAmounts(short, TRUCK, CLINIC, at("12:00"));

    expect(hasStanding(merged, "needsRecount", facts)).toBe(false);
  });

  test("were merged before whatever a phone that has heard of it does", () => {
    expect(lastEventAt(cords)).toBe(at("12:00"));
  });

  test("leave out a late record of the first release that a recount has covered", () => {
    const merged = mergeAmounts(after(counted(9, YARD, at("11:00"))), YARD, CLINIC, at("12:00"));

    expect(amounts(arrive(merged, [used(3, null, at("10:00"))]))).toEqual({ clinic: 9 });
  });

  test("have the same amounts whether work arrives before their merges or after", () => {
    const holder = fc.constantFrom(YARD, TRUCK, CLINIC, ANA);
    const deed = fc.record({
      kind: fc.constantFrom("move", "use", "recount"),
      amount: fc.integer({ min: 1, max: 20 }),
      here: holder,
      there: holder,
      arrival: fc.nat(),
    });
    const deeds = fc.array(deed, { maxLength: 10, size: "max" });
    const recordsFrom = (time, all) =>
      all.map(({ kind, amount, here, there, arrival }, index) => {
        const madeAt = at(time) + index;
        if (kind === "move") return { ...moved(amount, here, there, madeAt), arrival };
        return { ...(kind === "use" ? used : counted)(amount, here, madeAt), arrival };
      });
    const mergeTruck = (item) => mergeAmounts(item, TRUCK, CLINIC, at("12:00"));
    const mergeClinic = (item) => mergeAmounts(item, CLINIC, YARD, at("14:00"));

    fc.assert(
      fc.property(deeds, deeds, deeds, (first, second, third) => {
        const early = recordsFrom("11:00", first);
        const between = recordsFrom("13:00", second);
        const late = recordsFrom("15:00", third);
        const onceMerged = arrive(mergeTruck(after(...log, ...early)), between);
        const inOrder = arrive(mergeClinic(onceMerged), late);

        const shuffled = [...early, ...between, ...late].sort((a, b) => a.arrival - b.arrival);
        const afterMerges = arrive(mergeClinic(mergeTruck(after(...log))), shuffled);

        expect(amounts(afterMerges)).toEqual(amounts(inOrder));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("transfers of amounts", () => {
  const [first, second] = [moved(8, YARD, TRUCK, at("09:00")), moved(8, YARD, CLINIC, at("10:00"))];

  test("never cross", () => {
    expect(crossedTransferIds([first, second]).size).toBe(0);
  });

  test("each keep their own origin in history when one person requests both", () => {
    const requests = [second, first].map((each) => ({ ...each, state: "pending" }));

    expect(timelineOf(requests, {}).map(({ from }) => from)).toEqual([YARD, YARD]);
  });

  test("ask for no receipt", () => {
    const entry = { kind: "transfer", to: ANA, portion: { from: YARD, amount: 1 } };

    expect(captureRecord(entry, { byMemberId: "ben" }, CORDS).asksReceipt).toBe(false);
  });

  test("do not overtake an earlier request", () => {
    expect(warningsOf(moved(2, YARD, ANA, at("08:00")), after(first), facts)).toEqual([]);
  });

  test("are left out of Confirm all once they ask for more than is left", () => {
    const known = { toolById: () => CORDS, directory: facts, hasPhoto: () => true };

    expect(routineRequests([first, second], known)).toEqual([first]);
  });
});

describe("the Transfer form", () => {
  const cords = after(moved(4, YARD, ANA));
  const suggested = (trip) =>
    portionsOf([cords], {}, { from: null, to: null, myId: "ana", directory: facts, ...trip })[
      cords.id
    ];

  test("suggests one, from where the most is", () => {
    expect(suggested({ to: TRUCK })).toEqual({ from: YARD, amount: 1 });
  });

  test("starts a return with the user", () => {
    expect(suggested({ to: YARD }).from).toEqual(ANA);
  });

  test("suggests all that a holder has when it is opened from their list", () => {
    expect(suggested({ from: ANA })).toEqual({ from: ANA, amount: 4 });
  });

  test("refuses to move an amount to where it comes from", () => {
    const portions = { [cords.id]: { from: YARD, amount: 1 } };

    expect(portionErrorOf([cords], portions, YARD)).toMatch(/can't go to where it comes from/);
  });
});
