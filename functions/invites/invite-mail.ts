import { t } from "@/domain/language/words";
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
    subject: t("Join {{companyName}} on Toolhand", { companyName }),
    text: [
      t(
        "{{inviterName}} has invited you to join {{companyName}} on Toolhand, where the crew keeps track of who has which tool.",
        { inviterName, companyName },
      ),
      t("Open this link to join:\n{{link}}", { link }),
      t("It works once, for {{to}} only, for the next {{days}} days.", {
        to,
        days: INVITE_LIFETIME_DAYS,
      }),
      t("If you weren't expecting it, you can ignore this email."),
    ].join("\n\n"),
  };
}
