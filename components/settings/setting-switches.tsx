import { type ReactElement, useState } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import type { IconName } from "@/components/ui/icon";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCompany } from "@/hooks/use-company-view";
import { useUser } from "@/hooks/use-session";

interface SettingSwitchProps {
  operation: "setFieldTransfers" | "setReceipts" | "setMorningMail";
  /** What the server last said. */
  stored: boolean;
  icon: IconName;
  title: string;
  whenOn: string;
  whenOff: string;
}

function SettingSwitch({
  operation,
  stored,
  icon,
  title,
  whenOn,
  whenOff,
}: SettingSwitchProps): ReactElement {
  const call = useCall();
  const toast = useToast();

  // The switch moves at once, and stays there until the server agrees or the call fails.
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
    <SettingSwitch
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
    <SettingSwitch
      operation="setReceipts"
      stored={receiptsEnabled}
      icon="task-alt"
      title={t("Receipts")}
      whenOn={t("Crew confirm what they are handed.")}
      whenOff={t("Nobody is asked to confirm.")}
    />
  );
}

export function MorningMailRow(): ReactElement {
  const user = useUser();
  return (
    <SettingSwitch
      operation="setMorningMail"
      stored={!user?.isMorningMailOff}
      icon="mail-outline"
      title={t("Morning email")}
      whenOn={t("On weekdays, if something is due or wrong.")}
      whenOff={t("You get no morning email.")}
    />
  );
}
