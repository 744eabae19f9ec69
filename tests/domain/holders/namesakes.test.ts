import { invitedAmong, namesakeDetails, peopleFinder } from "@/domain/holders/namesakes";
import { aMember, aPerson } from "@/tests/support/builders";

const chuy = (id, fields = {}) => aPerson({ id, name: "Chuy", firm: null, phone: null, ...fields });
const detailsOf = (...crew) => Object.fromEntries(namesakeDetails(crew));

test("someone whose name is their own needs no detail", () => {
  expect(detailsOf(chuy("a", { firm: "Ruiz" }), chuy("b", { name: "Sam" }))).toEqual({});
});

test("a member is told by their address, and a person by their firm", () => {
  const member = aMember({ id: "m", name: "chuy", email: "chuy@example.com" });

  expect(detailsOf(member, chuy("a", { firm: "Ruiz" }))).toEqual({
    m: "chuy@example.com",
    a: "Ruiz",
  });
});

test("people who are alike in everything are numbered, whatever order they come in", () => {
  expect(detailsOf(chuy("b"), chuy("a"))).toEqual({ a: "No. 1", b: "No. 2" });
});

describe("the name on an invite", () => {
  const invited = (name, people, chosenId?) => invitedAmong(peopleFinder(people)(name), chosenId);

  test("means the one person who has it, whatever its case and accents", () => {
    expect(invited("jose pena ", [chuy("a"), chuy("b", { name: "José Peña" })])).toBe("b");
  });

  test("does not mean someone who was removed", () => {
    expect(invited("Chuy", [chuy("a", { active: false })])).toBeNull();
  });

  test("that two people have means neither until the admin chooses", () => {
    expect(invited("Chuy", [chuy("a"), chuy("b")])).toBeNull();
  });

  test.each(["b", null])("means what the admin chose: %s", (chosenId) => {
    expect(invited("Chuy", [chuy("a"), chuy("b")], chosenId)).toBe(chosenId);
  });

  test("does not mean someone who was chosen under another name", () => {
    expect(invited("Sam", [chuy("a")], "a")).toBeNull();
  });
});
