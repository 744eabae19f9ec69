import { OTHER_SIDE, type Side } from "@/domain/support/support";
import type { Backend } from "@/functions/backend";
import { markSupportRead } from "@/functions/support/mark-read";
import { processMessage } from "@/functions/support/process-message";
import { messagesOf } from "@/functions/support/threads";

import { minutesAgo, type Moment, workdaysAgo } from "./calendar";

const STAFF_ID = "support";

interface DemoMessage {
  threadId: string;
  from: Side;
  at: Moment;
  text: string;
  isRead: boolean;
}

const MESSAGES: DemoMessage[] = [
  {
    threadId: "dana",
    from: "user",
    at: workdaysAgo(1, 14, 5),
    text: "Ray left last week and still has three tools against his name. How do I get them back?",
    isRead: true,
  },
  {
    threadId: "dana",
    from: "staff",
    at: workdaysAgo(1, 14, 12),
    text: "In Inventory, pick “Needs a holder” under Status, select all three and transfer them together.",
    isRead: true,
  },
  {
    threadId: "dana",
    from: "user",
    at: minutesAgo(95),
    text: "Found them, thanks. Will his name stay in the history?",
    isRead: true,
  },
  {
    threadId: "dana",
    from: "staff",
    at: minutesAgo(80),
    text: "It will. Every transfer keeps its names, time and photos.",
    isRead: true,
  },
  {
    threadId: "priya",
    from: "user",
    at: minutesAgo(60),
    text: "There's no signal in the Northgate basement. Do my transfers still count?",
    isRead: true,
  },
  {
    threadId: "priya",
    from: "staff",
    at: minutesAgo(52),
    text: "They do. They keep the time you made them, and go out once you're back in range.",
    isRead: false,
  },
  {
    threadId: "tom",
    from: "user",
    at: minutesAgo(12),
    text: "The tag on our generator is worn off. Can I put a new one on the same tool?",
    isRead: false,
  },
];

export async function holdSupportChats(backend: Backend, now: number): Promise<void> {
  for (const [index, { threadId, from, at, text, isRead }] of MESSAGES.entries()) {
    const id = `message-${index + 1}`;
    const people = { user: threadId, staff: STAFF_ID };
    const message = { id, authorId: people[from], text, createdAt: at(now) };
    await messagesOf(backend.db, threadId).doc(id).set(message);
    await processMessage(backend, { threadId, messageId: id });
    if (!isRead) continue;

    const side = OTHER_SIDE[from];
    await markSupportRead(backend, { userId: people[side] }, { threadId, side, upToMessageId: id });
  }
}
