import fc from "fast-check";

import { documentsIn, EMPTY_MIRROR, withChange, withTools } from "@/domain/mirror/mirror";
import { aMember, aTool } from "@/tests/support/builders";
import { aMirror } from "@/tests/support/queue-builders";

test("an older copy of a tool changes nothing", () => {
  const mirror = withTools(EMPTY_MIRROR, [aTool({ revision: 2 })]);

  expect(withTools(mirror, [aTool({ revision: 1 })])).toBe(mirror);
});

test("a change to one tool leaves the others the same objects", () => {
  const auger = aTool({ id: "auger", name: "Auger" });
  const mirror = withTools(EMPTY_MIRROR, [aTool(), auger]);

  expect(withTools(mirror, [aTool({ revision: 2 })]).tools[0]).toBe(auger);
});

test("any batches of additions and renames give each tool once, sorted by name", () => {
  const change = fc.record({
    id: fc.constantFrom(..."12345678"),
    name: fc.constantFrom(..."abcd"),
  });

  const property = fc.property(fc.array(fc.array(change)), (batches) => {
    let revision = 0;
    const mirror = batches
      .map((batch) => batch.map((fields) => aTool({ ...fields, revision: ++revision })))
      .reduce(withTools, EMPTY_MIRROR);

    const lastNames = new Map(batches.flat().map(({ id, name }) => [id, name + id]));
    expect(mirror.tools.map(({ id, name }) => name + id)).toEqual([...lastNames.values()].sort());
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ["members", aMember()],
  ["tools", aTool()],
])("a page of %s that replaces a range keeps what has not changed in it", (name, document) => {
  const mirror = withChange(aMirror(), name, { documents: [document], goneIds: [document.id] });

  expect([...documentsIn(mirror, name).values()]).toEqual([document]);
});
