import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { t } from "@/domain/language/words";
import { useServices } from "@/hooks/use-services";

/** Takes the place of the whole app while the server refuses it as too old. */
export function UpdateScreen(): ReactElement {
  const { reload, storeUrl } = useServices().device;

  return (
    <AuthLayout
      title={t("Update Toolhand")}
      subtitle={
        reload
          ? t("This page is out of date. Reload it to get the new version.")
          : t(
              "This version is out of date. Open this phone's app store, find Toolhand and tap Update.",
            )
      }
    >
      <Banner
        tone="green"
        icon="check-circle"
        title={t("Your saved work is safe")}
        text={t("Unsent work is kept on this device, and will go out after the update.")}
      />
      {reload ? (
        <Button label={t("Reload")} icon="refresh" onPress={reload} />
      ) : (
        <Banner
          tone="amber"
          icon="warning"
          title={t("Don't delete the app")}
          text={t("That would delete its unsent work too.")}
        />
      )}
      {storeUrl !== null && (
        <Button
          label={t("Open the app store")}
          icon="open-in-new"
          onPress={() => void Linking.openURL(storeUrl).catch(console.warn)}
        />
      )}
    </AuthLayout>
  );
}
