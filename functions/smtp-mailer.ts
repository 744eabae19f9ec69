import * as logger from "firebase-functions/logger";
import { createTransport } from "nodemailer";
import pTimeout from "p-timeout";
import { z } from "zod";

import type { MailOutcome } from "@/domain/account/mail-outcome";
import { MAIL_DEADLINE_MS } from "@/domain/limits";

import type { Mailer } from "./backend";

export interface SmtpSettings {
  /** Such as smtps://user:password@smtp.example.com:465. */
  url: string;
  from: string;
}

/** Only these parts of an error are logged, because the rest can hold the URL and its password. */
const smtpErrorSchema = z
  .object({
    message: z.string(),
    code: z.string(),
    command: z.string(),
    responseCode: z.number(),
    syscall: z.string(),
    timeoutType: z.string(),
  })
  .partial()
  .catch({});

type SmtpError = z.infer<typeof smtpErrorSchema>;

/** Connecting gives up before the deadline does, so that its error can say that nothing was sent. */
const CONNECTING_SHARE_OF_DEADLINE = 0.75;
const CONNECTING_TIMEOUTS = ["CONNECT_TIMEOUT", "GREETING_TIMEOUT", "UPGRADE_TIMEOUT"];

function neverConnected({ code, syscall, timeoutType = "" }: SmtpError): boolean {
  if (CONNECTING_TIMEOUTS.includes(timeoutType)) return true;
  return syscall === "connect" || code === "EDNS" || code === "ERR_INVALID_URL";
}

function outcomeOf(error: SmtpError): MailOutcome {
  const { command, responseCode } = error;
  if (responseCode === undefined) return neverConnected(error) ? "failed" : "unconfirmed";
  // A refused login or sender is a fault in the settings, and the mail can go once they are fixed.
  const isAboutThisMail = command === "RCPT TO" || command === "DATA";
  return responseCode >= 500 && isAboutThisMail ? "refused" : "failed";
}

/** Lets a password be pasted in as the provider gave it. One that is already escaped is unchanged. */
function withLoginEscaped(url: string): string {
  return url.replace(/(?<=:\/\/).*(?=@)/, (login) =>
    login.replace(/[^\w:%]|%(?![\da-f]{2})/giu, encodeURIComponent),
  );
}

/** As RFC 8058 has them. */
function oneClickHeaders(url: string): Record<string, string> {
  return { "List-Unsubscribe": `<${url}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" };
}

export function createSmtpMailer(
  { url, from }: SmtpSettings,
  deadlineMs: number = MAIL_DEADLINE_MS,
): Mailer {
  return {
    async send({ to, subject, text, unsubscribeUrl }) {
      try {
        // Made for each mail, so that a bad URL stops mail and nothing else.
        const transport = createTransport({
          url: withLoginEscaped(url),
          connectionTimeout: deadlineMs * CONNECTING_SHARE_OF_DEADLINE,
          greetingTimeout: deadlineMs * CONNECTING_SHARE_OF_DEADLINE,
          socketTimeout: deadlineMs,
        });
        const headers = unsubscribeUrl ? oneClickHeaders(unsubscribeUrl) : {};
        const sending = transport.sendMail({ from, to, subject, text, headers });
        await pTimeout(sending, { milliseconds: deadlineMs });
        return "sent";
      } catch (error) {
        const cause = smtpErrorSchema.parse(error);
        const outcome = outcomeOf(cause);
        logger.error("The mail server did not take a mail.", { outcome, cause });
        return outcome;
      }
    },
  };
}
