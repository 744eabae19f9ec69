import type { ReactElement } from "react";
import { get, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PhotoField } from "@/components/photos/photo-field";
import { CategoryPicker } from "@/components/tool/category-picker";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { MAX_TOOL_PHOTOS } from "@/domain/limits";
import { CODE_FIELDS } from "@/domain/tools/codes";
import { colors, spacing } from "@/theme";

import { CodeInput } from "./code-input";
import { FieldRow } from "./field-row";
import { HolderField } from "./holder-field";
import { ScannedCodeCard } from "./scanned-code-card";
import { StockFields } from "./stock-fields";
import type { ToolControl, ToolForm } from "./use-tool-form";

/** All that a tool needs comes first, so that adding one takes no scrolling. */
export function ToolFields({ toolId, form, draft, ownerOf, lookalikeOf }: ToolForm): ReactElement {
  const { control } = form;
  const scannedField = useWatch({ control, name: "scannedField" });
  const isNew = useWatch({ control, name: "original" }) === null;

  return (
    <>
      {scannedField && <ScannedCodeCard form={form} field={scannedField} />}
      <PhotoField
        control={control}
        name="photoKeys"
        draft={draft}
        label={t("Photos")}
        max={MAX_TOOL_PHOTOS}
        source="cameraOrLibrary"
        hasCover
      />
      <FormTextField
        control={control}
        name="name"
        label={t("Name")}
        placeholder={t("What the crew calls it")}
        enterKeyHint="done"
      />
      <CategoryField control={control} />
      {isNew && <HolderField control={control} />}

      <OptionalHeading title={t("Codes")} />
      {CODE_FIELDS.map((field) => (
        <CodeInput
          key={field}
          field={field}
          form={form}
          draft={draft}
          ownerOf={ownerOf}
          lookalikeOf={lookalikeOf}
        />
      ))}

      <OptionalHeading title={t("Details")} />
      <FieldRow>
        <FormTextField
          control={control}
          name="brand"
          label={t("Brand")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="model"
          label={t("Model")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <FormTextField control={control} name="description" label={t("Description")} multiline />
      <StockFields control={control} toolId={toolId} />
    </>
  );
}

function OptionalHeading({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text variant="label" tone="muted">
        {t("Optional")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    marginTop: spacing.sm,
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

function CategoryField({ control }: { control: ToolControl }): ReactElement {
  const { field, formState } = useController({ control, name: "category" });
  const { value, onChange, ref: focusTarget } = field;
  const error: string | undefined = get(formState.errors, "category.name.message");
  return <CategoryPicker ref={focusTarget} choice={value} error={error} onChange={onChange} />;
}
