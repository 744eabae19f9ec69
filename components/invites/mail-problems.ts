import type { MailOutcome } from "@/domain/account/mail-outcome";

/** What an admin is told of an invite whose email is not known to have gone. */
export const MAIL_PROBLEMS: Record<
  Exclude<MailOutcome, "sent">,
  { title: string; advice: string }
> = {
  refused: {
    title: "The email was refused",
    advice:
      "The mail server refused this address. Check its spelling, or pass the link on yourself.",
  },
  failed: {
    title: "The email didn't go out",
    advice: "Our mail server failed, but the invite is good. Pass its link on yourself.",
  },
  unconfirmed: {
    title: "The email isn't confirmed yet",
    advice: "Our mail server is slow, but the invite is good. Pass its link on yourself.",
  },
};
