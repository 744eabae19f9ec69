import type { Page } from "@playwright/test";

import { signIn } from "@/tests/browser/support/actions";
import { LONG_COMPANY_NAME } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see, type } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";
import { giveSeats, makeInvitee } from "@/tests/support/invites";

const newcomer = async () => (await makeUser(testBackend())).email;

async function inviteeOfFullCompany() {
  const backend = testBackend();
  const company = await makeCompany(backend);
  await giveSeats(company, 2);
  return (await makeInvitee(backend, company)).email;
}

async function ownerOfEmptyCompany() {
  const backend = testBackend();
  const user = await makeUser(backend);
  await backend.call(user, "createCompany", { companyName: "Sam's Crew", memberName: "Sam Lee" });
  return user.email;
}

const openInviteTo =
  (email: string, { name = "Acme Builders", isRevoked = false } = {}) =>
  async (page: Page) => {
    const backend = testBackend();
    const { admin } = await makeCompany(backend, { name });
    const { code } = await backend.call(admin, "sendInvite", { email });
    if (isRevoked) await backend.call(admin, "revokeInvite", { code });
    await page.goto(`/join/${code}`);
  };

const sam = "sam.lee@example.com";
const marco = "marco@demo.test";
const pickOffer = press("Join Acme Builders");

export const scenes: Scene[] = [
  { name: "start", as: newcomer, steps: see("Set up your company") },
  { name: "start invited", as: inviteeOfFullCompany, steps: see("You're invited") },
  { name: "before sign-in", steps: inOrder(openInviteTo(sam), see("Join Acme")) },
  {
    name: "long names",
    steps: inOrder(openInviteTo(sam, { name: LONG_COMPANY_NAME }), see("Join North")),
  },
  {
    name: "no seat",
    as: inviteeOfFullCompany,
    steps: inOrder(
      pickOffer,
      type("Your name", "Sam Lee"),
      press("Join the crew"),
      see("No free seat"),
    ),
  },
  {
    name: "offline",
    as: inviteeOfFullCompany,
    steps: inOrder(see("You're invited"), loseSignal, pickOffer, see("Try again")),
  },
  {
    name: "revoked",
    steps: inOrder(openInviteTo(sam, { isRevoked: true }), see("Invite withdrawn")),
  },
  {
    name: "drops an empty company",
    async steps(page) {
      const email = await ownerOfEmptyCompany();
      await signIn(page, email);
      await inOrder(openInviteTo(email), see("Joining deletes"))(page);
    },
  },
  { name: "wrong address", as: marco, steps: inOrder(openInviteTo(sam), see("another email")) },
  {
    name: "already in a company",
    as: marco,
    steps: inOrder(openInviteTo(marco), see("already have")),
  },
];
