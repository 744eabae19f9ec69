import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { useServices } from "@/hooks/use-services";

/** Takes the place of the whole app while the server refuses it as too old. */
export function UpdateScreen(): ReactElement {
  const { reload } = useServices().device;

  return (
    <AuthLayout
      title="Update Toolhand"
      subtitle={
        reload
          ? "This page is out of date. Reload it to get the new version."
          : "This version is out of date. Open this phone's app store, find Toolhand and tap Update."
      }
    >
      <Banner
        tone="green"
        icon="check-circle"
        title="Your saved work is safe"
        text="Unsent work is kept on this device, and will go out after the update."
      />
      {reload ? (
        <Button label="Reload" icon="refresh" onPress={reload} />
      ) : (
        <Banner
          tone="amber"
          icon="warning"
          title="Don't delete the app"
          text="That would delete its unsent work too."
        />
      )}
    </AuthLayout>
  );
}
