import { departureOf, namesCompany } from "@/domain/account/account-deletion";
import { inCrewOrder, isLastAdmin } from "@/domain/company/crew";
import { holdingsOf } from "@/domain/holders/holdings";
import { aMember, aRetiredTool, aTool } from "@/tests/support/builders";

const olga = aMember({ id: "olga", name: "Olga Marsh", role: "admin" });
const ana = aMember({ id: "ana", name: "Ana Reyes" });
const ben = aMember({ id: "ben", name: "ben Okafor", role: "admin" });
const removed = (member) => ({ ...member, active: false });

test("one of two admins is not the last", () => {
  expect(isLastAdmin("olga", [olga, ben])).toBe(false);
});

test("a removed admin does not count as another admin", () => {
  expect(isLastAdmin("olga", [olga, removed(ben)])).toBe(true);
});

test("the crew list starts with the viewer, and then goes by name in any case", () => {
  expect(inCrewOrder([ben, olga, ana], "olga")).toEqual([olga, ana, ben]);
});

describe("holdings", () => {
  const withAna = { holderType: "member", holderId: "ana" };

  test("leave out retired tools", () => {
    const drill = aTool(withAna);

    expect(holdingsOf([drill, aRetiredTool(withAna)], "member").get("ana")).toEqual([drill]);
  });

  test("of projects leave out what members hold", () => {
    expect(holdingsOf([aTool(withAna)], "project").size).toBe(0);
  });
});

describe("deleting an account", () => {
  test("a field employee just leaves", () => {
    expect(departureOf("ana", [olga, ana])).toBe("leaves");
  });

  test("the last admin of a crew must name another", () => {
    expect(departureOf("olga", [olga, ana])).toBe("mustNameAdmin");
  });

  test("an admin whose crew has all been removed closes the company", () => {
    expect(departureOf("olga", [olga, removed(ana)])).toBe("closesCompany");
  });

  test("the company's name may be typed in another case, with a curled apostrophe", () => {
    expect(namesCompany(" o’neil & sons ", { name: "O'Neil & Sons" })).toBe(true);
  });

  test("part of the company's name is not enough", () => {
    expect(namesCompany("O'Neil", { name: "O'Neil & Sons" })).toBe(false);
  });
});
