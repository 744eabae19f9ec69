import { byId } from "@/domain/mirror/mirror";
import { aMember, aProject } from "@/tests/support/builders";
import { importedValues, previewOf } from "@/tests/support/import";

const withAna = { members: byId([aMember({ id: "ana", name: "Ana Reyes" })]) };
const ANA = { type: "member", id: "ana" };

test.each(["ana reyes", '"Reyes, Ana"', "ANA@example.com"])("%s is found in the crew", (person) => {
  expect(previewOf(`Name,Assigned To\nDrill,${person}`, withAna).tools[0].holder).toEqual(ANA);
});

test("a name that two members share is given to neither", () => {
  const members = byId([aMember({ id: "one" }), aMember({ id: "two" })]);

  expect(previewOf("Name,Assigned To\nDrill,Ana Reyes", { members }).newNames).toHaveLength(1);
});

test.each([
  ["Assigned to", "Oluwaseun Okoye", "person"],
  ["Assigned to", "Truck 4", "vehicle"],
  ["Location", "Maria Soto", "person"],
  ["Location", "Cedar Ridge", "job"],
  ["Location", "2504 Delta Warehouse", "job"],
  ["Location", "Bodega norte", "yard"],
])("under %s, %s is guessed to be a %s", (heading, name, kind) => {
  expect(importedValues("holder", `Name,${heading}\nDrill,${name}`)).toEqual([
    { type: "new", kind, name },
  ]);
});

test("a person and a place on one row are both kept", () => {
  const [tool] = previewOf("Name,Location,Assigned To\nDrill,Yard,Ana Reyes", withAna).tools;

  expect(tool).toMatchObject({ holder: ANA, at: { kind: "yard", name: "Yard" } });
});

test("the admin can say that a new name is someone who exists", () => {
  const { tools } = previewOf("Name,Location\nDrill,Annie R", withAna, {
    holders: [["annie r", ANA]],
  });

  expect(tools[0].holder).toEqual(ANA);
});

test("a truck's bare number is named after its column", () => {
  expect(importedValues("holder", "Name,Truck #\nDrill,4")).toMatchObject([{ name: "Truck 4" }]);
});

test("two spellings of a name are one new holder", () => {
  expect(previewOf("Name,Location\nDrill,Truck #4\nSaw,truck 4").newNames).toHaveLength(1);
});

test("an archived project's name makes no new project", () => {
  const projects = byId([aProject({ name: "Mill", status: "archived" })]);

  expect(previewOf("Name,Project\nDrill,Mill", { projects }).newNames).toEqual([]);
});

test("in our own export, the column alone says what a name is", () => {
  const file = "Name,Project,Toolhand status\nDrill,Truck wash,Assigned";

  expect(importedValues("holder", file)).toMatchObject([{ kind: "job" }]);
});
