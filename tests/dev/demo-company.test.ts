import sharp from "sharp";

import { minutesAgo } from "@/dev/demo/calendar";
import { DEMO_COMPANY_ID } from "@/dev/demo/company";
import { HISTORIES } from "@/dev/demo/histories";
import { DEMO_LOGINS } from "@/dev/demo/logins";
import { seedDemoCompany } from "@/dev/demo/seed";
import { isLoad, splitByTool } from "@/domain/activity/loads";
import { overdueKindOf } from "@/domain/due/due";
import { dayOf } from "@/domain/language/dates";
import { dayIn } from "@/domain/company/time-zone";
import { byId } from "@/domain/mirror/mirror";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { crossedTransferIds, transferSchema } from "@/domain/records/kinds/transfer";
import { isLowStock } from "@/domain/stock/stock";
import { ROW_KINDS } from "@/domain/to-do/to-do";
import { codesOf } from "@/domain/tools/codes";
import { companyData, typed } from "@/functions/collections";
import { createBackend } from "@/functions/create-backend";
import { noStoreChecker } from "@/functions/plan/receipt-checker";
import { findTakenCodes } from "@/functions/shared/code-claims";
import { findOrMakeUser } from "@/functions/sign-in/accounts";
import { rowsFor } from "@/tests/support/to-do";

const backend = createBackend(noStoreChecker);
const data = companyData(backend.db, DEMO_COMPANY_ID);
const readAll = async (collection) => (await collection.get()).docs.map((doc) => doc.data());
const idsOf = (items) => items.map(({ id }) => id);
let tools, transfers;

async function storedWidthOf(key) {
  const reply = await fetch(await backend.bucket.signDownload(key, 600_000));
  return (await sharp(Buffer.from(await reply.arrayBuffer())).metadata()).width;
}

beforeAll(async () => {
  await seedDemoCompany(backend);
  tools = await readAll(data.tools);
  transfers = await readAll(typed(data.company.collection("transfers"), transferSchema));
});

test.each(DEMO_LOGINS)("$email signs in as the seeded user", async ({ id, email }) => {
  expect(await findOrMakeUser(backend.db, email)).toBe(id);
});

test("every code is claimed by its tool", async () => {
  const codes = tools.flatMap((tool) =>
    codesOf(tool).map((code) => ({ ...code, toolId: tool.id })),
  );

  const taken = await backend.db.runTransaction((reads) => findTakenCodes(reads, data, codes));

  expect(taken).toEqual(codes);
});

test("every photo is in the bucket at both sizes", async () => {
  const keys = [...tools, ...transfers].flatMap(({ photoKeys }) => photoKeys);

  const widths = await Promise.all(
    keys.map((key) => Promise.all([key, thumbnailKeyOf(key)].map(storedWidthOf))),
  );

  expect(new Set(widths.map(String))).toEqual(new Set(["1600,480"]));
});

test("every history belongs to a tool", () => {
  expect(idsOf(tools)).toEqual(expect.arrayContaining(Object.keys(HISTORIES)));
});

test("exactly one pair of transfers crossed", () => {
  const applied = transfers.filter(({ state }) => state === "applied");

  const crossed = tools.flatMap(({ id }) => [
    ...crossedTransferIds(applied.filter(({ toolId }) => toolId === id)),
  ]);

  expect(crossed.sort()).toEqual(["reciprocating-saw-transfer-2", "reciprocating-saw-transfer-3"]);
});

test.each([
  ["pending", "rotary-laser-transfer-1"],
  ["declined", "mitre-saw-transfer-2"],
])("one request is %s", (state, id) => {
  expect(idsOf(transfers.filter((transfer) => transfer.state === state))).toEqual([id]);
});

test.each([
  ["in_service", ["rotary-laser-2"]],
  ["retired", ["old-grinder", "stolen-generator", "stolen-saw"]],
])("the tools that are %s are %j", (status, ids) => {
  expect(idsOf(tools.filter((tool) => tool.status === status))).toEqual(ids);
});

test("the feed has one count", async () => {
  expect((await readAll(data.activity)).filter(({ kind }) => kind === "count")).toHaveLength(1);
});

test("the feed has two loads, of three tools each", async () => {
  const loads = (await readAll(data.activity)).filter(
    (row) => isLoad(row) && row.kind === "transfer",
  );

  expect(loads.map((row) => splitByTool(row).length)).toEqual([3, 3]);
});

// Refused work is in a phone's own queue, which no seed can fill.
test("the test logins see every other kind of row on To do", async () => {
  const company = (await data.company.get()).data();
  const [members, people, projects, categories] = await Promise.all(
    [data.members, data.people, data.projects, data.categories].map(async (each) =>
      byId(await readAll(each)),
    ),
  );
  const requests = await readAll(data.requests);
  const facts = {
    company,
    members,
    people,
    projects,
    categories,
    tools,
    requests,
    now: Date.now(),
    today: dayIn(company.timeZone, Date.now()),
  };

  const rows = DEMO_LOGINS.filter(({ id }) => members.has(id)).flatMap(({ id }) =>
    rowsFor(members.get(id), facts),
  );

  const shown = new Set(rows.map(({ kind }) => kind));
  expect(ROW_KINDS.filter((kind) => !shown.has(kind))).toEqual(["refusedWork"]);
});

test("two consumables are low", () => {
  expect(idsOf(tools.filter(({ stock }) => isLowStock(stock)))).toEqual([
    "deck-screws",
    "saw-blades",
  ]);
});

test("today's work still falls today when seeded just after midnight", () => {
  const now = new Date(2027, 0, 5, 0, 10).getTime();

  expect(new Date(minutesAgo(240)(now)).getDate()).toBe(5);
});

test("there is a place of each kind", async () => {
  const kinds = (await readAll(data.projects)).map(({ kind }) => kind);

  expect(new Set(kinds)).toEqual(new Set(["job", "yard", "vehicle"]));
});

test("a person with no login holds a tool", async () => {
  const [person] = await readAll(data.people);

  expect(tools).toContainEqual(
    expect.objectContaining({ holderType: "person", holderId: person.id }),
  );
});

test("a tool is overdue in each way, maintenance aside", async () => {
  const categories = new Map((await readAll(data.categories)).map((each) => [each.id, each]));

  const kinds = tools.flatMap(
    (tool) => overdueKindOf(tool, { categories, today: dayOf(Date.now()) }) ?? [],
  );

  expect(kinds.sort()).toEqual(["calibration", "inspection", "loan", "rental"]);
});
