import { companySchema } from "@/domain/company/company";
import { currencySchema } from "@/domain/company/currency";
import { DEFAULT_LOCALE, setLocaleSource } from "@/domain/language/locale";
import { formatCents } from "@/domain/language/numbers";
import { serviceFormOf } from "@/domain/records/service-log";
import { typedCentsField } from "@/domain/typed-amount";
import { aCompany, aRepair } from "@/tests/support/builders";

const readIn = (region, language = "es") => setLocaleSource(() => ({ language, region }));
afterEach(() => setLocaleSource(() => DEFAULT_LOCALE));

const refusalOf = (typed, currency) =>
  typedCentsField(currency).safeParse(typed).error?.issues[0].message;

test("a company that was stored with no currency has US dollars", () => {
  const stored = { ...companySchema.encode(aCompany()), currency: undefined };

  expect(companySchema.parse(stored).currency).toBe("USD");
});

test.each(["US", "MX", "AR", "CL", "CR", "PE", "PY", "ES"])(
  "a cost in any currency, as region %s shows it, can be typed back in",
  (region) => {
    readIn(region);

    for (const currency of currencySchema.options) {
      expect(typedCentsField(currency).parse(formatCents(1_250_000, currency))).toBe(1_250_000);
    }
  },
);

describe("a region that writes a decimal comma", () => {
  beforeEach(() => readIn("AR"));

  test.each([
    ["1.250,50", 125_050],
    ["1.250", 125_000],
    ["12,5", 1250],
    ["12.50", 1250],
  ])("reads %j as %d cents", (typed, cents) => {
    expect(typedCentsField("ARS").parse(typed)).toBe(cents);
  });

  test("refuses 1,250, which reads two ways there", () => {
    expect(refusalOf("1,250", "ARS")).toContain("1250 o 1,25");
  });

  test("gets a comma in a cost that is opened for correction", () => {
    expect(serviceFormOf(aRepair({ costCents: 125_050 }), "ARS").cost).toBe("1250,50");
  });
});

describe("a currency with no cents", () => {
  test("is shown whole", () => {
    expect(formatCents(125_000, "JPY")).toBe("¥1,250");
  });

  test("is opened whole for correction", () => {
    expect(serviceFormOf(aRepair({ costCents: 125_000 }), "JPY").cost).toBe("1250");
  });

  test("refuses a fraction", () => {
    expect(refusalOf("12.50", "JPY")).toBe("JPY has no cents. Enter a whole number.");
  });

  test("still shows the cents of a cost from before the currency changed", () => {
    expect(formatCents(1250, "JPY")).toBe("¥12.50");
  });
});
