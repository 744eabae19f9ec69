import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors, spacing } from "@/theme";

import type { LocationStamp } from "./use-location";

interface StampNoteProps {
  place: LocationStamp;
  isCorrection: boolean;
}

export function StampNote({ place, isCorrection }: StampNoteProps): ReactElement {
  const stamped = place.isAllowed ? "Time and place are" : "The time is";
  return (
    <View style={styles.note}>
      <Icon name="schedule" size={18} color={colors.textMuted} />
      <Text variant="label" tone="muted" style={styles.words}>
        {isCorrection ? "It keeps the time of the hand-over." : `${stamped} stamped when you save.`}
      </Text>
      {place.ask && !isCorrection && (
        <Button label="Add place" icon="place" variant="link" onPress={place.ask} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  words: { flex: 1 },
});
