import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { SignOutSheet } from "@/components/account/sign-out-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/sheets/menu-sheet";
import { t } from "@/domain/language/words";

/** For staff with no company, whose home is the desk and who so have no Settings. */
export function StaffMenu(): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <>
      <IconButton
        icon="account-circle"
        label={t("Account")}
        variant="neutral"
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={t("Your account")}
        onClose={() => setOpen(false)}
        actions={[
          { label: t("Sign out"), icon: "logout", onPress: () => setSigningOut(true) },
          {
            label: t("Delete account"),
            icon: "delete-forever",
            destructive: true,
            onPress: () => navigation.navigate("DeleteAccount"),
          },
        ]}
      />
      <SignOutSheet visible={isSigningOut} onClose={() => setSigningOut(false)} />
    </>
  );
}
