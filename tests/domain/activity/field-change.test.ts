import { describeChange, storedChangeSchema } from "@/domain/activity/field-change";
import { DEFAULT_LOCALE, setLocaleSource } from "@/domain/language/locale";

beforeEach(() => setLocaleSource(() => ({ language: "es", region: "AR" })));
afterEach(() => setLocaleSource(() => DEFAULT_LOCALE));

const read = (stored) => describeChange(storedChangeSchema.parse(stored));

test("a change is shown in the reader's language and numbers", () => {
  expect(read({ field: "amount", before: 0, after: 12500.5 })).toBe("Cantidad: 0 → 12.500,5");
});

test.each([
  ["Marca: nada → Hilti", { label: "Brand", before: null, after: "Hilti" }],
  ["Modelo: 1,000 → 2.5", { label: "Model", before: "1,000", after: "2.5" }],
  ["Cantidad: -12.500,5 → nada", { label: "Amount", before: "-12,500.5", after: null }],
  ["Fotos: 1 → 2, 1 nueva", { label: "Photos", before: "1 photo", after: "2 photos, 1 new" }],
  [
    "Fotos: en otro orden",
    { label: "Photos", before: "2 photos", after: "2 photos, in a new order" },
  ],
])("a change that the first release stored in English reads: %s", (words, stored) => {
  expect(read(stored)).toBe(words);
});

test("an unknown label is shown as it was stored", () => {
  expect(read({ label: "Colour", before: "Red", after: "Blue" })).toBe("Colour: Red → Blue");
});
