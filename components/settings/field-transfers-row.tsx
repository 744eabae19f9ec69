import { type ReactElement, useState } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCompany } from "@/hooks/use-company-view";

export function FieldTransfersRow(): ReactElement {
  const call = useCall();
  const toast = useToast();
  const stored = useCompany().fieldTransfersEnabled;

  // The switch moves at once, and stays there until the mirror agrees or the call fails.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === stored) setWanted(null);
  const isOn = wanted ?? stored;

  function change(enabled: boolean): void {
    setWanted(enabled);
    call("setFieldTransfers", { enabled }).catch((error: unknown) => {
      setWanted(null);
      toast(problemOf(error).message, "error");
    });
  }

  return (
    <SwitchRow
      icon="swap-horiz"
      title={t("Field transfers")}
      subtitle={isOn ? t("Crew hand tools over freely.") : t("An admin confirms each one.")}
      value={isOn}
      disabled={wanted !== null}
      onValueChange={change}
    />
  );
}
