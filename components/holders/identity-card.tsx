import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

interface IdentityCardProps {
  identity: ReactNode;
  /** Under the identity on a phone, and beside it on anything wider. */
  actions: ReactNode;
}

export function IdentityCard({ identity, actions }: IdentityCardProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card style={isTablet && styles.sideBySide}>
      <View style={isTablet && styles.fill}>{identity}</View>
      {actions && <View style={[styles.actions, isTablet && styles.actionsBeside]}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  actions: { gap: spacing.md },
  actionsBeside: { width: 300 },
});
