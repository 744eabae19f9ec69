import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/layout/screen-header";
import { t } from "@/domain/language/words";
import { colors, spacing } from "@/theme";

interface FloatingHeaderProps {
  /** Null while the photo is under it. */
  title: string | null;
  onMore: () => void;
}

/** Two buttons over the photo, which become an ordinary header once the photo has scrolled away. */
export function FloatingHeader({ title, onMore }: FloatingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const more = (
    <IconButton
      icon="more-horiz"
      label={t("More")}
      variant={title === null ? "onPhoto" : "neutral"}
      onPress={onMore}
    />
  );

  if (title !== null) {
    return (
      <View style={styles.pinned}>
        <ScreenHeader title={title} action={more} />
      </View>
    );
  }
  return (
    <View style={styles.pinned}>
      {/* Keeps the clock readable over any photo. */}
      <LinearGradient
        colors={[colors.scrim, colors.transparent]}
        style={[styles.shade, { height: top * 2 }]}
      />
      <View style={[styles.buttons, { paddingTop: top + spacing.sm }]}>
        <IconButton
          icon="arrow-back"
          label={t("Back")}
          variant="onPhoto"
          onPress={() => navigation.goBack()}
        />
        {more}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  shade: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  buttons: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
});
