import { NOBODY } from "@/domain/holders/holder";
import {
  blockerOf,
  correctionFormOf,
  discardWarning,
  itemTitle,
} from "@/domain/queue/pending-work";
import { WAITING } from "@/domain/queue/queue-item";
import { aNote, aServiceEntry, aTransfer } from "@/tests/support/builders";
import { refused, waitingProject } from "@/tests/support/queue-builders";

const queued = (record) => ({
  type: "record",
  id: "item",
  toolName: "Drill",
  progress: WAITING,
  record,
});

const refusedGenerator = {
  type: "newTool",
  id: "generator",
  toolName: "Generator",
  progress: { stage: "refused" },
  tool: { id: "generator", photoKeys: ["a", "b"], holder: NOBODY },
};

test("a transfer is titled by where it goes", () => {
  expect(itemTitle(queued(aTransfer()), () => "Harbor Clinic")).toBe("Drill → Harbor Clinic");
});

test("a return is titled as one, whatever name was stored with it", () => {
  const item = queued(aTransfer({ toType: "none", toId: null }));

  expect(itemTitle({ ...item, destinationName: "Unassigned" })).toBe("Drill → Returned");
});

test("a service entry is titled by its type", () => {
  expect(itemTitle(queued(aServiceEntry({ type: "inspection" })))).toBe("Drill · Inspection");
});

test("work on a refused new tool waits for it", () => {
  const note = queued(aNote({ toolId: "generator" }));

  expect(blockerOf(note, [refusedGenerator])).toBe(refusedGenerator);
});

test("a transfer waits for the refused project that it goes to", () => {
  const pier = refused(waitingProject({ id: "pier" }));

  expect(blockerOf(queued(aTransfer({ toId: "pier" })), [pier])).toBe(pier);
});

test("a transfer is titled by where it goes even when there is no mirror to ask", () => {
  expect(itemTitle({ ...queued(aTransfer()), destinationName: "Pier 9" })).toBe("Drill → Pier 9");
});

test("unrelated work does not wait for a refused tool", () => {
  expect(blockerOf(queued(aTransfer()), [refusedGenerator])).toBeUndefined();
});

test("the warning before a discard counts the photos and the work that go too", () => {
  const items = [refusedGenerator, queued(aNote({ toolId: "generator" })), queued(aNote())];

  expect(discardWarning(refusedGenerator, items)).toContain(
    "with its 2 photos and the 1 item waiting behind it",
  );
});

test("a refused service entry is corrected in its own form", () => {
  expect(correctionFormOf(queued(aServiceEntry()), { code: "not-found" })).toEqual({
    name: "ServiceEntry",
    params: { toolId: "drill", correctItemId: "item" },
  });
});

test("no correction is offered for a retired tool, since no edit could help", () => {
  expect(correctionFormOf(queued(aTransfer()), { code: "tool-retired" })).toBeNull();
});
