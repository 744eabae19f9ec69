import { dueOn } from "@/domain/due/due";
import { holderName } from "@/domain/holders/holder";
import { inventoryCsv } from "@/domain/import/exports";
import { importRunSchema } from "@/domain/import/import-run";
import { byId, withTools } from "@/domain/mirror/mirror";
import { applyRecord } from "@/domain/records/records";
import { describeHolders } from "@/domain/stock/amounts";
import { withFormerIdentity } from "@/domain/tools/identity";
import { brokenReportOf, isMissing } from "@/domain/tools/problems";
import { holderOf } from "@/domain/tools/tool";
import { applyChange } from "@/domain/tools/tool-change";
import {
  aCheck,
  aPerson,
  aProject,
  aRepair,
  aRetiredTool,
  aServiceEntry,
  aStockChange,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { afterImport, anInventory, planOf } from "@/tests/support/importing";

const marksOf = (file, inventory) => planOf(file, inventory).rows.map(({ mark }) => mark);
const having = (...tools) => anInventory({ tools });
const afterBoth = (first, second) => afterImport(second, afterImport(first));

/** The inventory after the crew has recorded this on its first tool. */
const afterRecord = (inventory, record) =>
  withTools(inventory, [{ ...applyRecord(inventory.tools[0], record, []), revision: 9 }]);

describe("after an undo", () => {
  const deleted = (thing) => byId([{ ...thing, isDeleted: true }]);

  test("a place that the undo removed comes back with its tools", () => {
    const projects = deleted(aProject({ id: "pier", name: "Pier 9" }));

    const { tools } = afterImport("Name,Project\nDrill,Pier 9", anInventory({ projects }));

    expect(holderOf(tools[0])).toEqual({ type: "project", id: "pier" });
  });

  test("a person that the undo removed comes back with their tools", () => {
    const people = deleted(aPerson({ id: "mike", name: "Mike Dunn" }));

    const { tools } = afterImport("Name,Crew member\nDrill,Mike Dunn", anInventory({ people }));

    expect(holderOf(tools[0])).toEqual({ type: "person", id: "mike" });
  });
});

describe("matching", () => {
  test("the same file twice changes nothing", () => {
    const file =
      "Name,Serial,Qty,Cost,Project,Status\nDrill,A1,1,$229,Pier 9,Broken\nCord,,14,$42,Pier 9,OK";

    expect(marksOf(file, afterImport(file))).toEqual(["same", "same"]);
  });

  test("our export's id finds a tool whose name and code have both changed", () => {
    const inventory = having(aTool({ serialNumber: "A1" }));
    const file = inventoryCsv([aTool({ name: "Rotary hammer", serialNumber: "B2" })], inventory);

    expect(planOf(file, inventory).rows).toMatchObject([{ mark: "changed", toolId: "drill" }]);
  });

  test("a code finds a tool under a new name, and the change is listed", () => {
    const [row] = planOf(
      "Name,Serial\nRotary hammer,A1",
      having(aTool({ serialNumber: "A1" })),
    ).rows;

    expect(row.changes).toEqual([
      { field: "name", before: "Hammer drill", after: "Rotary hammer" },
    ]);
  });

  test("a move to another kind of place is listed once", () => {
    const [row] = planOf(
      "Name,Vehicle\nDrill,Truck 4",
      afterImport("Name,Project\nDrill,Pier 9"),
    ).rows;

    expect(row.changes).toEqual([{ field: "holder", before: "Pier 9", after: "Truck 4" }]);
  });

  test("namesakes are counted", () => {
    expect(marksOf("Name\nShovel\nShovel\nShovel", afterImport("Name\nShovel\nShovel"))).toEqual([
      "same",
      "same",
      "new",
    ]);
  });

  test("namesakes do not swap places when the sheet is sorted", () => {
    const inventory = afterImport("Name,Project\nShovel,Pier 9\nShovel,Mill Street");

    expect(marksOf("Name,Project\nShovel,Mill Street\nShovel,Pier 9", inventory)).toEqual([
      "same",
      "same",
    ]);
  });

  test("namesakes do not swap places when the crew has brought one to the other", () => {
    const file = "Name,Project\nShovel,Pier 9\nShovel,Mill Street";
    const inventory = afterImport(file);

    const moved = afterRecord(inventory, aTransfer({ toId: inventory.tools[1].holderId }));

    expect(marksOf(file, moved)).toEqual(["same", "same"]);
  });

  test.each([
    ["brand", "Name,Brand\nHammer drill,Makita", { brand: "Hilti" }],
    ["serial", "Name,Serial\nHammer drill,B2", { serialNumber: "A1" }],
  ])("a namesake with another %s is new", (_what, file, fields) => {
    expect(marksOf(file, having(aTool(fields)))).toEqual(["new"]);
  });

  test("a tool that had no code takes its row's", () => {
    const { tools } = afterImport("Name,Serial\nHammer drill,A1", having(aTool()));

    expect(tools).toMatchObject([{ id: "drill", serialNumber: "A1" }]);
  });

  test("a row that shares one code, but not the name or the serial, is skipped", () => {
    const inventory = having(aTool({ serialNumber: "A1", tagCode: "T7" }));

    const { errors } = planOf("Name,Serial,Barcode\nLadder,B2,T7", inventory);

    expect(errors).toEqual([{ row: 2, message: "Tag code T7 is already on Hammer drill." }]);
  });

  test("a row with the codes of two tools is skipped", () => {
    const inventory = having(
      aTool({ serialNumber: "A1" }),
      aTool({ id: "saw", name: "Saw", tagCode: "T7" }),
    );

    const { errors } = planOf("Name,Serial,Barcode\nHammer drill,A1,T7", inventory);

    expect(errors).toEqual([{ row: 2, message: "Tag code T7 is already on Saw." }]);
  });
});

describe("a row whose code is on another tool", () => {
  const inventory = having(aTool({ serialNumber: "A1", tagCode: "T7" }));
  const file = "Name,Serial,Barcode\nSaw,B2,T7";
  const mend = { dropsRepeatedCodes: true };

  test("can come in without that code", () => {
    expect(planOf(file, inventory, mend)).toMatchObject({
      rows: [{ mark: "new", tool: { serialNumber: "B2", tagCode: null } }],
      errors: [],
    });
  });

  test("is the same when it is mended a second time", () => {
    const { rows } = planOf(file, afterImport(file, inventory, mend), mend);

    expect(rows).toMatchObject([{ mark: "same" }]);
  });
});

describe("after an edit in the app", () => {
  function afterEdit(inventory, fields) {
    const [tool] = inventory.tools;
    return withTools(inventory, [withFormerIdentity(tool, { ...tool, ...fields, revision: 9 })]);
  }

  test.each([
    ["name", "Name\nShovel", { name: "Spade" }],
    ["name, of a tool with a code", "Name,Serial\nShovel,A1", { name: "Spade" }],
    ["brand", "Name,Brand\nShovel,Ames", { brand: "Fiskars" }],
    ["tag", "Name,Barcode\nShovel,T1", { tagCode: "T9" }],
  ])("to the %s, the same file changes nothing", (_what, file, fields) => {
    expect(marksOf(file, afterEdit(afterImport(file), fields))).toEqual(["same"]);
  });

  test("a renamed tool stands for one row, though the sheet has both of its names", () => {
    const inventory = afterEdit(afterImport("Name\nShovel"), { name: "Spade" });

    expect(marksOf("Name\nShovel\nSpade", inventory).sort()).toEqual(["new", "same"]);
  });

  test("a renamed tool takes its row's other news, and keeps its name", () => {
    const inventory = afterEdit(afterImport("Name\nShovel"), { name: "Spade" });

    const { tools } = afterImport("Name,Brand\nShovel,Ames", inventory);

    expect(tools).toMatchObject([{ name: "Spade", brand: "Ames" }]);
  });

  test("our export can give a tool its old name back", () => {
    const imported = afterImport("Name\nShovel");
    const file = inventoryCsv(imported.tools, imported);

    const { tools } = afterImport(file, afterEdit(imported, { name: "Spade" }));

    expect(tools).toMatchObject([{ name: "Shovel" }]);
  });

  test("a tool that no import wrote is not known by its old name", () => {
    const inventory = afterEdit(having(aTool({ name: "Shovel" })), { name: "Spade" });

    expect(marksOf("Name\nShovel", inventory)).toEqual(["new"]);
  });
});

describe("a second sheet", () => {
  const CORDS = "Name,Qty,Project\nCord,10,Pier 9\nCord,4,Oak School";

  test("headed Stock leaves an item one that comes back", () => {
    const { tools } = afterBoth("Name,Qty\nCord,14", "Name,Stock\nCord,12");

    expect(tools).toMatchObject([{ stock: { amount: 12, comesBack: true } }]);
  });

  test("can bring a counted item down to 1", () => {
    const { tools } = afterBoth("Name,Qty\nCord,14", "Name,Qty\nCord,1");

    expect(tools).toMatchObject([{ stock: { amount: 1 } }]);
  });

  test("keeps the amount of a row that is unticked", () => {
    const { rows } = planOf(CORDS, afterImport(CORDS), { ticks: [[3, false]] });

    expect(rows).toMatchObject([{ mark: "same" }]);
  });

  test("keeps the amount of a row whose quantity is blank", () => {
    const { tools } = afterBoth(CORDS, CORDS.replace("4", ""));

    expect(tools.find(({ stock }) => stock).stock.amount).toBe(14);
  });

  test("erases nothing with a blank cell", () => {
    const headings = "Name,Serial,Brand,Category,Project,Cost,Status";
    const inventory = afterImport(`${headings}\nDrill,A1,Hilti,Drills,Pier 9,$229,Broken`);

    expect(marksOf(`${headings}\nDrill,A1,,,,,`, inventory)).toEqual(["same"]);
  });

  test("erases no code with a blank cell", () => {
    const drill = aTool({ serialNumber: "A1", internalNumber: "17", tagCode: "T7" });

    expect(marksOf("Name,Serial,Barcode\nHammer drill,,", having(drill))).toEqual(["same"]);
  });

  test("moves a tool that nobody has handed over", () => {
    const inventory = afterBoth("Name,Project\nDrill,Pier 9", "Name,Project\nDrill,Mill Street");

    expect(holderName(holderOf(inventory.tools[0]), inventory)).toBe("Mill Street");
  });

  test("moves an amount without doubling it", () => {
    const inventory = afterBoth(
      "Name,Qty,Project\nCord,14,Pier 9",
      "Name,Qty,Project\nCord,10,Mill Street\nCord,4,Oak School",
    );

    expect(describeHolders(inventory.tools[0], inventory)).toBe("Mill Street: 10 · Oak School: 4");
  });

  test("ends a problem that the first sheet reported", () => {
    const { tools } = afterBoth("Name,Status\nDrill,Broken", "Name,Status\nDrill,OK");

    expect(brokenReportOf(tools[0])).toBeNull();
  });

  test("leaves a missing tool missing when it gives only another holder", () => {
    const { tools } = afterBoth(
      "Name,Project,Status\nDrill,Pier 9,Missing",
      "Name,Project\nDrill,Mill Street",
    );

    expect(isMissing(tools[0])).toBe(true);
  });

  test.each([
    ["a hand-over", "Name,Project\nDrill,Pier 9", aTransfer()],
    ["a report that it is broken", "Name,Status\nDrill,OK", aCheck({ result: "broken" })],
    ["a report that it is missing", "Name,Status\nDrill,OK", aCheck({ result: "not_here" })],
    ["sending it for repair", "Name,Status\nDrill,OK", aRepair()],
    ["a fix", "Name,Status\nDrill,Broken", aRepair({ setsInService: false, outcome: "fixed" })],
    ["a find", "Name,Status\nDrill,Missing", aCheck()],
    ["an amount", "Name,Qty\nCord,14", aStockChange()],
  ])("never overrides %s", (_what, file, record) => {
    expect(marksOf(file, afterRecord(afterImport(file), record))).toEqual(["same"]);
  });

  test("does not report a tool as broken that the crew has fixed", () => {
    const fix = aRepair({ setsInService: false, outcome: "fixed" });

    expect(marksOf("Name,Status\nHammer drill,Broken", afterRecord(having(aTool()), fix))).toEqual([
      "same",
    ]);
  });

  test("does not bring back a due date that the crew has met", () => {
    const file = "Name,Last Calibration,Next Calibration\nLaser,2026-02-01,2027-02-01";
    const passed = afterRecord(
      afterImport(file),
      aServiceEntry({ type: "calibration", date: "2027-01-20" }),
    );

    expect(dueOn(afterImport(file, passed).tools[0], new Map())).toEqual([]);
  });

  test("does not retire a tool again that an admin has restored", () => {
    const file = "Name,Status\nDrill,Stolen";
    const restored = applyChange(afterImport(file).tools[0], { type: "restore" }, at("08:00"));

    expect(marksOf(file, having(restored))).toEqual(["same"]);
  });

  test("restores no retired tool", () => {
    expect(marksOf("Name,Status\nHammer drill,OK", having(aRetiredTool()))).toEqual(["same"]);
  });
});

describe("an archived job", () => {
  const projects = byId([aProject({ status: "archived" })]);
  const file = "Name,Project\nHammer drill,Harbor Clinic";

  test("stays archived, and gets no twin", () => {
    expect(afterImport(file, anInventory({ projects })).projects).toEqual(projects);
  });

  test("has no amount moved to it", () => {
    const cords = afterImport("Name,Qty\nCord,14", anInventory({ projects }));

    expect(marksOf("Name,Qty,Project\nCord,14,Harbor Clinic", cords)).toEqual(["same"]);
  });

  test("has no tool moved to it", () => {
    expect(marksOf(file, anInventory({ projects, tools: [aTool()] }))).toEqual(["same"]);
  });
});

describe("of the first release's imports", () => {
  test("14 cords that came in as one tool become 14", () => {
    const { tools } = afterImport("Name,Qty\nCord,14", having(aTool({ name: "Cord" })));

    expect(tools).toMatchObject([{ id: "drill", stock: { amount: 14 } }]);
  });

  test("a stored run opens, with no id to undo it by", () => {
    const stored = {
      fileHash: "ab12",
      companyId: "acme",
      attempt: 1,
      columns: ["name"],
      lastRow: 4,
      isFinished: true,
      toolCount: 3,
      skipped: [],
      at: at("07:00"),
    };

    expect(importRunSchema.parse(stored)).toMatchObject({ id: null, toolCount: 3 });
  });
});
