import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadReplies } from "@/hooks/use-support-threads";

/** For a Hero. Support is in Settings, so this carries the count of unread replies. */
export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadReplies = useUnreadReplies();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      variant="onHero"
      badge={unreadReplies}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
