import { holderTag, holderTagsOf, idsOfHolder } from "@/domain/activity/holder-tags";
import { anActivity } from "@/tests/support/builders";

const project = (id) => ({ type: "project", id });
const load = anActivity({
  kind: "transfer",
  byMemberId: "ana",
  decidedBy: null,
  from: project("yard"),
  to: project("clinic"),
  load: ["yard", "mill"].map((id) => ({ toolId: `from-${id}`, from: project(id), photoKeys: [] })),
});

test.each(["ana", "clinic", "yard", "mill"])("a load's row is found under %s", (id) => {
  expect(holderTagsOf(load)).toContain(holderTag(id, null));
});

test("a row is found under a holder and its own group of kinds", () => {
  expect(holderTagsOf(load)).toContain(holderTag("clinic", "transfers"));
});

test("a row is not found under a holder and another group of kinds", () => {
  expect(holderTagsOf(load)).not.toContain(holderTag("clinic", "notes"));
});

test("a holder's ids include those that were merged into it, also by way of another", () => {
  const sameAs = new Map([
    ["clnic", "klinic"],
    ["klinic", "clinic"],
    ["mil", "mill"],
  ]);

  expect(idsOfHolder("clinic", { sameAs })).toEqual(["clinic", "clnic", "klinic"]);
});
