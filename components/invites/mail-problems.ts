import type { MailOutcome } from "@/domain/account/mail-outcome";
import { t } from "@/domain/language/words";

/** What an admin is told of an invite whose email is not known to have gone. */
export const MAIL_PROBLEMS: Record<
  Exclude<MailOutcome, "sent">,
  { title: () => string; advice: () => string }
> = {
  refused: {
    title: () => t("The email was refused"),
    advice: () =>
      t("The mail server refused this address. Check its spelling, or pass the link on yourself."),
  },
  failed: {
    title: () => t("The email didn't go out"),
    advice: () => t("Our mail server failed, but the invite is good. Pass its link on yourself."),
  },
  unconfirmed: {
    title: () => t("The email isn't confirmed yet"),
    advice: () => t("Our mail server is slow, but the invite is good. Pass its link on yourself."),
  },
};
