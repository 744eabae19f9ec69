import { NavigationContainerRefContext } from "@react-navigation/native";
import { type ReactElement, type ReactNode, use, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { isPlace, type Place } from "@/components/navigation/places";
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
      {isWide && isInCompany && <CurrentSidebar />}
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

function CurrentSidebar(): ReactElement {
  return <Sidebar current={useCurrentPlace()} />;
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row" },
  screen: { flex: 1 },
});
