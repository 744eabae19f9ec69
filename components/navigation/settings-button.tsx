import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useUnreadReplies } from "@/components/support/use-support-threads";
import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";

/** For a Hero. Support is in Settings, so this carries the count of unread replies. */
export function SettingsButton(): ReactElement | null {
  const navigation = useNavigation();
  const unreadReplies = useUnreadReplies();
  const hasSidebar = useLayout().isWide;
  if (hasSidebar) return null;
  return (
    <IconButton
      icon="settings"
      label={t("Settings")}
      variant="onHero"
      badge={unreadReplies}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
