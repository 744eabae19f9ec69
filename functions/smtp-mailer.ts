import { createTransport } from "nodemailer";

import type { Mailer } from "./backend";

/** Someone is waiting on most mail, and nodemailer's own time-outs run to ten minutes. */
const TIMEOUT_MS = 20_000;

export interface SmtpSettings {
  /** Such as smtps://user:password@smtp.example.com:465. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
