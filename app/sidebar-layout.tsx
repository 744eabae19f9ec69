import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from "@react-navigation/native";
import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { isPlace, type Place } from "@/components/navigation/places";
import { Sidebar } from "@/components/navigation/sidebar";
import { useFirstTab } from "@/hooks/use-first-tab";
import { useLayout } from "@/hooks/use-layout";
import { WorkspaceContext } from "@/hooks/use-workspace";

/** In a wide window the sidebar takes the place of the tabs, and stays beside every screen. */
export function SidebarLayout({ children }: { children: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const isInCompany = use(WorkspaceContext) !== null;
  return (
    <View style={styles.window}>
      {isWide && isInCompany && <NavigatingSidebar />}
      <View role="main" style={styles.screen}>
        {children}
      </View>
    </View>
  );
}

function NavigatingSidebar(): ReactElement {
  const navigation = useNavigation();
  const firstTab = useFirstTab();
  const current = useNavigationState(({ routes }) =>
    routes.map((route) => getFocusedRouteNameFromRoute(route) ?? route.name).findLast(isPlace),
  );

  function open(place: Place): void {
    if (place === "Import" || place === "Settings")
      navigation.navigate(place, undefined, { pop: true });
    else navigation.navigate("Tabs", { screen: place }, { pop: true });
  }

  return <Sidebar current={current ?? firstTab} onOpen={open} />;
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row" },
  screen: { flex: 1 },
});
