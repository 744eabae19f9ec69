import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radius, spacing } from "@/theme";

/** What a card asks the photo viewer to show. */
export interface Album {
  photoKeys: readonly string[];
  recordedAt: number;
  title: string;
  caption: string;
}

interface EntryPhotoProps {
  album: Album;
  label: string;
  onView: (album: Album) => void;
}

/** An entry's first photo, marked with how many more there are. */
export function EntryPhoto({ album, label, onView }: EntryPhotoProps): ReactElement | null {
  const [first, ...more] = album.photoKeys;
  if (!first) return null;
  return (
    <Touchable aria-label={label} onPress={() => onView(album)}>
      <Photo photoKey={first} recordedAt={album.recordedAt} size={64} />
      {more.length > 0 && (
        <View style={styles.more}>
          <Text variant="caption" weight="bold" tone="inverse" maxFontSizeMultiplier={1}>
            {`+${more.length}`}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  more: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
