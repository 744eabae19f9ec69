import { byId } from "@/domain/mirror/mirror";
import { aCategory, aMember, aProject, aTool } from "@/tests/support/builders";
import { importedValues, previewOf } from "@/tests/support/import";

const messagesOf = (file, company) => previewOf(file, company).errors.map(({ message }) => message);
const withAna = { members: byId([aMember({ id: "ana", name: "Ana Reyes" })]) };

test.each(["004200", "451234567890123456", "12E345"])("the code %s is kept as written", (code) => {
  expect(importedValues("serialNumber", `Name,Serial\nDrill,${code}`)).toEqual([code]);
});

test.each(["4.51234E+17", "4,51234E+17", "1E+12"])(
  "the serial %s is reported as rounded",
  (code) => {
    expect(messagesOf(`Name;Serial\nDrill;${code}`)).toEqual([expect.stringContaining("rounded")]);
  },
);

test("words for nothing give tools with no serial", () => {
  const rows = ["N/A", "n/a", "NIL", "Null", "-", "-"].map((serial) => `Drill,${serial}`);

  const serials = importedValues("serialNumber", ["Name,Serial", ...rows].join("\n"));

  expect(serials).toEqual([null, null, null, null, null, null]);
});

test("three shovels with no codes are three tools", () => {
  expect(previewOf("Name\nShovel\nShovel\nShovel").tools).toHaveLength(3);
});

test("a code repeated in the file names the other row", () => {
  expect(previewOf("Name,Serial\nDrill,ab-1\nSaw, AB-1 ").errors).toEqual([
    { row: 3, message: "Serial number AB-1 is already on row 2." },
  ]);
});

test("a code that the company has names the tool", () => {
  const tools = [aTool({ name: "Hammer drill", tagCode: "QR-1" })];

  expect(messagesOf("Name,Barcode\nSaw,qr-1", { tools })).toEqual([
    "Tag code qr-1 is already on Hammer drill.",
  ]);
});

test("a skipped row does not take its code from a later row", () => {
  expect(importedValues("name", "Name,Serial\n,A1\nSaw,A1")).toEqual(["Saw"]);
});

test("one row's serial may be another's internal number", () => {
  expect(messagesOf("Name,Serial,Asset #\nDrill,17,\nSaw,,17")).toEqual([]);
});

test.each([
  ["a name of 81 characters", `Name\n${"x".repeat(81)}`, "Name: Keep it to 80 characters."],
  [
    "stock that is no number",
    "Name,Stock\nScrews,lots",
    "Stock: Enter a number, like 40 or 12.50.",
  ],
  [
    "stock that reads two ways",
    "Name,Stock\nWire,1.250",
    "Stock: That reads two ways. Type 1250 or 1.25.",
  ],
  [
    "a broken formula",
    "Name,Serial\nDrill,#REF!",
    "Serial number holds the spreadsheet error #REF!.",
  ],
  ["totals", "Name,Price\nTotal,900", "This looks like a line of totals, not a tool."],
])("a row with %s says what is wrong", (_, file, message) => {
  expect(messagesOf(file)).toEqual([message]);
});

test.each(["ana reyes", '"Reyes, Ana"', "ANA@example.com"])("%s is found in the crew", (person) => {
  const [tool] = previewOf(`Name,Assigned To\nDrill,${person}`, withAna).tools;

  expect(tool.memberId).toBe("ana");
});

test("someone who is not in the company leaves the tool unassigned, and is listed", () => {
  expect(previewOf("Name,Assigned To\nDrill,Lee", withAna)).toMatchObject({
    tools: [{ memberId: null, project: null }],
    unknownCrew: ["Lee"],
  });
});

test("a name that two members share is given to neither", () => {
  const members = byId([aMember({ id: "one" }), aMember({ id: "two" })]);

  const [tool] = previewOf("Name,Assigned To\nDrill,Ana Reyes", { members }).tools;

  expect(tool.memberId).toBeNull();
});

test("a crew member comes before a project as the holder", () => {
  const [tool] = previewOf("Name,Assigned To,Location\nDrill,Ana Reyes,Yard", withAna).tools;

  expect(tool).toMatchObject({ memberId: "ana", project: null });
});

test("only categories that the company lacks are new, each once", () => {
  const categories = byId([aCategory({ name: "Drills" })]);

  const preview = previewOf("Name,Category\nA,drills\nB,Saws\nC,SAWS", { categories });

  expect(preview.newCategories).toEqual(["Saws"]);
});

test("an archived project's name makes a new project", () => {
  const projects = byId([aProject({ name: "Yard", status: "archived" })]);

  expect(previewOf("Name,Project\nDrill,Yard", { projects }).newProjects).toEqual(["Yard"]);
});
