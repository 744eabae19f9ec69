import { t } from "@/domain/language/words";
import { type Asker, askerName, type Side, type SupportThread } from "@/domain/support/support";
import type { Mail, ServerSettings } from "@/functions/backend";

type WriteMail = (settings: ServerSettings, thread: SupportThread, text: string) => Mail;

const companyOf = ({ companyName }: Asker): string => companyName ?? t("no company");

const questionMail: WriteMail = ({ supportEmail, webUrl }, { id, asker }, text) => ({
  to: supportEmail,
  subject: t("Support question from {{name}}", { name: askerName(asker) }),
  text: [
    t("Answer at the support desk:\n{{webUrl}}/support-desk?userId={{id}}", { webUrl, id }),
    t("{{email}} ({{company}}) wrote:", {
      email: asker.email,
      company: companyOf(asker),
    }),
    text,
  ].join("\n\n"),
});

const replyMail: WriteMail = ({ webUrl }, { asker }, text) => ({
  to: asker.email,
  subject: t("Toolhand support has replied"),
  text: [
    text,
    t("To write back, open Support in Toolhand's settings:\n{{webUrl}}/support", { webUrl }),
  ].join("\n\n"),
});

export const MAIL_TO: Record<Side, WriteMail> = { staff: questionMail, user: replyMail };
