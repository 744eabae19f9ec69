import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Sheet } from "@/components/ui/sheets/sheet";
import { optionalCodeField } from "@/domain/fields";
import { t } from "@/domain/language/words";

const schema = z.object({
  code: optionalCodeField.pipe(z.string({ error: () => t("Type the code first.") })),
});

interface CodeFormProps {
  submitLabel: string;
  onSubmit: (code: string) => void;
}

interface TypeCodeSheetProps extends CodeFormProps {
  visible: boolean;
  onClose: () => void;
}

export function TypeCodeSheet({ visible, onClose, ...form }: TypeCodeSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={t("Type a code")} onClose={onClose}>
      <CodeForm {...form} />
    </Sheet>
  );
}

function CodeForm({ submitLabel, onSubmit }: CodeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: "" } });
  const submit = form.handleSubmit(({ code }) => onSubmit(code));

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t("Code")}
        hint={t("A serial number, an internal number or a tag.")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
