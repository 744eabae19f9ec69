import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, use, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { isPlace, isTab, type Place } from "@/components/navigation/places";
import { Sidebar } from "@/components/navigation/sidebar";
import { useLayout } from "@/hooks/use-layout";
import { WorkspaceContext } from "@/hooks/use-workspace";

import { pageNamed } from "./pages";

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

/** Only the root state names the tab that shows. The stack's has the one an address asked for. */
function useCurrentPlace(): Place | undefined {
  const root = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => root?.addListener("state", onChange) ?? (() => {}),
    () => {
      const routes = root?.getRootState()?.routes ?? [];
      const names = routes.map(({ name, state }) => state?.routes[state.index ?? 0]?.name ?? name);
      return names.findLast(isPlace) ?? pageNamed(names.at(-1))?.under;
    },
  );
}

function NavigatingSidebar(): ReactElement {
  const navigation = useNavigation();
  const current = useCurrentPlace();

  function open(place: Place): void {
    if (isTab(place)) navigation.navigate("Tabs", { screen: place, merge: true }, { pop: true });
    else navigation.navigate(place, undefined, { pop: true });
  }

  return <Sidebar current={current} onOpen={open} />;
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row" },
  screen: { flex: 1 },
});
