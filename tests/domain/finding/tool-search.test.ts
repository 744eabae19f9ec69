import { createToolSearch } from "@/domain/tool-search";
import { createFinder } from "@/stores/finder";
import { aCategory, aMember, aProject, aTool } from "@/tests/support/builders";

const byId = (...things) => new Map(things.map((thing) => [thing.id, thing]));

const aCatalog = (tools, fields = {}) => ({
  tools,
  people: new Map(),
  members: byId(aMember({ name: "José O'Neil" })),
  projects: byId(aProject()),
  categories: byId(aCategory({ name: "Cordless" })),
  ...fields,
});

const drill = aTool({
  brand: "DeWalt",
  model: "DCD-996",
  categoryId: "drills",
  holderType: "member",
  holderId: "ana",
  serialNumber: "DW-4471",
  internalNumber: "T 0042",
  tagCode: "QR0012",
});
const saw = aTool({ id: "saw", name: "Circular saw", holderType: "project", holderId: "clinic" });

const find = (query, tools = [saw, drill]) => createFinder().search(aCatalog(tools), query).tools;
const namesFound = (query, ...names) =>
  find(
    query,
    names.map((name) => aTool({ name })),
  ).map(({ name }) => name);

test.each([
  ["name", "hammer"],
  ["brand", "dewalt"],
  ["model", "dcd996"],
  ["category", "cordless"],
  ["holder", "o’neil"],
  ["serial number", "DW-4471"],
  ["serial number without its dash", "dw4471"],
  ["serial number's end", "471"],
  ["internal number", "t-0042"],
  ["tag code", "qr-0012"],
])("a tool is found by its %s", (_field, query) => {
  expect(find(query)).toEqual([drill]);
});

test("a tool is found by its project", () => {
  expect(find("harbor")).toEqual([saw]);
});

test("words may come in any order and from any field", () => {
  expect(find("4471 drill dewalt")).toEqual([drill]);
});

test("every word must be found", () => {
  expect(find("hammer saw")).toEqual([]);
});

test.each(["JOSE", "hämmer"])("case and accents are ignored in %s", (query) => {
  expect(find(query)).toEqual([drill]);
});

test("a letter with a stroke is found by the plain letter", () => {
  expect(namesFound("mlot sorensen", "Młot Sørensen")).toHaveLength(1);
});

test("a name in another script is found", () => {
  expect(namesFound("дрель", "Дрель", "Пила")).toEqual(["Дрель"]);
});

test.each(["", "  ", "(*"])("%j keeps every tool", (query) => {
  expect(find(query)).toEqual([saw, drill]);
});

test("tools with a word that starts so come before those that only contain it", () => {
  expect(namesFound("saw", "Jigsaw", "Table saw")).toEqual(["Table saw", "Jigsaw"]);
});

describe("a typo", () => {
  test.each(["hamer", "hammmer", "hanmer", "hamemr", "jammer", "ahmmer", "cordlss", "cirdle"])(
    "is forgiven in %s",
    (query) => {
      expect(find(query)).toEqual([drill]);
    },
  );

  test("is not forgiven twice in one word", () => {
    expect(find("hanmir")).toEqual([]);
  });

  test("is not suspected in a word that is known as it stands", () => {
    expect(namesFound("sander", "Sander", "Bander")).toEqual(["Sander"]);
  });

  test.each(["4472", "dw-4417", "dcd997"])("never lets the number %s find another", (query) => {
    expect(find(query)).toEqual([]);
  });
});

test("a fraction is not the number made of its digits", () => {
  expect(namesFound("12", "Wrench 1/2 in", "Saw 12 in", "Pump 1.2 hp")).toEqual(["Saw 12 in"]);
});

describe("after a change", () => {
  const before = aCatalog([saw, drill]);

  function findAfter(changes, query) {
    const search = createToolSearch();
    search.find(before, query);
    return search.find({ ...before, ...changes }, query);
  }

  test("an edited tool is found by its new name", () => {
    const renamed = { ...saw, name: "Track saw" };

    expect(findAfter({ tools: [drill, renamed] }, "track")).toEqual([renamed]);
  });

  test("a renamed project's tools are found by the new name", () => {
    expect(findAfter({ projects: byId(aProject({ name: "Pier 9" })) }, "pier")).toEqual([saw]);
  });

  test("a renamed project's tools are not found by the old name", () => {
    expect(findAfter({ projects: byId(aProject({ name: "Pier 9" })) }, "harbor")).toEqual([]);
  });

  test("a renamed member's tools are found by the new name", () => {
    expect(findAfter({ members: byId(aMember({ name: "Pepe" })) }, "pepe")).toEqual([drill]);
  });

  test("a renamed category's tools are found by the new name", () => {
    expect(findAfter({ categories: byId(aCategory({ name: "Battery" })) }, "batt")).toEqual([
      drill,
    ]);
  });
});
