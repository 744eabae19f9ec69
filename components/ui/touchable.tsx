import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { mass: 0.5, damping: 18, stiffness: 420 };

/** What React Navigation's `useLinkProps` gives. */
export interface PageLink {
  href: string | undefined;
  onPress: (event: GestureResponderEvent) => void;
}

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress?: () => void;
  /** Makes it a link to a page of the app, which a browser can also open in a new tab. */
  link?: PageLink;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it gives under the thumb and answers with a light tap. */
export function Touchable({
  onPress,
  link,
  pressedScale = 0.97,
  role = link ? "link" : "button",
  style,
  ...props
}: TouchableProps): ReactElement {
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * (1 - pressedScale) }],
  }));

  function press(event: GestureResponderEvent): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    link?.onPress(event);
    onPress?.();
  }

  return (
    <SpringPressable
      {...props}
      {...link}
      role={role}
      onPress={press}
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      style={[style, pressedStyle]}
    />
  );
}
