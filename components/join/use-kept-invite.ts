import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useLeaveScreen } from "@/hooks/use-leave-screen";
import { useSession, useUser } from "@/hooks/use-session";
import { logUnexpected } from "@/sync/log";
import { forgetInvite, keepInvite, readKeptInvite } from "@/sync/preferences/kept-invite";

/** Keeps the open invite across a restart, until the user joins or leaves it. */
export function useKeptInvite(code: string): { leave: () => void } {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const { files } = useSession().services;
  const hasCompany = Boolean(useUser()?.companyId);

  useEffect(() => {
    if (!hasCompany) keepInvite(files, code).catch(logUnexpected);
  }, [files, code, hasCompany]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => void forgetInvite(files).catch(logUnexpected)),
    [navigation, files],
  );

  // It is forgotten first, or the next screen would open it again.
  return { leave: () => void forgetInvite(files).catch(logUnexpected).then(leaveScreen) };
}

/** On start-up, goes back to an invite that the app was ended on. */
export function useReopenInvite(): void {
  const navigation = useNavigation();
  const { files } = useSession().services;

  useEffect(() => {
    readKeptInvite(files).then((code) => {
      if (code && navigation.isFocused()) navigation.navigate("Join", { code });
    }, logUnexpected);
  }, [navigation, files]);
}
