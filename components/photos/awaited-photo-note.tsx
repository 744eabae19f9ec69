import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type AwaitedPhoto, describeAwaitedPhoto } from "@/domain/photos/awaited-photo";
import { useDirectory } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";
import { colors, spacing, TIGHT_FONT_SCALE } from "@/theme";

const SMALLEST_SIZE_FOR_WORDS = 48;

interface AwaitedPhotoNoteProps extends AwaitedPhoto {
  /** The side of a small square photo, which has room for the icon or the words but not both. */
  size: number | undefined;
}

/** Covers the frame of a photo that is not in the bucket yet. */
export function AwaitedPhotoNote({ size, ...photo }: AwaitedPhotoNoteProps): ReactElement | null {
  const words = describeAwaitedPhoto(photo, useDirectory(), useNow());
  const isOffline = useConnection() === "offline";
  const isLarge = size === undefined;
  const showsWords = isLarge || size >= SMALLEST_SIZE_FOR_WORDS;

  // The photo may have arrived since signal was lost.
  if (isOffline) return null;
  return (
    <View role="img" accessible aria-label={words} style={[StyleSheet.absoluteFill, styles.note]}>
      {(isLarge || !showsWords) && <Icon name="cloud-upload" size={22} color={colors.textSoft} />}
      {showsWords && (
        <Text
          variant={isLarge ? "caption" : "fine"}
          tone="soft"
          align="center"
          numberOfLines={4}
          maxFontSizeMultiplier={isLarge ? TIGHT_FONT_SCALE : 1}
        >
          {words}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: 3,
    backgroundColor: colors.border,
  },
});
