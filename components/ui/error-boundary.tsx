import { StatusBar } from "expo-status-bar";
import { Component, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { t } from "@/domain/language/words";
import { colors, spacing } from "@/theme";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorBoundaryState {
  failed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <StatusBar style="dark" />
        <EmptyState
          illustration="error"
          title={t("Toolhand hit a snag")}
          text={t(
            "Everything you saved is safe. Try again, and if it keeps happening, close the app and reopen it.",
          )}
        >
          <Button
            label={t("Try again")}
            icon="refresh"
            onPress={() => this.setState({ failed: false })}
          />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingVertical: spacing.xxxl },
});
