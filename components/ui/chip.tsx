import { type ReactElement, use, useEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { colors, radius, spacing, touch } from "@/theme";

import { RevealChipContext } from "./chip-row";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  /** The chip opens a list of choices. */
  dropdown?: boolean;
}

export function Chip({
  label,
  selected,
  icon,
  dropdown = false,
  ...props
}: ChipProps): ReactElement {
  const isToggle = selected !== undefined && !dropdown;
  const ink = selected ? colors.textInverse : colors.textSoft;

  // A link can switch on a chip that lies past the edge of a phone.
  const reveal = use(RevealChipContext);
  const end = useRef(0);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (selected && width > 0) reveal?.(end.current);
  }, [selected, width, reveal]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    end.current = layout.x + layout.width;
    setWidth(Math.round(layout.width));
  }

  return (
    <Touchable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isToggle ? selected : undefined}
      aria-label={label}
      style={styles.target}
      onLayout={measure}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected, props.disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="control" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="expand-more" size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.target,
    // All that the narrowest phone has room for.
    maxWidth: 288,
    justifyContent: "center",
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
});
