import {
  blankServiceForm,
  refusedServiceOf,
  serviceFormOf,
  serviceFormSchema,
  serviceLogOf,
  totalsOf,
} from "@/domain/records/service-log";
import { aPhotoKey, aRepair, aServiceEntry, at } from "@/tests/support/builders";

const TODAY = "2027-01-04";

const submit = (values) =>
  serviceFormSchema(TODAY, "USD").safeParse({
    ...blankServiceForm(TODAY),
    text: "New cord.",
    ...values,
  });

test("a cost is stored in whole cents", () => {
  expect(submit({ cost: "19.99" }).data.costCents).toBe(1999);
});

test("a cost may be left out", () => {
  expect(submit({ cost: "" }).data.costCents).toBeNull();
});

test.each([
  [{ cost: "-0.01" }, "cost", "A cost can't be negative."],
  [{ cost: "1,000,000,000.01" }, "cost", "A cost can be at most 1,000,000,000."],
  [{ date: "2027-01-05" }, "date", "Pick today or an earlier day."],
  [{ date: "0026-01-04" }, "date", "Check the year. It can't be before 1970."],
  [{ date: "" }, "date", "Pick the day of the work."],
  [{ text: "  " }, "text", "Say what was done."],
])("%j is refused beside its field", (values, field, message) => {
  expect(submit(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test("only a repair puts a tool in service, even if the switch was left on", () => {
  expect(submit({ type: "inspection", setsInService: true }).data.setsInService).toBe(false);
});

test("a refused entry that is saved untouched says what it said before", () => {
  const record = aRepair({ costCents: 125_000, photoKey: aPhotoKey() });
  const progress = { stage: "refused", problem: { code: "tool-retired", message: "Retired." } };

  const refused = refusedServiceOf({ id: "item", type: "record", record, progress });

  expect(record).toMatchObject(submit(serviceFormOf(refused.record, "USD")).data);
});

test("the log goes by the day of the work, not the day it was typed", () => {
  const recent = aServiceEntry({ date: "2027-01-03", capturedAt: at("08:00") });
  const backdated = aServiceEntry({ date: "2026-11-20", capturedAt: at("09:00") });

  expect(serviceLogOf([backdated, recent]).map(({ entry }) => entry)).toEqual([recent, backdated]);
});

test("the total skips entries with no cost", () => {
  const entries = [6450, null, 1200].map((costCents) =>
    aServiceEntry({ id: `${costCents}`, costCents }),
  );

  expect(totalsOf(serviceLogOf(entries)).costCents).toBe(7650);
});
