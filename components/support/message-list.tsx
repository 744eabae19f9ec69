import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { centredColumn } from "@/components/ui/layout/screen-column";
import { Text } from "@/components/ui/text";
import { dayOf, formatDay } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { ChatLine } from "@/domain/support/support";
import { useLayout } from "@/hooks/use-layout";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { MessageBubble } from "./message-bubble";
import type { OpenChat } from "./use-support-chat";

interface MessageListProps extends Pick<OpenChat, "chat" | "lines" | "showEarlier"> {
  authorOf: (line: ChatLine) => string | null;
}

function startsDay(line: ChatLine, before: ChatLine | undefined): boolean {
  return !before || dayOf(before.createdAt) !== dayOf(line.createdAt);
}

/** Inverted, so that the latest message stays above the keyboard as it opens. */
export function MessageList({
  chat,
  lines,
  showEarlier,
  authorOf,
}: MessageListProps): ReactElement {
  const { gutter } = useLayout();
  const now = useNow();
  return (
    <FlatList
      inverted
      role="log"
      aria-label={t("Conversation")}
      tabIndex={0}
      data={lines}
      keyboardShouldPersistTaps="handled"
      onEndReached={showEarlier}
      contentContainerStyle={[centredColumn("detail", gutter), styles.list, { padding: gutter }]}
      renderItem={({ item: line, index }) => (
        <View style={styles.list}>
          {startsDay(line, lines[index + 1]) && (
            <Text variant="overline" tone="muted" align="center">
              {formatDay(line.createdAt, now)}
            </Text>
          )}
          <MessageBubble
            line={line}
            author={authorOf(line)}
            onRetry={() => void chat.deliver(line)}
            onDelete={() => chat.forget(line)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
