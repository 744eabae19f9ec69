import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, tones, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "blue", size = 42 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.input },
});
