import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { SignOutButton } from "@/components/account/sign-out-button";
import { Banner } from "@/components/ui/banner";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { t } from "@/domain/language/words";
import { useCountdown } from "@/hooks/use-countdown";
import { colors } from "@/theme";

const PATIENT_SECONDS = 10;

/** Shown only the first time on a device. After that the app opens from its own copy. */
export function ConnectingScreen(): ReactElement {
  const isSlow = useCountdown(PATIENT_SECONDS).secondsLeft === 0;

  return (
    <AuthLayout title={t("Opening Toolhand")} subtitle={t("Getting this device ready.")}>
      {isSlow ? (
        <>
          <Banner
            tone="amber"
            icon="cloud-off"
            title={t("Still trying")}
            text={t(
              "The first start on this device needs signal. It will carry on by itself when you are in range.",
            )}
          />
          <SignOutButton label={t("Sign out")} variant="neutral" />
        </>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.brand}
          accessibilityLabel={t("Loading your company")}
        />
      )}
    </AuthLayout>
  );
}
