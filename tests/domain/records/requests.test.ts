import { applyTransfer } from "@/domain/records/kinds/transfer";
import { routineRequests, standingOf } from "@/domain/records/requests";
import { aRetiredTool, at, aTool, aTransfer } from "@/tests/support/builders";

const request = aTransfer({ capturedAt: at("08:00") });
const later = aTransfer({ capturedAt: at("09:00") });

test("the only request for a tool that has not moved is routine", () => {
  expect(routineRequests([request], () => aTool())).toEqual([request]);
});

test("a request for a tool that has moved since is not routine", () => {
  expect(routineRequests([request], () => applyTransfer(aTool(), later))).toEqual([]);
});

test("a request for a tool that an earlier transfer took elsewhere is not routine", () => {
  const earlier = aTransfer({ capturedAt: at("07:30"), toId: "yard" });

  expect(routineRequests([request], () => applyTransfer(aTool(), earlier))).toEqual([]);
});

test("a request for a retired tool is not routine", () => {
  expect(routineRequests([request], () => aRetiredTool())).toEqual([]);
});

test("two requests for one tool are not routine", () => {
  expect(routineRequests([request, later], () => aTool())).toEqual([]);
});

test("a request is overtaken when its tool has already gone where it asks", () => {
  const sameButEarlier = aTransfer({ capturedAt: at("07:30") });

  expect(standingOf(request, applyTransfer(aTool(), sameButEarlier))).toBe("overtaken");
});
