import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { colors, spacing } from "@/theme";

import type { LocationStamp } from "./use-location";

const NOTES: Record<LocationStamp["state"], () => string> = {
  notAllowed: () => t("The time is stamped when you save."),
  approximate: () =>
    t("The time is stamped when you save. To add where you are, turn on Precise Location."),
  searching: () => t("The time is stamped when you save. Your location has not been found yet."),
  found: () => t("Time and location are stamped when you save."),
};

interface StampNoteProps {
  place: LocationStamp;
  isCorrection: boolean;
}

export function StampNote({ place, isCorrection }: StampNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="schedule" size={18} color={colors.textMuted} />
      <Text variant="label" tone="muted" style={styles.words}>
        {isCorrection ? t("It keeps the time of the hand-over.") : NOTES[place.state]()}
      </Text>
      {place.ask && !isCorrection && (
        <Button label={t("Add location")} icon="place" variant="link" onPress={place.ask} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
