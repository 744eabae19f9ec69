import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { onNetworkChange } from "@/device/network";
import { currentLocale, tagOf } from "@/domain/language/locale";
import { useCall } from "@/hooks/use-call";
import { useUser } from "@/hooks/use-session";

/**
 * Tells the server the user's locale, for their mail, if it has another one. A change on the server
 * does not set this off, or two open devices in two languages would overwrite each other without end.
 */
export function useMailLocale(localeTag: string): void {
  const call = useCall();
  const user = useUser();

  const sendIfChanged = useEffectEvent(() => {
    if (!user || tagOf(user.locale) === localeTag) return;
    // A failure is not shown: it is tried again when signal returns or the app is next opened.
    call("setLocale", currentLocale()).catch(() => undefined);
  });

  useEffect(() => {
    sendIfChanged();
    const network = onNetworkChange(() => sendIfChanged());
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") sendIfChanged();
    });
    return () => {
      network.remove();
      appState.remove();
    };
  }, [user?.id, localeTag]);
}
