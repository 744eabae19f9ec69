import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, tones, touch, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useAnnouncement } from "./use-announcement";

/** With less room than this for the icon and words, the button goes under them. */
const LEAST_MESSAGE_WIDTH = 200;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text?: string;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Names what a press does. Without it, a chevron shows that the banner leads on. */
  actionLabel?: string;
  /** A button beside the words, for a banner that is not one itself. */
  button?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  text,
  onPress,
  actionLabel,
  button,
}: BannerProps): ReactElement {
  const { text: ink, fill, border } = tones[tone];
  const isAlert = tone === "red";
  useAnnouncement(isAlert ? [title, text].filter(Boolean).join(". ") : null);

  const style = [styles.banner, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} size={26} color={ink} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text variant="label" color={ink}>
            {text}
          </Text>
        )}
        {!!actionLabel && (
          <Text variant="control" weight="bold" color={ink} style={styles.action}>
            {actionLabel}
          </Text>
        )}
      </View>
      {onPress && !actionLabel && <Icon name="chevron-right" color={ink} />}
    </>
  );

  if (!onPress)
    return (
      <View style={[style, styles.wrapping]}>
        <View accessible role={isAlert ? "alert" : "status"} style={styles.message}>
          {content}
        </View>
        {button}
      </View>
    );
  return (
    <Touchable onPress={onPress} pressedScale={0.98} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touch.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: spacing.sm },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: LEAST_MESSAGE_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  words: { flex: 1 },
  action: { marginTop: spacing.xs, textDecorationLine: "underline" },
});
