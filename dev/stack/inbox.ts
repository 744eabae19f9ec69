import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";

import type { StackAddresses } from "./addresses";
import type { InboxMessage } from "./inbox-reader";
import { LOOPBACK } from "./ports";
import { serve, type Running } from "./serve";

/** Takes mail over SMTP, and serves it as JSON, newest first. `?to=` picks one recipient's. */
export async function startInbox(
  host: string,
  stack: StackAddresses,
  onMessage?: (message: InboxMessage) => void,
): Promise<Running> {
  const messages: InboxMessage[] = [];

  const smtp = await receiveMail(stack.port("smtp"), (message) => {
    messages.unshift(message);
    onMessage?.(message);
  });
  const http = await serve(host, stack.port("inbox"), ({ url }) => {
    const recipient = url.searchParams.get("to")?.toLowerCase();
    const shown = recipient ? messages.filter(({ to }) => to.includes(recipient)) : messages;
    const headers = { "content-type": "application/json", "cache-control": "no-store" };
    return { status: 200, headers, body: JSON.stringify(shown, null, 2) };
  });

  return {
    async stop() {
      await Promise.all([smtp.stop(), http.stop()]);
    },
  };
}

async function receiveMail(port: number, keep: (message: InboxMessage) => void): Promise<Running> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      parseMessage(stream, session)
        .then(keep)
        .then(() => done(), done);
    },
  });
  server.on("error", (error) => console.warn(`Inbox: ${error.message}`));
  await once(server.listen(port, LOOPBACK), "listening");
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}

async function parseMessage(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<InboxMessage> {
  const mail = await PostalMime.parse(await buffer(stream));
  return {
    to: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
    replyTo: mail.replyTo?.[0]?.address ?? null,
    subject: mail.subject ?? "",
    text: mail.text ?? "",
    html: mail.html ?? "",
  };
}
