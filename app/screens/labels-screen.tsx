import type { ReactElement } from "react";

import { LabelChoices } from "@/components/labels/label-choices";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";

export function LabelsScreen(): ReactElement {
  return (
    <Screen title={t("Labels")}>
      <LabelChoices />
    </Screen>
  );
}
