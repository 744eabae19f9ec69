import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";

import { Sheet, type SheetProps } from "./sheet";

interface ConfirmSheetProps extends Omit<SheetProps, "scroll" | "footer"> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = t("Cancel"),
  destructive = false,
  confirmDisabled = false,
  loading = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      loading={loading}
      onClose={onClose}
      footer={
        <>
          <InlineError message={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            loading={loading}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="neutral"
            size="medium"
            disabled={loading}
            onPress={onClose}
          />
        </>
      }
    >
      {!!message && <Text tone="soft">{message}</Text>}
      {children}
    </Sheet>
  );
}
