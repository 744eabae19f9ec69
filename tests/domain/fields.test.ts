import { parseInput } from "@/domain/app-error";
import { emailField, idField, nameField, optionalCodeField, textField } from "@/domain/fields";

describe.each([
  ["name", nameField, 80, "80 characters"],
  ["code", optionalCodeField, 1000, "1,000 characters"],
  ["text", textField, 4000, "4,000 characters"],
])("a %s", (_what, field, limit, words) => {
  test("is trimmed before it is measured", () => {
    expect(parseInput(field, ` ${"a".repeat(limit)}\n`)).toBe("a".repeat(limit));
  });

  test("past its limit is refused with the limit", () => {
    expect(() => parseInput(field, "a".repeat(limit + 1))).toThrow(words);
  });
});

test("a name of only spaces is no name", () => {
  expect(() => parseInput(nameField, "  ")).toThrow("Enter a name.");
});

test.each([
  ["double spaces", "Main  Street"],
  ["a line break", "Main\r\nStreet"],
  ["a tab", "Main\tStreet"],
  ["a no-break space", "Main\u00A0Street"],
  ["a NUL", "Main \0 Street\0"],
  ["a zero-width space", "\u200BMain Street"],
])("a name with %s is the same as the plain name", (_what, typed) => {
  expect(parseInput(nameField, typed)).toBe("Main Street");
});

test("a name's accents are stored one way, however they were typed", () => {
  expect(parseInput(nameField, "Pen\u0303a")).toBe("Pe\u00F1a");
});

test("a name of only invisible characters is no name", () => {
  expect(() => parseInput(nameField, "\0\u200B")).toThrow("Enter a name.");
});

test("a text keeps its lines and loses a NUL", () => {
  expect(parseInput(textField, "Cracked\0\n\tcase")).toBe("Cracked\n\tcase");
});

test("a blank code is stored as null", () => {
  expect(parseInput(optionalCodeField, "  ")).toBeNull();
});

test("an email address loses its capitals and spaces", () => {
  expect(parseInput(emailField, " Ana. Reyes@Example.com\n")).toBe("ana.reyes@example.com");
});

test.each(["o'brien@example.com", "ana+tools@mail.example.co.uk"])("%s is an address", (text) => {
  expect(parseInput(emailField, text)).toBe(text);
});

test.each(["ana", "ana@example.com,ben@example.com", "ana@example.com\r\nBcc: ben@example.com"])(
  "%j is not one address",
  (text) => {
    expect(() => parseInput(emailField, text)).toThrow("Enter an email address");
  },
);

test.each(["", "a/b", "..", "__name__", "a\n", "a".repeat(129)])("%j is not an id", (text) => {
  expect(() => parseInput(idField, text)).toThrow("not a valid id");
});
