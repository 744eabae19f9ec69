import { invitesOf } from "@/functions/invites/invites";
import { subscriptionOf } from "@/functions/shared/seats";

import { makeUser } from "./company";

/** Someone with an account and no company, and the code of the company's invite to them. */
export async function makeInvitee(backend, company) {
  const user = await makeUser(backend);
  const { code } = await backend.call(company.admin, "sendInvite", { email: user.email });
  return { ...user, code };
}

export const listInvites = async (company) =>
  (await invitesOf(company.data).get()).docs.map((invite) => invite.data());

export async function giveSeats(company, seats, status = "active") {
  await subscriptionOf(company.data).set({
    companyId: company.id,
    seats,
    status,
    renewsAt: Date.UTC(2100, 0),
    paidBy: null,
  });
  if (status === "active") await company.update({ plan: "pro", toolLimit: null });
}
