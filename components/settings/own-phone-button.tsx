import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/fields/text-field";
import { Sheet } from "@/components/ui/sheets/sheet";
import { parseInput } from "@/domain/app-error";
import { optionalPhoneField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useMe } from "@/hooks/use-company-view";

export function OwnPhoneButton(): ReactElement {
  const call = useCall();
  const { phone } = useMe();
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const save = useAction(async () => {
    await call("setOwnPhone", { phone: parseInput(optionalPhoneField, typed) });
    setOpen(false);
  });

  function type(text: string): void {
    save.clearProblem();
    setTyped(text);
  }

  function open(): void {
    type(phone ?? "");
    setOpen(true);
  }

  return (
    <>
      <Button
        label={phone ? t("Change your phone number") : t("Add your phone number")}
        variant="tinted"
        size="medium"
        onPress={open}
      />
      <Sheet
        visible={isOpen}
        title={t("Where can the crew reach you?")}
        loading={save.isRunning}
        onClose={() => setOpen(false)}
      >
        <TextField
          label={t("Phone number (optional)")}
          hint={t("Everyone in your company can see it.")}
          value={typed}
          error={save.problem?.message}
          autoFocus
          inputMode="tel"
          autoComplete="tel"
          onChangeText={type}
        />
        <Button label={t("Save")} loading={save.isRunning} onPress={() => void save.run()} />
      </Sheet>
    </>
  );
}
