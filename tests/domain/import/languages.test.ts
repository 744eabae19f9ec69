import { inventoryCsv } from "@/domain/import/exports";
import { guessColumns } from "@/domain/import/guess-columns";
import { DEFAULT_LOCALE, LANGUAGE_CODES, setLocaleSource } from "@/domain/language/locale";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { retireReasonSchema } from "@/domain/tools/tool";
import { aTool } from "@/tests/support/builders";
import { importedValues, previewOf, readSheet } from "@/tests/support/import";

const readIn = (language) => setLocaleSource(() => ({ language, region: "US" }));
afterEach(() => setLocaleSource(() => DEFAULT_LOCALE));

const PAIRS = LANGUAGE_CODES.flatMap((writer) => LANGUAGE_CODES.map((reader) => [writer, reader]));

test("an export is in the reader's language", () => {
  readIn("es");

  expect(inventoryCsv([aTool({ inServiceSince: 1 })], EMPTY_MIRROR)).toMatch(
    /Nombre,Categoría.*En reparación/s,
  );
});

describe.each(PAIRS)("an export made in %s and imported in %s", (writer, reader) => {
  function exported(tools) {
    readIn(writer);
    const file = inventoryCsv(tools, { ...EMPTY_MIRROR, sameAs: new Map() });
    readIn(reader);
    return file;
  }

  test("has every column recognized", () => {
    expect(guessColumns(readSheet(Buffer.from(exported([aTool()]))))).not.toContain(null);
  });

  test.each([
    ["available", {}],
    ["assigned", { holderType: "project", holderId: "yard" }],
    ["in_service", { inServiceSince: 1 }],
  ])("keeps the status %s", (status, fields) => {
    expect(previewOf(exported([aTool(fields)])).tools).toMatchObject([
      { status: { isInService: status === "in_service", retiredAs: null } },
    ]);
  });

  test.each(retireReasonSchema.options)("keeps a tool retired as %s", (reason) => {
    const tool = aTool({ retirement: { reason, at: 1 } });

    expect(previewOf(exported([tool])).tools).toMatchObject([{ status: { retiredAs: reason } }]);
  });
});

test.each(LANGUAGE_CODES)(
  "the first release's In service imports as in repair, in %s",
  (language) => {
    readIn(language);

    expect(importedValues("status", "Name,Toolhand status\nDrill,In service")).toMatchObject([
      { isInService: true },
    ]);
  },
);

test("the first release's export is read whole", () => {
  const file = `Name,Category,Description,Brand,Model,Serial number,Internal number,Tag code,Crew member,Project,Stock,Unit,Reorder level,Toolhand status
Screws,Supplies,Zinc,Acme,M4,S1,1,T1,,Main yard,1,each,0,Assigned`;

  expect(previewOf(file)).toMatchObject({
    columnsLeftOut: [],
    tools: [
      {
        stock: {
          amounts: [{ holder: { name: "Main yard" }, amount: 1 }],
          unit: "each",
          comesBack: false,
        },
      },
    ],
  });
});

test("a blank list that was filled in by hand is read as any other list", () => {
  expect(importedValues("serialNumber", "Name,Serial number,Toolhand status\nDrill,N/A,")).toEqual([
    null,
  ]);
});
