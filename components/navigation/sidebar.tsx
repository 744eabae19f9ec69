import { CommonActions, useLinkProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnreadReplies } from "@/components/support/use-support-threads";
import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { AppMark } from "@/components/ui/illustrations/app-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Role } from "@/domain/company/member";
import { countToDo } from "@/domain/to-do/to-do";
import { useMe } from "@/hooks/use-company-view";
import { useToDo } from "@/hooks/use-to-do";
import { colors, radius, spacing, touch, widths } from "@/theme";

import { isPlace, isTab, type Place, PLACE_ICONS, PLACE_LABELS } from "./places";

const ALL_PLACES = Object.keys(PLACE_ICONS).filter(isPlace);

const PLACES: Record<Role, Place[]> = {
  admin: ALL_PLACES,
  field: ALL_PLACES.filter(
    (place) => place !== "Activity" && place !== "Reports" && place !== "Import",
  ),
};

export function Sidebar({ current }: { current: Place | undefined }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { role } = useMe();
  const toDoCount = countToDo(useToDo() ?? []);
  const unreadReplies = useUnreadReplies();
  const counts: Partial<Record<Place, number>> = {
    ToDo: toDoCount,
    Settings: unreadReplies,
  };

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top + spacing.xl }]}>
      <View style={styles.brand}>
        <AppMark size={42} />
        <Text variant="title">Toolhand</Text>
      </View>
      <View style={styles.places}>
        {PLACES[role].map((place) => (
          <PlaceLink
            key={place}
            place={place}
            isCurrent={place === current}
            count={counts[place]}
          />
        ))}
      </View>
    </View>
  );
}

/** Opening a place closes the screens above it. A tab keeps the filters that it had. */
function targetOf(place: Place): Parameters<typeof useLinkProps>[0] {
  if (!isTab(place)) {
    return { screen: place, action: CommonActions.navigate(place, undefined, { pop: true }) };
  }
  const action = CommonActions.navigate("Tabs", { screen: place, merge: true }, { pop: true });
  return { screen: "Tabs", params: { screen: place }, action };
}

interface PlaceLinkProps {
  place: Place;
  isCurrent: boolean;
  count: number | undefined;
}

function PlaceLink({ place, isCurrent, count = 0 }: PlaceLinkProps): ReactElement {
  const link = useLinkProps(targetOf(place));
  const color = isCurrent ? colors.brandText : colors.textSoft;
  return (
    <Touchable
      link={link}
      aria-current={isCurrent ? "page" : undefined}
      // A tablet's screen reader has no aria-current, and a browser ignores this.
      accessibilityState={{ selected: isCurrent }}
      style={[styles.place, isCurrent && styles.current]}
    >
      <Icon name={PLACE_ICONS[place]} size={24} color={color} />
      <Text weight="semibold" color={color} style={styles.label}>
        {PLACE_LABELS[place]()}
      </Text>
      <Badge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: widths.sidebar,
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingLeft: spacing.sm },
  places: { gap: spacing.xxs },
  place: {
    minHeight: touch.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  current: { backgroundColor: colors.brandTint },
  label: { flex: 1 },
});
