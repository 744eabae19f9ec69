import { adminOfLongNames, loneAdmin } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see, type } from "@/tests/screenshots/steps";
import { aReceipt, backendWithStore, redeem } from "@/tests/support/billing";
import { makeCompany } from "@/tests/support/company";

const dana = "dana@demo.test";
const sendInvite = inOrder(type("Email", "sam.lee@example.com"), press("Send invite"));

async function payerWithUnsentInvites() {
  const backend = backendWithStore();
  const company = await makeCompany(backend);
  await company.addMember({ role: "admin" });
  await redeem(backend, company, aReceipt({ purchaseId: company.id, seats: 5 }));
  backend.mailer.outcome = "failed";
  await backend.call(company.admin, "sendInvite", { email: "sam.lee@example.com" });
  backend.mailer.outcome = "refused";
  await backend.call(company.admin, "sendInvite", { email: "lius@example.com" });
  return company.admin.email;
}

export const scenes: Scene[] = [
  { name: "tab", as: dana, path: "/crew", steps: see("Keisha Brooks") },
  { name: "tab alone", as: loneAdmin, path: "/crew", steps: see("Just you so far") },
  {
    name: "tab offline",
    as: "marco@demo.test",
    path: "/crew",
    steps: inOrder(see(/\d+ tools/), loseSignal, see("No signal")),
  },
  { name: "tab long names", as: adminOfLongNames, path: "/crew", steps: see("couldn't join") },
  { name: "member", as: dana, path: "/crew/marco", steps: see(/\d+ tools/) },
  { name: "no login", as: dana, path: "/crew/chuy", steps: see("Ruiz Drywall") },
  {
    name: "no login invite",
    as: dana,
    path: "/invite?personId=chuy",
    steps: see("Invite Chuy Ortega"),
  },
  {
    name: "invite namesake",
    as: dana,
    path: "/invite",
    steps: inOrder(type("Name (optional)", "Chuy Ortega"), see("Someone new with the same name")),
  },
  { name: "member removed", as: dana, path: "/crew/ray", steps: see("Transfer 3 tools") },
  { name: "member empty", as: loneAdmin, path: "/crew", steps: press(/^Olga Marsh/) },
  { name: "member long names", as: adminOfLongNames, path: "/crew/long", steps: see("1 tool") },
  {
    name: "change role",
    as: dana,
    path: "/crew/marco",
    steps: inOrder(press("Change role"), see("Save role")),
  },
  {
    name: "remove offline",
    as: adminOfLongNames,
    path: "/crew/long",
    steps: inOrder(
      see("1 tool"),
      loseSignal,
      press("Remove"),
      press("Remove from crew"),
      see("This needs a connection"),
    ),
  },
  {
    name: "payer leaves",
    as: payerWithUnsentInvites,
    path: "/crew",
    steps: inOrder(press(/^Olga Marsh/), press("Leave"), see("You pay for Pro")),
  },
  { name: "invite mail failed", as: payerWithUnsentInvites, path: "/invite", steps: see("go out") },
  { name: "invite empty", as: loneAdmin, path: "/invite", steps: see("No invites waiting") },
  {
    name: "invite sent",
    as: () => loneAdmin(),
    path: "/invite",
    steps: inOrder(sendInvite, see("Invite sent")),
  },
  {
    name: "invite many",
    as: () => loneAdmin(),
    path: "/invite",
    steps: inOrder(
      press("Paste many addresses"),
      type("Addresses", "Sam Lee <sam.lee@example.com>, luis@example.com, ana@example"),
      press("Send invites"),
      see("This is not an email address."),
    ),
  },
  {
    name: "invite offline",
    as: dana,
    path: "/invite",
    steps: inOrder(see("No invites waiting"), loseSignal, sendInvite, see("No signal")),
  },
  { name: "invite seats full", as: adminOfLongNames, path: "/invite", steps: see("Tried to join") },
  {
    name: "invite actions",
    as: adminOfLongNames,
    path: "/invite",
    steps: inOrder(press(/bartholomew/), see("Revoke invite")),
  },
];
