import { activityCsv } from "@/domain/activity/activity-csv";
import { groupedByDay } from "@/domain/activity/days";
import type { HandOverRow } from "@/domain/activity/loads";
import { topTransferIdsOf } from "@/domain/activity/overtaken";
import { sentenceOf } from "@/domain/activity/sentences";
import { type Holder, NOBODY } from "@/domain/holders/holder";
import { byId } from "@/domain/mirror/mirror";
import { aCompany, aMember, anActivity, aProject, aTool } from "@/tests/support/builders";

const ANA: Holder = { type: "member", id: "ana" };
const YARD: Holder = { type: "project", id: "yard" };
const names = {
  company: aCompany(),
  members: byId([aMember({ id: "ana", name: "Ana" }), aMember({ id: "olga", name: "Olga" })]),
  projects: byId([
    aProject({ id: "yard", name: "Yard" }),
    aProject({ id: "clinic", name: "Clinic" }),
  ]),
  sameAs: new Map<string, string>(),
  toolById: (id: string) => aTool({ id, name: id }),
};

const aLoad = (fields: Partial<HandOverRow> = {}): HandOverRow => ({
  ...anActivity({ id: "load", toolId: null, text: null }),
  kind: "transfer",
  from: YARD,
  to: { type: "project", id: "clinic" },
  decidedBy: null,
  load: [
    { toolId: "drill", from: YARD, photoKeys: [] },
    { toolId: "saw", from: ANA, photoKeys: [] },
  ],
  ...fields,
});

test.each<[string, Partial<HandOverRow>]>([
  ["Ana moved them to Clinic", {}],
  ["Ana asked to take them", { kind: "request", to: ANA }],
  ["Ana returned them, confirmed by Olga", { to: NOBODY, decidedBy: "olga" }],
  ["Ana’s request to move them to Clinic was withdrawn", { kind: "withdrawn" }],
  ["Ana tried to move it to Clinic, but it was retired", { kind: "refused", load: [] }],
])("a row reads: %s", (sentence, fields) => {
  expect(sentenceOf(aLoad(fields), names, "USD")).toBe(sentence);
});

const listedToolIds = (load: HandOverRow, openLoadIds: string[] = []) =>
  groupedByDay([load], "at", openLoadIds).map(({ row }) => row.toolId);

test("a load is one row", () => {
  expect(listedToolIds(aLoad())).toEqual([null]);
});

test("an opened load lists its tools under it", () => {
  expect(listedToolIds(aLoad(), ["load"])).toEqual([null, "drill", "saw"]);
});

test("a load of which one tool was answered is that tool's row", () => {
  const load = aLoad({ load: [{ toolId: "saw", from: ANA, photoKeys: [] }] });

  expect(listedToolIds(load)).toEqual(["saw"]);
});

test("a load counts as the topmost transfer of each of its tools", () => {
  const earlier = aLoad({ id: "earlier", toolId: "saw", load: [] });

  expect([...topTransferIdsOf([aLoad(), earlier])]).toEqual(["load/drill", "load/saw"]);
});

test("an export has a line for each tool of a load, with that tool's origin", () => {
  const [, ...lines] = activityCsv([aLoad()], names).trim().split("\r\n");

  expect(lines).toEqual([
    expect.stringMatching(/,drill,.*,Yard,Clinic,Ana moved it from Yard to Clinic,/),
    expect.stringMatching(/,saw,.*,Ana,Clinic,Ana moved it to Clinic,/),
  ]);
});
