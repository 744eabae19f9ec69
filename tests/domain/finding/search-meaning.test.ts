import { byId } from "@/domain/mirror/mirror";
import { mentions } from "@/domain/tool-search/mentions";
import { createFinder } from "@/stores/finder";
import { aMember, aProject, aTool } from "@/tests/support/builders";

/** A tool is a name or its fields. Each holder's id is its name. */
function search(query, tools, { people = [], places = [] } = {}) {
  const catalog = {
    tools: tools.map((tool, at) =>
      aTool({ id: `tool-${at}`, ...(typeof tool === "string" ? { name: tool } : tool) }),
    ),
    people: new Map(),
    members: byId(people.map((name) => aMember({ id: name, name }))),
    projects: byId(places.map((name) => aProject({ id: name, name }))),
    categories: new Map(),
  };
  return createFinder().search(catalog, query);
}

const namesOf = (tools) => tools.map(({ name }) => name);
const namesFound = (query, tools, holders) => namesOf(search(query, tools, holders).tools);
const atPlace = (holderId, fields) => ({ holderType: "project", holderId, ...fields });
const withPerson = (holderId, fields) => ({ holderType: "member", holderId, ...fields });

describe("a place's name", () => {
  const places = [
    ...["Building A", "Building B", "Building B Annex", "Lot 4", "Lot 4A", "Lot 14", "Lot 42"],
    ...["Oak Street", "Elm Street", "Riverside Phase 2 Unit 7", "Riverside Phase 7 Unit 2"],
  ];
  const lookalike = {
    brand: "Bosch",
    model: "B-4 Oak",
    serialNumber: "4471",
    description: "Case C, 5 bits",
  };
  const tools = places.map((place) => atPlace(place, { name: "Circular saw", ...lookalike }));
  const holdersFound = (query) =>
    search(query, tools, { places }).tools.map(({ holderId }) => holderId);

  test.each(places)("%s finds that place's tools alone", (place) => {
    expect(holdersFound(place)).toEqual([place]);
  });

  test.each([
    ["lot #4", "Lot 4"],
    ["LOT-4", "Lot 4"],
    ["lot4", "Lot 4"],
    ["saw lot 4", "Lot 4"],
    ["building b bosch", "Building B"],
    ["bulding b", "Building B"],
    ["unit 7", "Riverside Phase 2 Unit 7"],
  ])("is recognised in %j", (query, place) => {
    expect(holdersFound(query)).toEqual([place]);
  });

  test.each(["Building C", "Lot 5"])("%s, which does not exist, finds nothing", (query) => {
    expect(holdersFound(query)).toEqual([]);
  });

  test("that is half typed finds its tools", () => {
    expect(holdersFound("elm str")).toEqual(["Elm Street"]);
  });

  test("also finds a tool that is called so", () => {
    expect(namesFound("building b", ["Building B key"], { places })).toEqual(["Building B key"]);
  });
});

describe("zeros before a place's number", () => {
  function placesFound(query, places) {
    const tools = places.map((place) => atPlace(place, { name: "Saw" }));
    return search(query, tools, { places }).tools.map(({ holderId }) => holderId);
  }

  test.each([
    ["lot 4", "Lot 04"],
    ["lot 04", "Lot 4"],
    ["saw lot4", "Lot 004"],
    ["24-17", "24-017 Clinic"],
    ["0412", "0412 Main Street"],
  ])("need not match: %j finds %s", (query, place) => {
    expect(placesFound(query, [place, "Lot 40", "Lot 104", "Lot 04 North"])).toEqual([place]);
  });

  test("tell two places apart if nothing else does", () => {
    expect(placesFound("lot 04", ["Lot 4", "Lot 04"])).toEqual(["Lot 04"]);
  });

  test("need not be typed in a list of places", () => {
    expect(["Lot 04", "Lot 14"].filter((name) => mentions(name, "lot 4"))).toEqual(["Lot 04"]);
  });
});

describe("a numbered tool", () => {
  const drills = Array.from({ length: 31 }, (_, at) =>
    atPlace("Lot 3", { name: `Drill ${at + 1}`, serialNumber: `31-3-1${at}` }),
  );

  test.each(["Drill 1", "Drill 3", "Drill 31"])("%s is found alone", (name) => {
    expect(namesFound(name, drills, { places: ["Lot 3"] })).toEqual([name]);
  });

  test.each(["Pump 03", "Pump #3", "Pump No. 3"])("%s is found as pump 3", (name) => {
    expect(namesFound("pump 3", [name, { name: "Pump 4", internalNumber: "T-3" }])).toEqual([name]);
  });

  test("is found by its letter", () => {
    expect(namesFound("ladder l", ["Ladder K", "Ladder L"])).toEqual(["Ladder L"]);
  });

  test("is found by its internal number without the padding", () => {
    const tools = [
      { name: "Grinder", internalNumber: "T-0042" },
      { name: "Big grinder", internalNumber: "T-0420" },
    ];

    expect(namesFound("grinder 42", tools)).toEqual(["Grinder"]);
  });

  test("a size is found wherever a name has it", () => {
    const ladders = ["Ladder 6 ft", "6ft step ladder", "Ladder 16 ft"];

    expect(namesFound("ladder 6", ladders)).toEqual(["Ladder 6 ft", "6ft step ladder"]);
  });
});

describe("a member who holds nothing", () => {
  test.each([
    ["Mario", "Maria"],
    ["Dan", "Dana"],
    ["Jon", "Joan"],
    ["Ana", "Diana"],
    ["Eric Ruiz", "Erica Ruiz"],
  ])("%s is not shown the tools of %s", (name, other) => {
    expect(namesFound(name, [withPerson(other)], { people: [name, other] })).toEqual([]);
  });

  test("is not taken for a misread code", () => {
    const found = search("Bob", [{ serialNumber: "44808" }], { people: ["Bob Roe"] });

    expect(found.suggestions).toEqual([]);
  });

  test("is not found inside a tool's name", () => {
    expect(namesFound("tim", ["Multimeter"], { people: ["Tim Roe"] })).toEqual([]);
  });

  test("is not found at the start of a description's word", () => {
    const tools = [{ description: "Marked with red paint" }];

    expect(namesFound("mark", tools, { people: ["Mark Roe"] })).toEqual([]);
  });

  test("does not hide the tools whose name starts the same", () => {
    expect(namesFound("jack", ["Jackhammer"], { people: ["Jack Roe"] })).toEqual(["Jackhammer"]);
  });
});

test.each([
  ["batteries", "Battery 5 Ah"],
  ["battery", "AA batteries"],
  ["saws", "Jigsaw"],
  ["wrenches", "Pipe wrench"],
  ["knives", "Putty knife"],
  ["shelves", "Van shelf"],
  ["niveles", "Nivel láser"],
  ["luces", "Luz de obra"],
  ["1/2", "Impact wrench ½″"],
  ["½", 'Impact wrench 1/2"'],
  ["4-1/2", "Grinder 4½ in"],
  ["18v", "Drill 18 V"],
  ["18 v", "Drill 18V"],
  ["2x4", "Clamp 2×4"],
  ["m18 fuel", "M18™ FUEL® drill"],
  ["black and decker", "Black+Decker drill"],
  ["drill 18", "M18 drill"],
  ["sds-max", "SDS Max bit"],
])("%j finds %s with no correction", (query, name) => {
  expect(search(query, [name, "Shovel"])).toMatchObject({
    tools: [{ name }],
    correctedQuery: null,
  });
});

test("a tool is found at every keystroke of its name, brand, holder and serial", () => {
  const tool = withPerson("Dana Ruiz", {
    name: "Hammer drill",
    brand: "DeWalt",
    serialNumber: "447190",
  });
  const keystrokes = ["dewalt drill", "dana ruiz hammer drill", "447190"].flatMap((query) =>
    Array.from(query, (_, at) => query.slice(0, at + 1)),
  );

  const misses = keystrokes.filter(
    (typed) => namesFound(typed, [tool], { people: ["Dana Ruiz"] }).length === 0,
  );

  expect(misses).toEqual([]);
});

describe("a description", () => {
  const blade = { name: "Blade", description: "Spare for the masonry saw" };

  test("is searched", () => {
    expect(namesFound("masonry", [blade, "Table saw"])).toEqual(["Blade"]);
  });

  test("counts for less than a name", () => {
    expect(namesFound("saw", [blade, "Table saw"])).toEqual(["Table saw", "Blade"]);
  });
});

test.each([
  ["Rotary hamer", "Rotary hammer"],
  ["tablesaw", "table saw"],
  ["bateries", "battery"],
])("the correction of %j is reported as %j", (query, corrected) => {
  expect(search(query, ["Rotary hammer", "Table saw", "Battery"]).correctedQuery).toBe(corrected);
});

describe("what Scan would find", () => {
  test.each([
    ["042100005264", "04252614"],
    ["T-0042", "]A0T-0042"],
    ["AB77", "(01)00712345000125(21)AB77"],
    ["PE\u00d1A-1", "PEN\u0303A-1"],
  ])("stored %j is found by %j", (serialNumber, query) => {
    expect(namesFound(query, [{ name: "Saw", serialNumber }, "Shovel"])).toEqual(["Saw"]);
  });

  test("comes before a tool that has the code as a part of its own", () => {
    const tools = [
      { name: "Drill", serialNumber: "44712" },
      { name: "Saw", serialNumber: "4471" },
    ];

    expect(namesFound("4471", tools)).toEqual(["Saw", "Drill"]);
  });

  test("is only suggested when Scan would only suggest it", () => {
    const found = search("DW-4417", [{ name: "Saw", serialNumber: "DW-4471" }]);

    expect(found).toMatchObject({ tools: [], suggestions: [{ name: "Saw" }] });
  });
});

test("a list of places does not show Building A for Building B", () => {
  const shown = ["Building A", "Building B"].filter((name) => mentions(name, "building b"));

  expect(shown).toEqual(["Building B"]);
});
