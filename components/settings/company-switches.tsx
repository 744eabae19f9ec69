import { type ReactElement, useState } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import type { IconName } from "@/components/ui/icon";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCompany } from "@/hooks/use-company-view";

interface CompanySwitchProps {
  operation: "setFieldTransfers" | "setReceipts";
  /** What the mirror says. */
  stored: boolean;
  icon: IconName;
  title: string;
  whenOn: string;
  whenOff: string;
}

function CompanySwitch({
  operation,
  stored,
  icon,
  title,
  whenOn,
  whenOff,
}: CompanySwitchProps): ReactElement {
  const call = useCall();
  const toast = useToast();

  // The switch moves at once, and stays there until the mirror agrees or the call fails.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === stored) setWanted(null);
  const isOn = wanted ?? stored;

  function change(enabled: boolean): void {
    setWanted(enabled);
    call(operation, { enabled }).catch((error: unknown) => {
      setWanted(null);
      toast(problemOf(error).message, "error");
    });
  }

  return (
    <SwitchRow
      icon={icon}
      title={title}
      subtitle={isOn ? whenOn : whenOff}
      value={isOn}
      disabled={wanted !== null}
      onValueChange={change}
    />
  );
}

export function FieldTransfersRow(): ReactElement {
  const { fieldTransfersEnabled } = useCompany();
  return (
    <CompanySwitch
      operation="setFieldTransfers"
      stored={fieldTransfersEnabled}
      icon="swap-horiz"
      title={t("Field transfers")}
      whenOn={t("Crew hand tools over freely.")}
      whenOff={t("An admin confirms each one.")}
    />
  );
}

export function ReceiptsRow(): ReactElement {
  const { receiptsEnabled } = useCompany();
  return (
    <CompanySwitch
      operation="setReceipts"
      stored={receiptsEnabled}
      icon="task-alt"
      title={t("Receipts")}
      whenOn={t("Crew confirm what they are handed.")}
      whenOff={t("Nobody is asked to confirm.")}
    />
  );
}
