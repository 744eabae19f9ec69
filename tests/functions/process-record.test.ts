import { millisecondsInDay } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import { arrivedRecordSchema, refusalMessageOf } from "@/domain/records/records";
import { processRecord } from "@/functions/records/judge-records";
import { QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { aNote, aRepair, aStock, aStockChange, at, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { readRecord, recordDocument, sendRecord, storeRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });
backend.setTime(at("15:00"));

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
  await Promise.all([
    company.addTools([{ id: "drill" }, { id: "screws", stock: aStock({ amount: 10 }) }]),
    company.addProject({ id: "clinic" }),
    company.addProject({ id: "yard" }),
  ]);
});

const store = (built) => storeRecord(backend, company.field, built);
const send = (built, author = company.field) => sendRecord(backend, author, built);
const trigger = (record) =>
  processRecord(backend, record, arrivedRecordSchema.encode(arrivedRecordSchema.parse(record)));
const deletionTrigger = (record) => processRecord(backend, record);
const drill = () => company.readTool("drill");

describe("a transfer", () => {
  test("moves the tool", async () => {
    await send(aTransfer({ toId: "clinic" }));

    expect(await drill()).toMatchObject({ holderId: "clinic", status: "assigned", revision: 2 });
  });

  test("is told which revision of the tool holds it", async () => {
    expect(await send(aTransfer())).toMatchObject({ state: "applied", toolRevision: 2 });
  });

  test("that synced late is new in the feed, with the time it really happened", async () => {
    const sentLate = { capturedAt: at("09:00"), createdAt: at("15:00") };

    const { photoKeys } = await send(aTransfer({ ...sentLate, comment: "No case." }));

    expect(await company.list("activity")).toMatchObject([
      {
        kind: "transfer",
        at: at("15:00"),
        happenedAt: at("09:00"),
        to: { type: "project", id: "clinic" },
        text: "No case.",
        photoKeys,
      },
    ]);
  });

  test("that is earlier but arrives later joins history and leaves the tool unwritten", async () => {
    await send(aTransfer({ toId: "clinic", capturedAt: at("10:00") }));
    const before = await drill();

    const late = await send(aTransfer({ toId: "yard", capturedAt: at("09:00") }));

    expect(late.state).toBe("applied");
    expect(await drill()).toEqual(before);
  });

  test("from a clock a day ahead does not outrank a later one", async () => {
    const capturedAt = at("09:00") + millisecondsInDay;
    await send(aTransfer({ toId: "yard", capturedAt, createdAt: at("09:00") }));

    await send(aTransfer({ toId: "clinic", capturedAt: at("10:00") }));

    expect((await drill()).holderId).toBe("clinic");
  });

  test("with the most distant times that can be stored still gets a verdict", async () => {
    const capturedAt = Date.parse("0001-01-01T00:00Z");
    const clockErrorMs = Number.MIN_SAFE_INTEGER;

    const transfer = await send(aTransfer({ capturedAt, clockErrorMs, createdAt: at("15:00") }));

    expect(transfer.state).toBe("applied");
  });

  test("to a project that is the same as another goes to that other", async () => {
    await company.addProject({ id: "my-yard", sameAs: "yard" });

    await send(aTransfer({ toId: "my-yard" }));

    expect((await drill()).holderId).toBe("yard");
  });

  test("to a member since removed did happen", async () => {
    const { id } = await company.addMember({ active: false });

    await send(aTransfer({ toType: "member", toId: id }));

    expect((await drill()).holderId).toBe(id);
  });

  test("that arrived just before its author was removed did happen", async () => {
    const author = await company.addMember({ active: false });

    expect((await send(aTransfer(), author)).state).toBe("applied");
  });

  test("that is the latest of six handled at once decides the holder", async () => {
    const latest = await store(aTransfer({ toId: "clinic", capturedAt: at("12:00") }));
    const earlier = await Promise.all(
      times(5, (hour) => store(aTransfer({ toId: "yard", capturedAt: at(`0${hour}:00`) }))),
    );

    await Promise.all([latest, ...earlier].map(trigger));

    expect((await drill()).holderId).toBe("clinic");
  });
});

describe("a trigger that runs again", () => {
  test("at the same moment writes the tool and the feed once", async () => {
    const transfer = await store(aTransfer());

    await Promise.all(times(3, () => trigger(transfer)));

    expect((await drill()).revision).toBe(2);
    expect(await company.list("activity")).toHaveLength(1);
  });

  test("keeps the first verdict, even if the company's settings have changed", async () => {
    await company.update({ fieldTransfersEnabled: false });
    const request = await send(aTransfer());
    await company.update({ fieldTransfersEnabled: true });

    await trigger(request);

    expect((await readRecord(backend, request)).state).toBe("pending");
  });
});

describe("a refusal", () => {
  test.each([
    ["a transfer of an unknown tool", aTransfer({ toolId: "unknown" }), "inventory"],
    ["a note on an unknown tool", aNote({ toolId: "unknown" }), "inventory"],
    ["a transfer to an unknown project", aTransfer({ toId: "unknown" }), "or project"],
    ["a transfer to an unknown member", aTransfer({ toType: "member" }), "crew member"],
    ["a stock change of a plain tool", aStockChange(), "no longer counted"],
  ])("of %s gives its reason", async (_what, built, words) => {
    const { state, refusalCode } = await send(built);

    expect(state).toBe("refused");
    expect(refusalMessageOf(refusalCode)).toContain(words);
  });

  test("leaves the tool and the feed alone", async () => {
    await send(aTransfer({ toId: "unknown" }));

    expect(await drill()).toMatchObject({ holderId: null, revision: 1 });
    expect(await company.list("activity")).toEqual([]);
  });

  test("of a retired tool's hand-over leaves the tool alone, and tells the office", async () => {
    await company.addTool({ id: "drill", retirement: { reason: "sold", at: at("07:00") } });

    await send(aTransfer());

    expect(await drill()).toMatchObject({ holderId: null, revision: 1 });
    expect(await company.list("activity")).toMatchObject([{ kind: "refused", toolId: "drill" }]);
  });
});

describe("a service entry", () => {
  test("for a repair can put the tool in service", async () => {
    await send(aRepair());

    expect((await drill()).status).toBe("in_service");
  });

  test("shows its type and cost in the feed", async () => {
    await send(aRepair({ costCents: 4500, text: "New chuck." }));

    expect(await company.list("activity")).toMatchObject([
      { kind: "service", type: "repair", costCents: 4500, text: "New chuck." },
    ]);
  });
});

describe("a stock change", () => {
  test("of 3 and another of 4, handled at once, leave 3 of 10", async () => {
    const uses = await Promise.all(
      [-3, -4].map((change) => store(aStockChange({ toolId: "screws", change }))),
    );

    await Promise.all(uses.map(trigger));

    expect((await company.readTool("screws")).stock.amount).toBe(3);
  });

  test("that is a late recount is placed before the 31 uses that followed it", async () => {
    for (const minute of times(31, Number)) {
      await send(aStockChange({ toolId: "screws", capturedAt: at("11:00") + minute * 60_000 }));
    }

    await send(
      aStockChange({ toolId: "screws", type: "recounted", counted: 100, capturedAt: at("10:00") }),
    );

    expect((await company.readTool("screws")).stock.amount).toBe(69);
  });

  test("shows with its unit in the feed", async () => {
    await send(aStockChange({ toolId: "screws", change: -3 }));

    expect(await company.list("activity")).toMatchObject([
      { kind: "stock", type: "used", change: -3, unit: "boxes" },
    ]);
  });
});

describe("a note", () => {
  test("shows in the feed", async () => {
    await send(aNote({ text: "Chuck sticks." }));

    expect(await company.list("activity")).toMatchObject([{ kind: "note", text: "Chuck sticks." }]);
  });

  test("takes its row with it when deleted", async () => {
    const note = await send(aNote());
    await recordDocument(backend, note).delete();

    await deletionTrigger(note);

    expect(await company.list("activity")).toEqual([]);
  });

  test("deleted before its first trigger runs stays deleted, with no row", async () => {
    const note = await store(aNote());
    await recordDocument(backend, note).delete();

    await trigger(note);

    expect((await recordDocument(backend, note).get()).exists).toBe(false);
    expect(await company.list("activity")).toEqual([]);
  });
});

describe("a load", () => {
  const storeLoad = (toolIds, fields = {}) =>
    Promise.all(
      toolIds.map((toolId, index) =>
        store(aTransfer({ toolId, batchId: "load", leadsBatch: index === 0, ...fields })),
      ),
    );
  const statesOf = (records) =>
    Promise.all(records.map(async (each) => (await readRecord(backend, each)).state));
  const toolsOfEachRow = async () =>
    (await company.list("activity")).map(({ load }) => load.map(({ toolId }) => toolId).sort());

  test("is judged whole by its leader's trigger", async () => {
    const load = await storeLoad(["drill", "screws"]);

    await trigger(load[0]);

    expect(await statesOf(load)).toEqual(["applied", "applied"]);
  });

  test("is one row of the feed, even when it arrives in two parts", async () => {
    await trigger((await storeLoad(["drill"]))[0]);

    await trigger((await storeLoad(["screws"], { createdAt: at("09:00") }))[0]);

    expect(await toolsOfEachRow()).toEqual([["drill", "screws"]]);
  });

  test("goes through but for the tool that can't be read", async () => {
    await company.data.tools.doc("drill").update({ name: FieldValue.delete() });
    const load = await storeLoad(["drill", "screws"]);

    await trigger(load[0]);

    expect(await statesOf(load)).toEqual(["refused", "applied"]);
  });

  test("moves each tool once when its trigger and its phone's call come together", async () => {
    const load = await storeLoad(["drill", "screws"]);

    await Promise.all([
      trigger(load[0]),
      backend.call(company.field, "judgeRecords", { records: load }),
    ]);

    expect((await company.list("tools")).map(({ revision }) => revision)).toEqual([2, 2]);
  });
});
