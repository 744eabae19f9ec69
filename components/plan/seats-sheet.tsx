import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { useInvites } from "@/components/invites/use-invites";
import { Banner } from "@/components/ui/banner";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { IconButton } from "@/components/ui/icon-button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { nameOfMember } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { MAX_SEATS } from "@/domain/limits";
import { seatsFieldFor, type Subscription, typedSeats } from "@/domain/plan/subscription";
import type { Action } from "@/hooks/use-action";
import { useCompanyView, useMe } from "@/hooks/use-company-view";

interface SeatsSheetProps {
  visible: boolean;
  running: Subscription | null;
  crewCount: number;
  pricePerSeat: string;
  pay: Action<[seats: number]>;
  onClose: () => void;
}

export function SeatsSheet({
  visible,
  running,
  crewCount,
  pricePerSeat,
  pay,
  onClose,
}: SeatsSheetProps): ReactElement {
  const me = useMe();
  const payer = useCompanyView((view) => view.members.get(running?.paidBy ?? me.id));
  const inviteCount = useInvites().open.length;
  const isAnotherPaying = payer !== undefined && payer.id !== me.id;
  const newSeats = seatsFieldFor(crewCount).refine(
    (count) => isAnotherPaying || count !== running?.seats,
    { error: () => t("That is what you have now.") },
  );
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(z.object({ seats: typedSeats.pipe(newSeats) })),
    values: { seats: String(Math.max(running?.seats ?? 0, crewCount + inviteCount)) },
    resetOptions: { keepDirtyValues: true },
  });
  const seats = Number(useWatch({ control, name: "seats" })) || 0;
  const submit = handleSubmit((form) => pay.run(form.seats));

  function step(change: number): void {
    setValue("seats", String(Math.max(crewCount, seats + change)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t("How many seats?")}
      message={t(
        "{{pricePerSeat}} a seat, charged by your app store each month until you cancel there.",
        { pricePerSeat },
      )}
      confirmLabel={t("Continue to payment")}
      loading={pay.isRunning}
      error={pay.problem?.message}
      onConfirm={() => void submit()}
      onClose={onClose}
      onClosed={() => {
        reset(undefined, { keepDirtyValues: false });
        pay.clearProblem();
      }}
    >
      {isAnotherPaying && (
        <Banner
          tone="amber"
          icon="credit-card"
          text={t(
            "{{name}} pays for Pro now. This starts a subscription of your own, so ask them to cancel theirs.",
            { name: nameOfMember(payer) },
          )}
        />
      )}
      <FormTextField
        control={control}
        name="seats"
        label={t("Number of seats")}
        hint={
          inviteCount > 0
            ? [
                t("Your crew is {{count}} people.", {
                  count: crewCount,
                  defaultValue_one: "Your crew is {{count}} person.",
                }),
                t("{{count}} invites are waiting, and each needs a seat too.", {
                  count: inviteCount,
                  defaultValue_one: "{{count}} invite is waiting, and needs a seat too.",
                }),
              ].join(" ")
            : t("Your crew is {{count}} people. Add a seat for each one you plan to invite.", {
                count: crewCount,
                defaultValue_one:
                  "Your crew is {{count}} person. Add a seat for each one you plan to invite.",
              })
        }
        keyboardType="number-pad"
        selectTextOnFocus
        trailing={
          <>
            <IconButton
              icon="remove"
              label={t("One seat fewer")}
              disabled={seats <= crewCount}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="add"
              label={t("One seat more")}
              disabled={seats >= MAX_SEATS}
              onPress={() => step(1)}
            />
          </>
        }
      />
    </ConfirmSheet>
  );
}
