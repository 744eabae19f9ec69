import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
import { useServices } from "@/hooks/use-services";

import type { CameraDenial } from "./use-photo-taker";

const ADVICE: Record<CameraDenial, () => string> = {
  forNow: () =>
    t(
      "It is needed to photograph tools. Try again and allow it when asked, or allow it in Settings.",
    ),
  forGood: () =>
    t(
      "It is needed to photograph tools. Allow it in Settings, then come back. What you entered is kept.",
    ),
};

export function CameraDeniedBanner({ denial }: { denial: CameraDenial }): ReactElement {
  const { openSettings } = useServices().device;
  const link = openSettings && {
    actionLabel: t("Open Settings"),
    onPress: () => void openSettings(),
  };
  return (
    <Banner
      tone="amber"
      icon="no-photography"
      title={t("The camera is off for Toolhand")}
      text={ADVICE[denial]()}
      {...link}
    />
  );
}
