import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useSession } from "@/hooks/use-session";

/** For staff with no company, whose home is the desk and who so have no Settings. */
export function StaffMenu(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="account-circle"
        label="Account"
        variant="neutral"
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title="Your account"
        onClose={() => setOpen(false)}
        actions={[
          { label: "Sign out", icon: "logout", onPress: () => void session.signOut() },
          {
            label: "Delete account",
            icon: "delete-forever",
            destructive: true,
            onPress: () => navigation.navigate("DeleteAccount"),
          },
        ]}
      />
    </>
  );
}
