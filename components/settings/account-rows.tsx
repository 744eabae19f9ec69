import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { SignOutSheet } from "@/components/account/sign-out-sheet";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";

export function AccountRows(): ReactElement {
  const navigation = useNavigation();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="logout"
          tone="grey"
          title={t("Sign out")}
          chevron={false}
          onPress={() => setSigningOut(true)}
        />
        <ListRow
          icon="delete-forever"
          tone="red"
          title={t("Delete account")}
          titleTone="danger"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      <SignOutSheet visible={isSigningOut} onClose={() => setSigningOut(false)} />
    </>
  );
}
