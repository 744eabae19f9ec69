import { IMPORT_FIELDS } from "@/domain/import/columns";
import { inventoryCsv } from "@/domain/import/exports";
import { guessColumns } from "@/domain/import/guess-columns";
import { importRunSchema } from "@/domain/import/import-run";
import { rowErrorOf } from "@/domain/import/repeated-codes";
import { DEFAULT_LOCALE, LANGUAGE_CODES, setLocaleSource } from "@/domain/language/locale";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { retireReasonSchema } from "@/domain/tools/tool";
import { fileHashOf } from "@/functions/import/file-hash";
import { hashOf } from "@/functions/shared/hash";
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
    expect(guessColumns(readSheet(Buffer.from(exported([aTool()]))))).toEqual(IMPORT_FIELDS);
  });

  test.each([
    ["available", {}],
    ["assigned", { holderType: "project", holderId: "yard" }],
    ["in_service", { inServiceSince: 1 }],
  ])("keeps the status %s", (status, fields) => {
    expect(previewOf(exported([aTool(fields)])).tools).toMatchObject([
      { isInService: status === "in_service", retiredAs: null },
    ]);
  });

  test.each(retireReasonSchema.options)("keeps a tool retired as %s", (reason) => {
    const tool = aTool({ retirement: { reason, at: 1 } });

    expect(previewOf(exported([tool])).tools).toMatchObject([{ retiredAs: reason }]);
  });
});

test.each(LANGUAGE_CODES)(
  "the first release's In service imports as in repair, in %s",
  (language) => {
    readIn(language);

    expect(importedValues("isInService", "Name,Toolhand status\nDrill,In service")).toEqual([true]);
  },
);

describe("a run's skipped row, for a Spanish reader", () => {
  const shown = (stored) =>
    importRunSchema.shape.skipped.parse([stored]).map(rowErrorOf)[0].message;
  beforeEach(() => readIn("es"));

  test("is put into Spanish from its codes and values", () => {
    const stored = { row: 3, field: "serialNumber", code: "S-2", owner: { row: 2 } };

    expect(shown(stored)).toBe("Número de serie S-2: ya está en la fila 2.");
  });

  test("still shows when the first release stored it in English", () => {
    const message = "Serial number S-2 is already on Old saw.";

    expect(shown({ row: 3, message })).toBe(message);
  });
});

test.each(LANGUAGE_CODES)(
  "a file with a broken row keeps the first release's hash, in %s",
  (language) => {
    const fault =
      "This row has more cells than there are headings. Put quotes around any cell that holds a comma.";
    const rows = [{ row: 2, cells: ["Drill", "Bosch", "red"], fault }];
    readIn(language);

    expect(fileHashOf(readSheet(Buffer.from("Name,Brand\nDrill,Bosch,red")))).toBe(
      hashOf(JSON.stringify({ headings: ["Name", "Brand"], rows })),
    );
  },
);
