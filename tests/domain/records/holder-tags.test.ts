import { holderTag, holderTagsOf } from "@/domain/activity/holder-tags";
import { anActivity } from "@/tests/support/builders";

const project = (id) => ({ type: "project", id });
const load = anActivity({
  kind: "transfer",
  byMemberId: "ana",
  decidedBy: null,
  atIds: ["garage"],
  from: project("yard"),
  to: project("clinic"),
  load: ["yard", "mill"].map((id) => ({ toolId: `from-${id}`, from: project(id), photoKeys: [] })),
});

test.each(["ana", "clinic", "yard", "mill", "garage"])("a load's row is found under %s", (id) => {
  expect(holderTagsOf(load)).toContain(holderTag(id, null));
});

test("a row is found under a holder and its own group of kinds", () => {
  expect(holderTagsOf(load)).toContain(holderTag("clinic", "transfers"));
});

test("a row is not found under a holder and another group of kinds", () => {
  expect(holderTagsOf(load)).not.toContain(holderTag("clinic", "notes"));
});
