import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { DeskThread } from "@/components/support/desk-thread";
import { StaffMenu } from "@/components/support/staff-menu";
import { ThreadList } from "@/components/support/thread-list";
import { useDeskThreads } from "@/components/support/use-support-threads";
import { Screen } from "@/components/ui/layout/screen";
import { idField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { useBackButton } from "@/hooks/use-back-button";
import { useLayout } from "@/hooks/use-layout";
import { useLeaveScreen } from "@/hooks/use-leave-screen";
import { useUser } from "@/hooks/use-session";
import { colors } from "@/theme";

export function SupportDeskScreen({ route, navigation }: ScreenProps<"SupportDesk">): ReactElement {
  const { isTablet: isSideBySide } = useLayout();
  const isHome = useUser()?.companyId === null;
  const leave = useLeaveScreen();
  const desk = useDeskThreads();

  const openId = idField.safeParse(route.params?.userId).data;
  const open = (userId: string | undefined): void => navigation.setParams({ userId });
  const backToList = openId && !isSideBySide ? () => open(undefined) : null;
  useBackButton(backToList);

  return (
    <Screen
      title={t("Support desk")}
      body="list"
      leading={isHome && !backToList ? "none" : "back"}
      onBack={backToList ?? leave}
      action={isHome && <StaffMenu />}
    >
      <View style={styles.panes}>
        {(isSideBySide || !openId) && (
          <View style={isSideBySide ? styles.listPane : styles.mainPane}>
            <ThreadList {...desk} openId={openId} onOpen={open} />
          </View>
        )}
        {(isSideBySide || !!openId) && (
          <View style={styles.mainPane}>
            <DeskThread threadId={openId} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: "42%", maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
  mainPane: { flex: 1 },
});
