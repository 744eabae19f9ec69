import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { type Currency, CURRENCY_LABELS, currencySchema } from "@/domain/company/currency";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCurrency } from "@/hooks/use-company-view";

export function CurrencyRow(): ReactElement {
  const call = useCall();
  const toast = useToast();
  const stored = useCurrency();
  const [isPicking, setPicking] = useState(false);

  function change(currency: Currency): void {
    if (currency === stored) return;
    call("setCurrency", { currency }).then(
      () => toast(t("Currency changed. Past costs are not converted.")),
      (error: unknown) => toast(problemOf(error).message, "error"),
    );
  }

  return (
    <>
      <ListRow
        icon="payments"
        title={t("Currency")}
        value={stored}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={isPicking}
        title={t("Currency")}
        options={currencySchema.options.map((code) => ({
          value: code,
          label: CURRENCY_LABELS[code](),
          subtitle: code,
        }))}
        value={currencySchema.safeParse(stored).data}
        onSelect={change}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
