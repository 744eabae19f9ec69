import type { ReactElement } from "react";

import { usePhoneApp } from "@/components/people/use-phone-app";
import { IconButton } from "@/components/ui/icon-button";
import { type Holder, holderName, phoneOf } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { useDirectory, useMe } from "@/hooks/use-company-view";

/** Shows if the holder is someone else, and has a phone number. */
export function CallButton({ holder }: { holder: Holder }): ReactElement | null {
  const directory = useDirectory();
  const me = useMe();
  const openPhoneApp = usePhoneApp();
  const phone = phoneOf(holder, directory);
  if (!phone || holder.id === me.id) return null;
  return (
    <IconButton
      icon="call"
      variant="tinted"
      label={t("Call {{name}}", { name: holderName(holder, directory) })}
      onPress={() => openPhoneApp("tel", phone)}
    />
  );
}
