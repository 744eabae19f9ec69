import { namesakeDetails } from "@/domain/holders/namesakes";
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
