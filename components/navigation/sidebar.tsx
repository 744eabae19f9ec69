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
import { useCompanyView, useMe } from "@/hooks/use-company-view";
import { colors, radius, spacing, touch, widths } from "@/theme";

import { type Place, PLACE_ICONS } from "./places";

const PLACES: Record<Role, Place[]> = {
  admin: ["Activity", "Inventory", "Crew", "Projects", "Import", "Settings"],
  field: ["Inventory", "Crew", "Projects", "Settings"],
};

interface SidebarProps {
  current: Place | undefined;
  onOpen: (place: Place) => void;
}

export function Sidebar({ current, onOpen }: SidebarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { role } = useMe();
  const requestCount = useCompanyView((view) => view.requests.length);
  const unreadReplies = useUnreadReplies();

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top + spacing.xl }]}>
      <View style={styles.brand}>
        <AppMark size={42} />
        <Text variant="title">Toolhand</Text>
      </View>
      <View role="tablist" style={styles.places}>
        {PLACES[role].map((place) => {
          const color = place === current ? colors.brandText : colors.textSoft;
          return (
            <Touchable
              key={place}
              role="tab"
              aria-selected={place === current}
              onPress={() => onOpen(place)}
              style={[styles.place, place === current && styles.current]}
            >
              <Icon name={PLACE_ICONS[place]} size={24} color={color} />
              <Text weight="semibold" color={color} style={styles.label}>
                {place}
              </Text>
              {place === "Activity" && <Badge count={requestCount} />}
              {place === "Settings" && <Badge count={unreadReplies} />}
            </Touchable>
          );
        })}
      </View>
    </View>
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
