import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { SignOutButton } from "@/components/account/sign-out-button";
import { Banner } from "@/components/ui/banner";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { useCountdown } from "@/hooks/use-countdown";
import { colors } from "@/theme";

const PATIENT_SECONDS = 10;

/** Shown only the first time on a device. After that the app opens from its own copy. */
export function ConnectingScreen(): ReactElement {
  const isSlow = useCountdown(PATIENT_SECONDS).secondsLeft === 0;

  return (
    <AuthLayout title="Opening Toolhand" subtitle="Getting this device ready.">
      {isSlow ? (
        <>
          <Banner
            tone="amber"
            icon="cloud-off"
            title="Still trying"
            text="The first start on this device needs signal. It will carry on by itself when you are in range."
          />
          <SignOutButton label="Sign out" variant="neutral" />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.brand}
          accessibilityLabel="Loading your company"
        />
      )}
    </AuthLayout>
  );
}
