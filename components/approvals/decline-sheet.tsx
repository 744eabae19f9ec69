import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/ui/fields/form-text-field";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { operations } from "@/domain/operations";
import type { Action } from "@/hooks/use-action";

const reasonSchema = operations.declineTransfer.input.pick({ reason: true });

interface DeclineSheetProps {
  visible: boolean;
  requester: string;
  decline: Action<[reason: string]>;
  onClose: () => void;
}

export function DeclineSheet({ requester, decline, ...sheet }: DeclineSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
  const submit = form.handleSubmit(({ reason }) => decline.run(reason));

  return (
    <ConfirmSheet
      {...sheet}
      title="Decline this request?"
      confirmLabel="Decline request"
      destructive
      loading={decline.isRunning}
      error={decline.problem?.message}
      onConfirm={() => void submit()}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${requester} will see this in the tool's history.`}
        multiline
      />
    </ConfirmSheet>
  );
}
