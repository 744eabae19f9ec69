import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Text } from "@/components/ui/text";
import { namesCompany } from "@/domain/account/account-deletion";
import type { Company } from "@/domain/company/company";
import { t } from "@/domain/language/words";

interface CloseCompanyFormProps {
  company: Company;
  onDelete: (companyName: string) => void;
}

export function CloseCompanyForm({ company, onDelete }: CloseCompanyFormProps): ReactElement {
  const schema = z.object({
    companyName: z.string().refine((typed) => namesCompany(typed, company), {
      error: () => t("That isn't the company's name."),
    }),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { companyName: "" } });
  const submit = form.handleSubmit(({ companyName }) => onDelete(companyName));

  return (
    <>
      <Text tone="soft">
        {t("To confirm, type")} <Text variant="strong">{company.name}</Text>
      </Text>
      <FormTextField
        control={form.control}
        name="companyName"
        label={t("Company name")}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t("Delete company and account")}
        variant="danger"
        onPress={() => void submit()}
      />
    </>
  );
}
