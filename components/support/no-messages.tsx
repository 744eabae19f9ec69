import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScroll } from "@/components/ui/layout/screen-scroll";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { radius, spacing } from "@/theme";

import { NoAnswerYet } from "./no-answer-yet";

export function NoMessages({ hasLoaded }: { hasLoaded: boolean }): ReactElement {
  return (
    <ScreenScroll>
      {hasLoaded ? (
        <EmptyState
          illustration="support"
          title={t("How can we help?")}
          text={t(
            "A person at Toolhand reads every message. You get the reply here, and by email.",
          )}
        />
      ) : (
        <NoAnswerYet
          offlineText={t("Your earlier messages will show here once you're back in range.")}
          skeleton={
            <SkeletonGroup label={t("Loading the conversation")} style={styles.bubbles}>
              <Skeleton width="65%" height={64} style={[styles.bubble, styles.ours]} />
              <Skeleton width="75%" height={84} style={styles.bubble} />
            </SkeletonGroup>
          }
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, justifyContent: "flex-end", gap: spacing.md },
  bubble: { borderRadius: radius.card },
  ours: { alignSelf: "flex-end" },
});
