import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { useToast } from "@/components/ui/toast";
import { upcomingDayField } from "@/domain/due/return-dates";
import { nameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import type { ReturnUpdate } from "@/domain/records/kinds/return-update";
import type { Tool } from "@/domain/tools/tool";
import { type Action, useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-company-view";

import { DayChips } from "./day-chips";
import { useReturnUpdate } from "./use-return-update";

interface RentalSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

/** Marks a tool as rented, or changes its rental. */
export function RentalSheet({ visible, tool, onClose }: RentalSheetProps): ReactElement {
  const toast = useToast();
  const saveUpdates = useReturnUpdate();
  const save = useAction(async (update: ReturnUpdate) => {
    await saveUpdates([{ toolId: tool.id, update }]);
    onClose();
    toast(update.type === "rented" ? t("Rental saved") : t("No longer a rental"));
  });
  return (
    <Sheet
      visible={visible}
      title={t("Rental")}
      loading={save.isRunning}
      onClose={onClose}
      onClosed={save.clearProblem}
    >
      <RentalForm tool={tool} save={save} />
    </Sheet>
  );
}

interface RentalFormProps {
  tool: Tool;
  save: Action<[ReturnUpdate]>;
}

function RentalForm({ tool: { rental }, save }: RentalFormProps): ReactElement {
  const today = useToday();
  const day = z
    .string()
    .nullable()
    .transform((picked) => picked ?? "")
    .pipe(upcomingDayField(today));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ vendor: nameField, day })),
    defaultValues: {
      vendor: rental?.vendor ?? "",
      day: rental && rental.returnBy >= today ? rental.returnBy : null,
    },
  });
  const submit = handleSubmit((terms) => save.run({ type: "rented", ...terms }));

  return (
    <>
      <FormTextField control={control} name="vendor" label={t("Vendor")} autoCapitalize="words" />
      <Controller
        control={control}
        name="day"
        render={({ field, fieldState }) => (
          <DayChips
            label={t("Return day")}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <InlineError message={save.problem?.message} />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
      {rental && (
        <Button
          label={t("It isn't rented")}
          variant="neutral"
          size="medium"
          disabled={save.isRunning}
          onPress={() => void save.run({ type: "not_rented" })}
        />
      )}
    </>
  );
}
