import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { useUnreadReplies } from "@/components/support/use-support-threads";
import { Badge } from "@/components/ui/badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { useServices } from "@/hooks/use-services";
import { useUser } from "@/hooks/use-session";
import { colors } from "@/theme";

export function HelpRows(): ReactElement {
  const navigation = useNavigation();
  const { privacyUrl, termsUrl } = useServices().settings;
  const user = useUser();
  const unreadReplies = useUnreadReplies();
  return (
    <RowGroup>
      <ListRow
        icon="support-agent"
        title={t("Support")}
        trailing={<Badge count={unreadReplies} />}
        onPress={() => navigation.navigate("Support")}
      />
      {user?.isSupportStaff && (
        <ListRow
          icon="forum"
          title={t("Support desk")}
          onPress={() => navigation.navigate("SupportDesk")}
        />
      )}
      <ListRow icon="menu-book" title={t("Guide")} onPress={() => navigation.navigate("Guide")} />
      <WebPageRow icon="privacy-tip" title={t("Privacy policy")} url={privacyUrl} />
      <WebPageRow icon="description" title={t("Terms of use")} url={termsUrl} />
    </RowGroup>
  );
}

interface WebPageRowProps {
  icon: IconName;
  title: string;
  url: string;
}

function WebPageRow({ url, ...row }: WebPageRowProps): ReactElement {
  const toast = useToast();
  function open(): void {
    Linking.openURL(url).catch(() => toast(t("No browser could open {{url}}", { url }), "error"));
  }
  return (
    <ListRow
      {...row}
      tone="grey"
      trailing={<Icon name="open-in-new" size={20} color={colors.control} />}
      chevron={false}
      onPress={open}
    />
  );
}
