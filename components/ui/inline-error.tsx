import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";

import { Icon } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export function InlineError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon name="error-outline" size={18} color={colors.danger} />
      <Text variant="control" weight="medium" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: 6 },
  message: { flex: 1 },
});
