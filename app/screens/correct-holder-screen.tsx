import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { CorrectHolderForm } from "@/components/corrections/correct-holder-form";
import { NoTransfer } from "@/components/transfer/no-transfer";
import { useTransferTools } from "@/components/transfer/use-transfer-tools";
import { t } from "@/domain/language/words";

export function CorrectHolderScreen({ route }: ScreenProps<"CorrectHolder">): ReactElement {
  const { tools, obstacle } = useTransferTools(route.params.toolIds);
  if (obstacle) return <NoTransfer title={t("Correct holder")} obstacle={obstacle} />;
  return <CorrectHolderForm tools={tools} />;
}
