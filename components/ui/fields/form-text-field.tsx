import type { ReactElement } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

interface FormTextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  "value" | "onBlur" | "ref"
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Parsed>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ""}
          error={fieldState.error?.message ?? error}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
