import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** The tone of the icon's tile. */
  tone?: Tone;
  /** An avatar or a photo, in place of an icon. */
  leading?: ReactNode;
  titleTone?: "default" | "brand" | "danger" | "muted";
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  titleTone,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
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
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
