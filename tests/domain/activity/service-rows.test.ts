import { serviceRules } from "@/domain/records/kinds/service-entry";
import { aServiceEntry, aTool } from "@/tests/support/builders";

test("a back-dated service entry is listed at noon of its date, in its author's time zone", () => {
  const entry = aServiceEntry({
    date: "2027-01-02",
    dayEndedAt: Date.parse("2027-01-03T00:00-05:00"),
    capturedAt: Date.parse("2027-01-05T09:00-05:00"),
  });

  expect(serviceRules.activityOf(entry, aTool(), [])).toMatchObject({
    happenedAt: Date.parse("2027-01-02T12:00-05:00"),
  });
});
