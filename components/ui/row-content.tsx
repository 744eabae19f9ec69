import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/theme";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

/** With less room than this for the words, a pill goes under them. */
const LEAST_WORDS_WIDTH = 140;

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** The tone of the icon's tile. */
  tone?: Tone;
  /** An avatar or a photo, in place of an icon. */
  leading?: ReactNode;
  pill?: ReactNode;
  titleTone?: "default" | "brand" | "danger" | "muted";
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  pill,
  titleTone,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="label" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {pill}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WORDS_WIDTH },
});
