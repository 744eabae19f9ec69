import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, tones, type TextVariant, type Tone } from "@/theme";

import { Text } from "./text";

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = "", ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${rest.pop() ?? ""}`.toUpperCase();
}

function variantFor(size: number): TextVariant {
  if (size >= 56) return "title";
  return size >= 40 ? "strong" : "caption";
}

export function Avatar({ name, tone = "blue", size = 42 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      <Text
        variant={variantFor(size)}
        weight="bold"
        color={tones[tone].text}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
