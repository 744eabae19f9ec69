import type { ReactElement } from "react";

import { sideOf } from "@/domain/support/support";

import { Composer } from "./composer";
import { MessageList } from "./message-list";
import { NoMessages } from "./no-messages";
import { type ChatPlace, useSupportChat } from "./use-support-chat";

interface ConversationProps extends ChatPlace {
  otherSideName: string;
  opening?: string;
}

/** The messages and the box under them. It fills a `<Screen body="list">`, which minds the keyboard. */
export function Conversation({
  otherSideName,
  opening,
  ...place
}: ConversationProps): ReactElement {
  const { chat, lines, hasLoaded, draft, showEarlier } = useSupportChat(place);
  return (
    <>
      {lines.length === 0 ? (
        <NoMessages hasLoaded={hasLoaded} />
      ) : (
        <MessageList
          chat={chat}
          lines={lines}
          showEarlier={showEarlier}
          authorOf={(line) => (sideOf(line, place.threadId) === place.side ? null : otherSideName)}
        />
      )}
      {draft !== null && <Composer chat={chat} draft={draft} opening={opening} />}
    </>
  );
}
