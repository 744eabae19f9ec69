import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { useReopenDraft } from "@/components/drafts/use-draft";
import { TabBar } from "@/components/navigation/tab-bar";
import { SharedToDo } from "@/components/to-do/shared-to-do";
import { useToast } from "@/components/ui/toast";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

import { PAGES } from "./pages";
import type { TabParams } from "./routes";
import { ActivityScreen } from "./screens/activity-screen";
import { ConnectingScreen } from "./screens/connecting-screen";
import { CrewScreen } from "./screens/crew-screen";
import { InventoryScreen } from "./screens/inventory-screen";
import { ProjectsScreen } from "./screens/projects-screen";
import { ToDoScreen } from "./screens/to-do-screen";
import { useFirstTimeZone, useMidnightTurnover } from "./use-company-day";
import { useFirstTab } from "./use-first-tab";
import { useReminders } from "./use-reminders";

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  const me = useMe();
  const { isWide } = useLayout();
  const firstTab = useFirstTab();
  const toast = useToast();
  useFirstTimeZone();
  useMidnightTurnover();
  useReminders();
  useReopenDraft((photoProblem) =>
    photoProblem
      ? toast(photoProblem.message, "error")
      : toast(t("Back where you left off"), "info"),
  );

  if (firstTab === null) return <ConnectingScreen />;
  return (
    <SharedToDo>
      <Tabs.Navigator
        initialRouteName={firstTab}
        backBehavior={isWide ? "fullHistory" : "firstRoute"}
        screenOptions={({ route }) => ({ headerShown: false, title: PAGES[route.name].title() })}
        tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
      >
        <Tabs.Screen name="Inventory" getComponent={() => InventoryScreen} />
        <Tabs.Screen name="ToDo" getComponent={() => ToDoScreen} />
        <Tabs.Screen name="Crew" getComponent={() => CrewScreen} />
        <Tabs.Screen name="Projects" getComponent={() => ProjectsScreen} />
        {isAdmin(me) && <Tabs.Screen name="Activity" getComponent={() => ActivityScreen} />}
      </Tabs.Navigator>
    </SharedToDo>
  );
}
