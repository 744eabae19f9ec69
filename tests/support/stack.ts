import { addressesOn, stackAt } from "@/dev/stack/addresses";
import { readInbox, readSignInCode } from "@/dev/stack/inbox-reader";
import { LOOPBACK } from "@/dev/stack/ports";

export { PROJECT_ID } from "@/dev/stack/addresses";
export { waitUntil } from "@/dev/stack/wait";

/** The stack that this run started. */
export const stack = addressesOn(LOOPBACK, (part) => {
  const firstPort = process.env.TOOLHAND_STACK_PORT;
  if (!firstPort) throw new Error("No stack is running. Run tests with `npm test -- <suite>`.");
  return stackAt(LOOPBACK, Number(firstPort)).port(part);
});

/** The e-mails sent to an address, newest first. */
export const inboxOf = (email: string) => readInbox(stack, email);

export const signInCodeSentTo = (email: string) => readSignInCode(stack, email);
