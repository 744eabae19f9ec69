import { z } from "zod";

import type { StackAddresses } from "./addresses";

const messageSchema = z.object({
  to: z.array(z.string()),
  replyTo: z.string().nullable(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});

export type InboxMessage = z.infer<typeof messageSchema>;

/** The messages sent to an address, newest first. */
export async function readInbox(stack: StackAddresses, email: string): Promise<InboxMessage[]> {
  const response = await fetch(`${stack.url("inbox")}/?to=${encodeURIComponent(email)}`);
  return z.array(messageSchema).parse(await response.json());
}

export async function readSignInCode(stack: StackAddresses, email: string): Promise<string> {
  const messages = await readInbox(stack, email);
  const [code] = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  if (!code) throw new Error(`No sign-in code has been sent to ${email}.`);
  return code;
}
