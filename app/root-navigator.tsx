import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useSessionState, useUser } from "@/hooks/use-session";
import { WorkspaceContext } from "@/hooks/use-workspace";

import { forwardRouter } from "./forward-router";
import { MainTabs } from "./main-tabs";
import { pageNamed } from "./pages";
import type { StackParams } from "./routes";
import { AddToolScreen } from "./screens/add-tool-screen";
import { ApprovalsScreen } from "./screens/approvals-screen";
import { CategoriesScreen } from "./screens/categories-screen";
import { ConnectingScreen } from "./screens/connecting-screen";
import { CorrectHolderScreen } from "./screens/correct-holder-screen";
import { CountScreen } from "./screens/count-screen";
import { DeleteAccountScreen } from "./screens/delete-account-screen";
import { EditToolScreen } from "./screens/edit-tool-screen";
import { GuideScreen } from "./screens/guide-screen";
import { HolderHistoryScreen } from "./screens/holder-history-screen";
import { ImportScreen } from "./screens/import-screen";
import { InspectScreen } from "./screens/inspect-screen";
import { InviteScreen } from "./screens/invite-screen";
import { JoinScreen } from "./screens/join-screen";
import { LabelLinkScreen } from "./screens/label-link-screen";
import { LabelsScreen } from "./screens/labels-screen";
import { LeftoverWorkScreen } from "./screens/leftover-work-screen";
import { MemberScreen } from "./screens/member-screen";
import { NoteScreen } from "./screens/note-screen";
import { PendingSyncScreen } from "./screens/pending-sync-screen";
import { PlanScreen } from "./screens/plan-screen";
import { ProjectFormScreen } from "./screens/project-form-screen";
import { ProjectScreen } from "./screens/project-screen";
import { ReportsScreen } from "./screens/reports-screen";
import { ScanScreen } from "./screens/scan-screen";
import { ServiceEntryScreen } from "./screens/service-entry-screen";
import { SettingsScreen } from "./screens/settings-screen";
import { SignInScreen } from "./screens/sign-in-screen";
import { StartScreen } from "./screens/start-screen";
import { StopMailScreen } from "./screens/stop-mail-screen";
import { SupportDeskScreen } from "./screens/support-desk-screen";
import { SupportScreen } from "./screens/support-screen";
import { TaggingScreen } from "./screens/tagging-screen";
import { ToolDetailScreen } from "./screens/tool-detail-screen";
import { TransferScreen } from "./screens/transfer-screen";
import { SidebarLayout } from "./sidebar-layout";
import { useLoadedWorkspace } from "./use-loaded-workspace";

const Stack = createNativeStackNavigator<StackParams>();

/** A screen exists only for those who may use it, so no link or stale history can reach it. */
export function RootNavigator(): ReactElement {
  const { status } = useSessionState();
  const user = useUser();
  const { workspace, role } = useLoadedWorkspace();
  const isConnecting = status === "connecting" || (status === "inCompany" && !workspace);

  return (
    <WorkspaceContext value={workspace}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: pageNamed(route.name)?.title(),
        })}
        // An address opened before sign-in is opened again after it.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        UNSTABLE_router={forwardRouter}
        layout={({ children }) => <SidebarLayout>{children}</SidebarLayout>}
      >
        {status === "signedOut" && <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />}
        {isConnecting && <Stack.Screen name="Connecting" getComponent={() => ConnectingScreen} />}
        {workspace && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
            <Stack.Screen name="ToolDetail" getComponent={() => ToolDetailScreen} />
            <Stack.Screen name="LabelLink" getComponent={() => LabelLinkScreen} />
            <Stack.Screen name="PendingSync" getComponent={() => PendingSyncScreen} />
            <Stack.Screen name="Member" getComponent={() => MemberScreen} />
            <Stack.Screen name="Project" getComponent={() => ProjectScreen} />
            <Stack.Screen name="HolderHistory" getComponent={() => HolderHistoryScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
            <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
            <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
              <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
              <Stack.Screen name="Tagging" getComponent={() => TaggingScreen} />
              <Stack.Screen name="Count" getComponent={() => CountScreen} />
              <Stack.Screen name="AddTool" getComponent={() => AddToolScreen} />
              <Stack.Screen name="EditTool" getComponent={() => EditToolScreen} />
              <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
              <Stack.Screen name="ServiceEntry" getComponent={() => ServiceEntryScreen} />
              <Stack.Screen name="Inspect" getComponent={() => InspectScreen} />
              <Stack.Screen name="Note" getComponent={() => NoteScreen} />
              <Stack.Screen name="ProjectForm" getComponent={() => ProjectFormScreen} />
            </Stack.Group>
          </>
        )}
        {role === "admin" && (
          <>
            <Stack.Screen name="Approvals" getComponent={() => ApprovalsScreen} />
            <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
            <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
            <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
            <Stack.Screen
              name="CorrectHolder"
              getComponent={() => CorrectHolderScreen}
              options={{ animation: "slide_from_bottom" }}
            />
          </>
        )}
        {user?.isSupportStaff && (
          <Stack.Screen name="SupportDesk" getComponent={() => SupportDeskScreen} />
        )}
        {status === "noCompany" && <Stack.Screen name="Start" getComponent={() => StartScreen} />}
        {user && (
          <>
            <Stack.Screen name="Support" getComponent={() => SupportScreen} />
            <Stack.Screen name="LeftoverWork" getComponent={() => LeftoverWorkScreen} />
            <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          </>
        )}
        <Stack.Screen name="Join" getComponent={() => JoinScreen} />
        <Stack.Screen name="StopMail" getComponent={() => StopMailScreen} />
      </Stack.Navigator>
    </WorkspaceContext>
  );
}
