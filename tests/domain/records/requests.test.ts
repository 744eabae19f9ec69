import { applyTransfer, type Transfer } from "@/domain/records/kinds/transfer";
import { routineRequests, standingOf, stepOf, warningsOf } from "@/domain/records/requests";
import type { Tool } from "@/domain/tools/tool";
import {
  aMember,
  aPhotoKey,
  aProject,
  aRetiredTool,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";

const directory = {
  ...aDirectory({
    members: [aMember(), aMember({ id: "ray", active: false })],
    projects: [aProject(), aProject({ id: "school", status: "archived" })],
  }),
  categories: new Map(),
  today: "2027-01-04",
};

const byBen = (fields: Partial<Transfer>): Transfer =>
  aTransfer({ byMemberId: "ben", photoKeys: [aPhotoKey("photo", "ben")], ...fields });
const routineOf = (open: Transfer[], tool: Tool = aTool()): Transfer[] =>
  routineRequests(open, { toolById: () => tool, directory, hasPhoto: () => true });

const request = aTransfer({ capturedAt: at("08:00") });
const later = byBen({ capturedAt: at("09:00") });

test("the only request for a tool that has not moved is routine", () => {
  expect(routineOf([request])).toEqual([request]);
});

test("a request for a tool that has moved since is not routine", () => {
  expect(routineOf([request], applyTransfer(aTool(), later))).toEqual([]);
});

test("a request for a tool that an earlier transfer took elsewhere is not routine", () => {
  const earlier = byBen({ capturedAt: at("07:30"), toId: "yard" });

  expect(routineOf([request], applyTransfer(aTool(), earlier))).toEqual([]);
});

test("a request for a retired tool is not routine", () => {
  expect(routineOf([request], aRetiredTool())).toEqual([]);
});

test("two people's requests for one tool are not routine", () => {
  expect(routineOf([request, later])).toEqual([]);
});

test("a request is overtaken when its tool has already gone where it asks", () => {
  const sameButEarlier = byBen({ capturedAt: at("07:30") });

  expect(standingOf(request, applyTransfer(aTool(), sameButEarlier))).toBe("overtaken");
});

describe.each<[string, Transfer, Tool, string]>([
  ["for a tool that was in repair", request, aTool({ inServiceSince: at("07:00") }), "endsRepair"],
  [
    "for a tool that went for repair since",
    request,
    aTool({ inServiceSince: at("09:00") }),
    "staysInRepair",
  ],
  ["to a removed member", aTransfer({ toType: "member", toId: "ray" }), aTool(), "personGone"],
  ["to an archived project", aTransfer({ toId: "school" }), aTool(), "projectGone"],
  ["by a removed member", aTransfer({ byMemberId: "ray" }), aTool(), "requesterGone"],
])("a request %s", (_what, doubtful, tool, warning) => {
  test("has a warning", () => {
    expect(warningsOf(doubtful, tool, directory)).toEqual([warning]);
  });

  test("is not routine", () => {
    expect(routineOf([doubtful], tool)).toEqual([]);
  });
});

describe("one person's second request for a tool", () => {
  const second = aTransfer({ capturedAt: at("09:00"), toId: "mill" });
  const clinic = { type: "project", id: "clinic" };
  const afterTheFirst = applyTransfer(aTool(), request);

  test("is a step that starts where the first ends", () => {
    expect(stepOf(second, aTool(), [request, second])).toEqual({
      from: clinic,
      position: 2,
      count: 2,
    });
  });

  test("still starts there once the first is confirmed", () => {
    expect(stepOf(second, afterTheFirst, [second]).from).toEqual(clinic);
  });

  test("has no warning once the first is confirmed", () => {
    expect(warningsOf(second, afterTheFirst, directory)).toEqual([]);
  });

  test("is routine, after the first", () => {
    expect(routineOf([request, second])).toEqual([request, second]);
  });

  test("is not routine while the first has no photo", () => {
    const facts = {
      toolById: () => aTool(),
      directory,
      hasPhoto: (each: Transfer) => each === second,
    };

    expect(routineRequests([request, second], facts)).toEqual([]);
  });
});
