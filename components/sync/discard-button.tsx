import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";

interface DiscardButtonProps {
  label?: string;
  question: string;
  /** Says what goes with it. */
  warning: string;
  onDiscard: () => Promise<void>;
}

export function DiscardButton({
  label = t("Discard"),
  question,
  warning,
  onDiscard,
}: DiscardButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const discard = useAction(async () => {
    await onDiscard();
    setAsking(false);
  });

  return (
    <>
      <Button label={label} variant="dangerQuiet" size="medium" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={question}
        message={warning}
        confirmLabel={t("Discard for good")}
        cancelLabel={t("Keep")}
        destructive
        loading={discard.isRunning}
        error={discard.problem?.message}
        onConfirm={() => void discard.run()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
