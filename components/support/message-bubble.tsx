import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { formatTime } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { ChatLine } from "@/domain/support/support";
import { colors, radius, spacing, tones } from "@/theme";

const LOOKS = {
  theirs: { fill: colors.card, border: colors.border, text: colors.text },
  ours: { fill: colors.brand, border: colors.brand, text: colors.textInverse },
  failed: { ...tones.red, text: colors.text },
};

interface MessageBubbleProps {
  line: ChatLine;
  /** Who wrote it, or null for the viewer's own side. */
  author: string | null;
  onRetry: () => void;
  onDelete: () => void;
}

function captionOf({ delivery, createdAt }: ChatLine, author: string | null): string {
  if (delivery === "sending") return t("Sending…");
  return author ? `${formatTime(createdAt)} · ${author}` : formatTime(createdAt);
}

export function MessageBubble({
  line,
  author,
  onRetry,
  onDelete,
}: MessageBubbleProps): ReactElement {
  const whose = author === null ? "ours" : "theirs";
  const hasFailed = line.delivery === "failed";
  const { fill, border, text } = LOOKS[hasFailed ? "failed" : whose];
  useAnnouncement(hasFailed ? t("Your message was not sent.") : null);

  return (
    <View style={[styles.message, styles[whose]]}>
      <View style={[styles.bubble, tails[whose], { backgroundColor: fill, borderColor: border }]}>
        <Text selectable color={text}>
          {line.text}
        </Text>
      </View>
      {hasFailed ? (
        <View style={styles.remedies}>
          <Text role="alert" variant="caption" weight="bold" tone="danger">
            {t("Not sent")}
          </Text>
          <Button label={t("Try again")} variant="tinted" size="medium" onPress={onRetry} />
          <IconButton
            icon="delete-outline"
            label={t("Delete message")}
            variant="neutral"
            onPress={onDelete}
          />
        </View>
      ) : (
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
          {captionOf(line, author)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  ours: { alignItems: "flex-end", marginLeft: "12%" },
  theirs: { alignItems: "flex-start", marginRight: "12%" },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  caption: { paddingHorizontal: spacing.xs },
  remedies: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});

const tails = StyleSheet.create({
  ours: { borderBottomRightRadius: spacing.xs },
  theirs: { borderBottomLeftRadius: spacing.xs },
});
