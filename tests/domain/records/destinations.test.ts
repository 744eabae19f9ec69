import {
  allDestinations,
  quickDestinations,
  stillOpen,
  withLatest,
} from "@/domain/holders/destinations";
import { NOBODY } from "@/domain/holders/holder";
import { byId } from "@/domain/mirror/mirror";
import { aMember, aProject, aTool } from "@/tests/support/builders";

const directory = {
  people: new Map(),
  members: byId([
    aMember({ id: "ana", name: "Ana" }),
    aMember({ id: "ben", name: "Ben" }),
    aMember({ id: "ray", name: "Ray", active: false }),
  ]),
  projects: byId([
    aProject({ id: "yard", name: "Yard" }),
    aProject({ id: "clinic", name: "Clinic" }),
    aProject({ id: "school", name: "School", status: "archived" }),
  ]),
  sameAs: new Map([["my-yard", "yard"]]),
};

const project = (id) => ({ type: "project", id });
const member = (id) => ({ type: "member", id });
const heldBy = (id) => aTool({ holderType: "member", holderId: id });
const forAna = (...tools) => ({ tools, directory, myId: "ana" });
const idsOf = (holders) => holders.map(({ id }) => id);

test("everyone is offered but removed members and archived projects", () => {
  expect(idsOf(allDestinations(directory))).toEqual(["clinic", "yard", "ana", "ben"]);
});

test("the holder on record is not a one-tap choice", () => {
  expect(idsOf(quickDestinations(forAna(heldBy("ben")), [member("ben")]))).not.toContain("ben");
});

test("someone who holds only some of the tools is still a one-tap choice", () => {
  expect(idsOf(quickDestinations(forAna(heldBy("ben"), aTool()), [member("ben")]))).toContain(
    "ben",
  );
});

test("the first choice for a tool that is back from repair is the holder that it had", () => {
  const repaired = aTool({ holderType: "member", holderId: "ben", inServiceSince: 1 });

  expect(idsOf(quickDestinations(forAna(repaired), []))).toEqual(["ben", "ana", "clinic"]);
});

test("the one-tap choices are me, then the latest used", () => {
  const recent = [member("ben"), project("yard"), project("clinic")];

  expect(idsOf(quickDestinations(forAna(aTool()), recent))).toEqual(["ana", "ben", "yard"]);
});

test("a phone with no recent destinations still has one-tap choices", () => {
  expect(idsOf(quickDestinations(forAna(heldBy("ana")), []))).toEqual(["clinic", "yard", "ben"]);
});

test("a recent destination that has since closed is skipped", () => {
  const recent = [project("school"), member("ray"), project("yard")];

  expect(idsOf(quickDestinations(forAna(aTool()), recent))).toEqual(["ana", "yard", "clinic"]);
});

test("a project remembered before it synced is found under its real id", () => {
  expect(stillOpen(project("my-yard"), directory)).toEqual(project("yard"));
});

test("a destination used again moves to the front", () => {
  expect(idsOf(withLatest([project("yard"), member("ben")], member("ben")))).toEqual([
    "ben",
    "yard",
  ]);
});

test("a return is not remembered", () => {
  expect(withLatest([], NOBODY)).toEqual([]);
});
