import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { spacing } from "@/theme";

export const IDENTITY_PICTURE_SIZE = 56;

interface IdentityProps {
  picture: ReactNode;
  name: string;
  detail: string | null;
  /** A pill, and perhaps a link beside it. */
  children: ReactNode;
}

/** Heads the card at the top of a person's or a project's screen. */
export function Identity({ picture, name, detail, children }: IdentityProps): ReactElement {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {name}
        </Text>
        {!!detail && (
          <Text variant="label" tone="muted" selectable>
            {detail}
          </Text>
        )}
        <View style={styles.status}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  words: { flex: 1, gap: spacing.xxs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
