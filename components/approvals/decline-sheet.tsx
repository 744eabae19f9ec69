import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";

import { useDraftOf } from "@/components/drafts/use-draft";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { t } from "@/domain/language/words";
import { operations } from "@/domain/operations";
import type { Action } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";

const reasonSchema = operations.declineTransfer.input.pick({ reason: true });

interface DeclineSheetProps {
  visible: boolean;
  transferId: string;
  /** Null for the viewer's own request. */
  requester: string | null;
  decline: Action<[reason: string]>;
  onClose: () => void;
}

export function DeclineSheet({
  transferId,
  requester,
  decline,
  ...sheet
}: DeclineSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
  const submit = form.handleSubmit(({ reason }) => decline.run(reason));

  return (
    <ConfirmSheet
      {...sheet}
      title={t("Decline this request?")}
      confirmLabel={t("Decline request")}
      destructive
      loading={decline.isRunning}
      error={decline.problem?.message}
      onConfirm={() => void submit()}
    >
      <ReasonField form={form} transferId={transferId} requester={requester} />
    </ConfirmSheet>
  );
}

interface ReasonFieldProps extends Pick<DeclineSheetProps, "transferId" | "requester"> {
  form: UseFormReturn<{ reason: string }>;
}

/** Mounted only while the sheet is open, so a long list of requests reads no drafts. */
function ReasonField({ form, transferId, requester }: ReasonFieldProps): ReactElement {
  const { control } = form;
  useDraftOf({ name: "DeclineSheet", params: { transferId } }, form);
  useAskBeforeClosing(useFormState({ control }).isDirty);

  return (
    <FormTextField
      control={control}
      name="reason"
      label={t("Reason")}
      hint={
        requester === null
          ? t("You will see this in the tool's history.")
          : t("{{requester}} will see this in the tool's history.", { requester })
      }
      multiline
    />
  );
}
