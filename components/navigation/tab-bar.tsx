import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSharedToDo } from "@/components/to-do/shared-to-do";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { countToDo } from "@/domain/to-do/to-do";
import { colors, radius, spacing, TIGHTEST_FONT_SCALE, touch } from "@/theme";

import { isPlace, PLACE_ICONS, PLACE_LABELS } from "./places";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const toDoCount = countToDo(useSharedToDo() ?? []);

  function open({ key, name, params }: Route<string>): void {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, position) => {
        const isCurrent = position === state.index;
        const color = isCurrent ? colors.brand : colors.textMuted;
        const label = isPlace(route.name) ? PLACE_LABELS[route.name]() : route.name;
        const waiting = route.name === "ToDo" ? toDoCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isCurrent}
            aria-label={
              waiting > 0 ? t("{{name}}, {{waiting}} waiting", { name: label, waiting }) : label
            }
            onPress={() => open(route)}
            style={styles.tab}
          >
            {isCurrent && <View style={styles.marker} />}
            <View>
              {isPlace(route.name) && (
                <Icon name={PLACE_ICONS[route.name]} size={26} color={color} />
              )}
              <Badge count={waiting} style={styles.badge} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHTEST_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // On a small phone or with large text, a fifth of the bar is too narrow for the longest label.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: touch.target,
    minHeight: touch.main,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  marker: {
    position: "absolute",
    top: -1,
    width: 44,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  badge: { position: "absolute", top: -4, left: 18 },
});
