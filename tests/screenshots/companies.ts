import { INVITE_LIFETIME_MS } from "@/domain/limits";
import { outcomeOf, testBackend, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { giveSeats, makeInvitee } from "@/tests/support/invites";

const eightyLetters = (words: string) => words.repeat(3).slice(0, 79) + "s";

export const LONG_COMPANY_NAME = eightyLetters("Northwestern Consolidated Civil Engineering ");

/** An admin who has only just created the company. */
export async function loneAdmin() {
  const company = await makeCompany(testBackend());
  await company.data.members.doc(company.field.id).delete();
  return company.admin.email;
}

/** An admin whose every name is as long as it may be, with a full plan and invites in each state. */
export async function adminOfLongNames() {
  const backend = testBackend();
  const company = await makeCompany(backend, { name: LONG_COMPANY_NAME });
  const name = eightyLetters("Maximiliana Wolfeschlegelsteinhausen-Bergerdorff ");
  await backend.call(company.admin, "renameSelf", { name });
  await company.addMember({ id: "long", name, email: `${"maximiliana.".repeat(4)}w@example.com` });
  await company.addProject({
    id: "long-job",
    name: eightyLetters("Saint Bartholomew Regional Medical Center East Wing "),
    address: eightyLetters("14500 Northeast Industrial Parkway, Building C, "),
  });
  await company.addCategory({ name: eightyLetters("Concrete cutting, coring and finishing ") });
  await company.addTools([
    { holderType: "member", holderId: "long" },
    { holderType: "project", holderId: "long-job" },
  ]);

  await giveSeats(company, 3);
  const sam = await makeInvitee(backend, company);
  await outcomeOf(backend.call(sam, "joinCompany", { code: sam.code, memberName: "Sam Lee" }));
  await backend.call(company.admin, "sendInvite", {
    email: `${uniqueId("bartholomew.featherstonehaugh")}@northwestern.example.com`,
  });
  backend.advanceTime(-INVITE_LIFETIME_MS);
  await makeInvitee(backend, company);
  return company.admin.email;
}
