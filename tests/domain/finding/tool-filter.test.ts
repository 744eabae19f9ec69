import {
  addressOf,
  countTools,
  filterAt,
  filterTools,
  isNarrowed,
  NO_FILTER,
  usefulChips,
} from "@/domain/tool-search";
import { standingsAmong } from "@/domain/tools/standing";
import { toolNumberOf } from "@/domain/tools/tool-number";
import {
  aCompany,
  aMember,
  aPhotoKey,
  aProject,
  aRetiredTool,
  aStock,
  aTool,
  at,
} from "@/tests/support/builders";
import { aBrokenTool, aMissingTool } from "@/tests/support/problem-builders";

const directory = {
  categories: new Map(),
  today: "2027-01-04",
  members: new Map([aMember(), aMember({ id: "gone", active: false })].map((m) => [m.id, m])),
  projects: new Map([["clinic", aProject()]]),
};

const tools = [
  aTool({ id: "mine", categoryId: "drills", holderType: "member", holderId: "ana" }),
  aTool({ id: "on-site", categoryId: "drills", holderType: "project", holderId: "clinic" }),
  aTool({ id: "stranded", holderType: "member", holderId: "gone" }),
  aTool({ id: "broken", inServiceSince: at("07:00") }),
  aTool({ id: "screws", stock: aStock({ amount: 1 }) }),
  aRetiredTool({ id: "retired", categoryId: "drills", holderType: "member", holderId: "ana" }),
];

test.each([
  [{}, ["mine", "on-site", "stranded", "broken", "screws"]],
  [{ categoryId: "drills" }, ["mine", "on-site"]],
  [{ categoryId: "drills", showRetired: true }, ["mine", "on-site", "retired"]],
  [{ categoryId: "drills", holder: { type: "project", id: "clinic" } }, ["on-site"]],
  [{ holder: { type: "member", id: "ana" } }, ["mine"]],
  [{ status: "in_service" }, ["broken"]],
  [{ status: "retired" }, ["retired"]],
  [{ status: "lowStock" }, ["screws"]],
  [{ status: "needsHolder" }, ["stranded"]],
])("the filter %j keeps %j", (chips, ids) => {
  const kept = filterTools(tools, { ...NO_FILTER, ...chips }, directory);

  expect(kept.map(({ id }) => id)).toEqual(ids);
});

test("a filter matches any of a tool's standings, not only its worst", () => {
  const tool = aBrokenTool({ inServiceSince: at("07:00") });

  expect(filterTools([tool], { ...NO_FILTER, status: "broken" }, directory)).toEqual([tool]);
});

test("only the standings that some tool has are offered", () => {
  const facts = { ...directory, company: aCompany() };

  expect(standingsAmong([aTool(), aMissingTool()], facts)).toEqual(["missing", "available"]);
});

test.each(["lowStock", "needsHolder"])("the address %s=yes filters by that standing", (flag) => {
  expect(filterAt({ [flag]: "yes" }).status).toBe(flag);
});

test("the counts leave retired tools out", () => {
  expect(countTools(tools, directory, "ana")).toEqual({
    all: 5,
    withMe: 1,
    inService: 1,
    lowStock: 1,
    needsHolder: 1,
    noPhoto: 5,
  });
});

describe("the rarer chips", () => {
  const plain = aTool({ photoKeys: [aPhotoKey()] });
  const { today } = directory;

  test("a company of fresh, photographed tools with no tags gets none", () => {
    expect(usefulChips([plain], today)).toEqual({
      notSeenFor: false,
      noTag: false,
      noPhoto: false,
    });
  });

  test("an imported tool brings No tag and No photo", () => {
    expect(usefulChips([aTool()], today)).toMatchObject({ noTag: true, noPhoto: true });
  });

  test("the first tag brings No tag", () => {
    expect(usefulChips([plain, { ...plain, tagCode: "QR-1" }], today).noTag).toBe(true);
  });

  test("a tool that goes unseen for 30 days brings Last seen", () => {
    expect(usefulChips([plain], "2027-02-04").notSeenFor).toBe(true);
  });

  test("a retired tool brings none", () => {
    expect(usefulChips([aRetiredTool()], today).noPhoto).toBe(false);
  });
});

test("a chip narrows the list", () => {
  expect(isNarrowed({ ...NO_FILTER, status: "lowStock" })).toBe(true);
});

test("showing retired tools does not narrow the list", () => {
  expect(isNarrowed({ ...NO_FILTER, showRetired: true })).toBe(false);
});

test.each([
  [{ serialNumber: "DW-4471", internalNumber: "42" }, "No. 42"],
  [{ serialNumber: "DW-4471", tagCode: "QR-0012" }, "Tag QR-0012"],
  [{ serialNumber: "DW-4471", tagCode: "https://tags.example/t?id=17" }, "Serial DW-4471"],
  [{ serialNumber: "010071234500012521AB77" }, "Serial …2521AB77"],
  [{}, null],
])("a tool with %j is told apart as %j", (codes, number) => {
  expect(toolNumberOf(aTool(codes))).toBe(number);
});

test.each([
  {},
  { text: "1/2 in drill" },
  { categoryId: "drills" },
  { holder: { type: "member", id: "ana" } },
  { holder: { type: "project", id: "clinic" } },
  { status: "in_service" },
  { status: "missing", showRetired: true },
])("the filter %j comes back whole from its address", (part) => {
  const filter = { ...NO_FILTER, ...part };

  expect(filterAt(addressOf(filter))).toEqual(filter);
});

test("the parts of an address that make no sense are dropped", () => {
  const address = { search: "saw", status: "borrowed", lowStock: "no", category: ["a", "b"] };

  expect(filterAt(address)).toEqual({ ...NO_FILTER, text: "saw" });
});
