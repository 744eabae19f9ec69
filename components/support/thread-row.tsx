import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { dayOf, formatDay, formatTime } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { askerName, sideOf, type SupportThread } from "@/domain/support/support";
import { colors, spacing } from "@/theme";

interface ThreadRowProps {
  thread: SupportThread;
  isOpen: boolean;
  now: number;
  onPress: () => void;
}

export function ThreadRow({ thread, isOpen, now, onPress }: ThreadRowProps): ReactElement {
  const { asker, lastMessage, staff } = thread;
  const at = lastMessage.createdAt;
  const isUnread = staff.unreadCount > 0;
  const isAnswered = sideOf(lastMessage, thread.id) === "staff";

  return (
    <Card padding="tight" onPress={onPress} style={[styles.card, isOpen && styles.open]}>
      <Avatar name={askerName(asker)} />
      <View style={styles.grow}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.grow}>
            {askerName(asker)}
          </Text>
          <Text variant="caption" tone="muted">
            {dayOf(at) === dayOf(now) ? formatTime(at) : formatDay(at, now)}
          </Text>
        </View>
        <Text variant="caption" color={colors.brandText} numberOfLines={1}>
          {asker.companyName ?? t("No company")}
        </Text>
        <View style={[styles.line, styles.preview]}>
          <Text
            variant="label"
            tone={isUnread ? "default" : "muted"}
            weight={isUnread ? "semibold" : "regular"}
            numberOfLines={2}
            style={styles.grow}
          >
            {isAnswered ? t("Support: {{text}}", { text: lastMessage.text }) : lastMessage.text}
          </Text>
          <Badge count={staff.unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "flex-start",
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  open: { borderColor: colors.brand },
  grow: { flex: 1, minWidth: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  preview: { marginTop: spacing.xs },
});
