import { formatDate, formatWeekday } from "@/domain/language/dates";
import { DEFAULT_LOCALE, LANGUAGES, localeFor, setLocaleSource } from "@/domain/language/locale";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";

const readAs = (language, region) => setLocaleSource(() => ({ language, region }));
afterEach(() => setLocaleSource(() => DEFAULT_LOCALE));

describe.each(Object.entries(LANGUAGES).filter(([code]) => code !== "en"))(
  "the catalog %s",
  (_code, { catalog }) => {
    const entries = Object.entries(catalog);

    test("translates every sentence", () => {
      expect(entries.filter(([, translation]) => translation === "")).toEqual([]);
    });

    test("keeps every value that a sentence shows", () => {
      // A singular may spell its count out.
      const valuesIn = (text) => [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort().join();

      expect(
        entries.filter(([english, translation]) => valuesIn(english) !== valuesIn(translation)),
      ).toEqual([]);
    });
  },
);

describe("the language", () => {
  const device = ["fr", "es", "en"].map((languageCode) => ({ languageCode, regionCode: "CA" }));

  test("is the first of the device's that Toolhand has", () => {
    expect(localeFor(device, null)).toEqual({ language: "es", region: "CA" });
  });

  test("is the user's own choice if they made one", () => {
    expect(localeFor(device, "en").language).toBe("en");
  });

  test("is English on a device that has none of Toolhand's", () => {
    expect(localeFor([{ languageCode: "pl", regionCode: null }], null)).toEqual(DEFAULT_LOCALE);
  });
});

test.each(["$t(Today)", "{{count}}", "$& $1", "<b>&amp;", "C:\\x41"])(
  "a user's %s stays as typed",
  (name) => {
    expect(t("{{name}} has {{count}} tools", { name, count: 2 })).toBe(`${name} has 2 tools`);
  },
);

test("a count of one takes the singular", () => {
  expect(t("{{count}} tools", { count: 1, defaultValue_one: "1 tool" })).toBe("1 tool");
});

test.each([
  ["MX", "12,500.5"],
  ["CO", "12.500,5"],
])("a number in Spanish in %s is %s", (region, written) => {
  readAs("es", region);

  expect(formatNumber(12_500.5)).toBe(written);
});

test.each([
  ["en", "US", "Jan 4, 2027"],
  ["en", "GB", "4 Jan 2027"],
  ["es", "MX", "4 ene 2027"],
])("a date in %s-%s is %s", (language, region, written) => {
  readAs(language, region);

  expect(formatDate(new Date(2027, 0, 4).getTime())).toBe(written);
});

test("a weekday that stands alone in Spanish begins with a capital", () => {
  readAs("es", "MX");

  expect(formatWeekday(new Date(2027, 0, 4).getTime())).toBe("Lunes");
});
