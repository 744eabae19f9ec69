import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { askerName } from "@/domain/support/support";
import { useUser } from "@/hooks/use-session";
import { colors, spacing } from "@/theme";

import { Conversation } from "./conversation";
import { NoMessages } from "./no-messages";
import { useSupportThread } from "./use-support-threads";

export function DeskThread({ threadId }: { threadId: string | undefined }): ReactElement {
  const viewer = useUser();
  const thread = useSupportThread(threadId);

  if (!threadId) {
    return (
      <EmptyState
        illustration="support"
        title={t("Pick a conversation")}
        text={t("The latest is at the top of the list.")}
      />
    );
  }
  if (thread === null) {
    return (
      <EmptyState
        illustration="noResults"
        title={t("This conversation is gone")}
        text={t("Its account may have been deleted.")}
      />
    );
  }
  if (!thread || !viewer) return <NoMessages hasLoaded={false} />;

  const { asker } = thread;
  return (
    <>
      <View style={styles.asker}>
        <Avatar name={askerName(asker)} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="strong" numberOfLines={1}>
            {askerName(asker)}
          </Text>
          <Text selectable variant="label" tone="muted" numberOfLines={2}>
            {asker.companyName ? `${asker.email} · ${asker.companyName}` : t("No company")}
          </Text>
        </View>
      </View>
      <Conversation
        key={threadId}
        viewerId={viewer.id}
        threadId={threadId}
        side="staff"
        otherSideName={askerName(asker)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  asker: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
