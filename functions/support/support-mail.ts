import { askerName, type Side, type SupportThread } from "@/domain/support/support";
import type { Mail, ServerSettings } from "@/functions/backend";

type WriteMail = (settings: ServerSettings, thread: SupportThread, text: string) => Mail;

const questionMail: WriteMail = ({ supportEmail, webUrl }, { id, asker }, text) => ({
  to: supportEmail,
  subject: `Support question from ${askerName(asker)}`,
  text: [
    `Answer at the support desk:\n${webUrl}/support-desk?userId=${id}`,
    `${asker.email} (${asker.companyName ?? "no company"}) wrote:`,
    text,
  ].join("\n\n"),
});

const replyMail: WriteMail = ({ webUrl }, { asker }, text) => ({
  to: asker.email,
  subject: "Toolhand support has replied",
  text: [text, `To write back, open Support in Toolhand's settings:\n${webUrl}/support`].join(
    "\n\n",
  ),
});

export const MAIL_TO: Record<Side, WriteMail> = { staff: questionMail, user: replyMail };
