import { INVITE_LIFETIME_DAYS } from "@/domain/limits";
import type { Mail } from "@/functions/backend";

interface InviteFacts {
  to: string;
  inviterName: string;
  companyName: string;
  link: string;
}

export function inviteMail({ to, inviterName, companyName, link }: InviteFacts): Mail {
  return {
    to,
    subject: `Join ${companyName} on Toolhand`,
    text: [
      `${inviterName} has invited you to join ${companyName} on Toolhand, where the crew keeps track of who has which tool.`,
      `Open this link to join:\n${link}`,
      `It works once, for ${to} only, for the next ${INVITE_LIFETIME_DAYS} days.`,
      "If you weren't expecting it, you can ignore this email.",
    ].join("\n\n"),
  };
}
