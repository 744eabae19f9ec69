import { groupedByDay } from "@/domain/activity/days";
import { detailOf } from "@/domain/activity/sentences";
import { serviceRules } from "@/domain/records/kinds/service-entry";
import { anActivity, aServiceEntry, aTool } from "@/tests/support/builders";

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

describe("the row of several inspections", () => {
  const line = (toolId, outcome) => ({ toolId, outcome, photoKeys: [], text: "" });
  const row = anActivity({
    kind: "service",
    type: "inspection",
    toolId: null,
    load: [line("rope", "passed"), line("harness", "failed"), line("lanyard", "passed")],
  });

  test("says how many failed", () => {
    expect(detailOf(row)).toBe("2 passed, 1 failed");
  });

  test("opens to its failures first", () => {
    const [, ...lines] = groupedByDay([row], "at", [row.id]);

    expect(lines.map((each) => each.row.toolId)).toEqual(["harness", "rope", "lanyard"]);
  });
});
