import {
  openWorkplaceId,
  quickDestinations,
  returnDestination,
  returnOffered,
} from "@/domain/holders/destinations";
import { NOBODY } from "@/domain/holders/holder";
import { idsInHistoryOf, movementsOf } from "@/domain/holders/holder-history";
import { groupedByKind } from "@/domain/holders/project";
import { inventoryCsv } from "@/domain/import/exports";
import { byId } from "@/domain/mirror/mirror";
import { createToolSearch } from "@/domain/tool-search";
import { aCompany, aMember, aProject, at, aTool, aTransfer } from "@/tests/support/builders";

const clinic = aProject({ id: "clinic", name: "Harbor Clinic" });
const north = aProject({ id: "north", name: "North yard", kind: "yard" });
const south = aProject({ id: "south", name: "South yard", kind: "yard" });
const truck = aProject({ id: "truck", name: "Truck 4", kind: "vehicle" });

const withPlaces = (...projects) => ({
  company: aCompany(),
  members: byId([aMember({ id: "ana", name: "Ana Reyes" })]),
  people: new Map(),
  categories: new Map(),
  projects: byId(projects),
  sameAs: new Map([["harbour", "clinic"]]),
});
const place = (id) => ({ type: "project", id });
const ana = { type: "member", id: "ana" };

describe("a Return", () => {
  test("goes to nobody in a company with no yard", () => {
    expect(returnDestination(withPlaces(clinic, truck), [])).toEqual(NOBODY);
  });

  test("goes to the company's yard", () => {
    expect(returnDestination(withPlaces(clinic, south), [place("clinic")])).toEqual(place("south"));
  });

  test("passes over an archived yard", () => {
    const directory = withPlaces({ ...north, status: "archived" });

    expect(returnDestination(directory, [place("north")])).toEqual(NOBODY);
  });

  test("goes to the yard that was used last", () => {
    const recent = [ana, place("south"), place("north")];

    expect(returnDestination(withPlaces(north, south), recent)).toEqual(place("south"));
  });

  test("goes to the first yard by name until one has been used", () => {
    expect(returnDestination(withPlaces(south, north), [])).toEqual(place("north"));
  });

  test("is not offered for a tool that is at the yard", () => {
    const tools = [aTool({ holderType: "project", holderId: "north" })];

    expect(returnOffered({ tools, directory: withPlaces(north), myId: "ana" }, [])).toBeNull();
  });

  test("keeps its yard from being listed a second time", () => {
    const context = { tools: [aTool()], directory: withPlaces(north), myId: "ana" };

    expect(quickDestinations(context, [place("north")], place("north"))).toEqual([ana]);
  });
});

describe("the Projects tab", () => {
  test("lists jobs, then yards, then vehicles", () => {
    expect(groupedByKind([truck, north, clinic])).toEqual([
      "job",
      clinic,
      "yard",
      north,
      "vehicle",
      truck,
    ]);
  });

  test("has no heading for jobs alone", () => {
    expect(groupedByKind([clinic])).toEqual([clinic]);
  });
});

describe("the place where a person is working", () => {
  const drill = aTool({ holderType: "member", holderId: "ana", atId: "clinic" });

  test("is dropped when the tool goes to a place", () => {
    expect(openWorkplaceId(place("truck"), "clinic", withPlaces(clinic, truck))).toBeNull();
  });

  test("is dropped once it is archived", () => {
    expect(
      openWorkplaceId(ana, "clinic", withPlaces({ ...clinic, status: "archived" })),
    ).toBeNull();
  });

  test("follows a merge", () => {
    expect(openWorkplaceId(ana, "harbour", withPlaces(clinic))).toBe("clinic");
  });

  test.each(["harbor", "harbor clinic", "ana reyes", "ana clinic drill"])(
    "lets %p find the tool",
    (query) => {
      const catalog = { ...withPlaces(clinic), tools: [drill, aTool({ id: "other" })] };

      expect(createToolSearch().find(catalog, query)).toEqual([drill]);
    },
  );

  test("is in the export", () => {
    expect(inventoryCsv([drill], withPlaces(clinic))).toContain("Ana Reyes,Harbor Clinic");
  });
});

describe("a place's history", () => {
  const directionsOf = (...transfers) =>
    movementsOf("clinic", transfers, withPlaces(clinic)).map(({ direction }) => direction);
  const toAna = { toType: "member", toId: "ana" };

  test.each([
    ["handed to it", "came", { toId: "clinic" }],
    ["handed to a place that was merged into it", "came", { toId: "harbour" }],
    ["handed to someone who works there", "came", { ...toAna, atId: "clinic" }],
    ["taken from it", "went", { ...toAna, fromType: "project", fromId: "clinic" }],
    ["taken from someone who works there", "went", { toId: "truck", fromAtId: "clinic" }],
    ["that changes hands there", "stayed", { ...toAna, atId: "clinic", fromAtId: "clinic" }],
  ])("says that a tool %s %s", (_what, direction, fields) => {
    expect(directionsOf(aTransfer(fields))).toEqual([direction]);
  });

  test("leaves out a request, which has moved nothing", () => {
    expect(directionsOf(aTransfer({ state: "pending" }))).toEqual([]);
  });

  test("shows a transfer once when it is both queued and stored", () => {
    expect(directionsOf(aTransfer({ state: "queued" }), aTransfer())).toEqual(["came"]);
  });

  test("is newest first", () => {
    const later = aTransfer({ capturedAt: at("12:00"), toId: "truck", fromAtId: "clinic" });

    expect(directionsOf(aTransfer(), later)).toEqual(["went", "came"]);
  });

  test("is looked for under every id that was merged into it", () => {
    const sameAs = new Map([
      ["a", "b"],
      ["b", "clinic"],
      ["c", "truck"],
    ]);

    expect(idsInHistoryOf("clinic", { sameAs })).toEqual(["clinic", "a", "b"]);
  });
});
