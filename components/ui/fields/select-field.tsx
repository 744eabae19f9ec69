import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { Field, inputStyles, type FieldProps } from "./field";

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectField({
  value,
  placeholder = t("Choose"),
  icon,
  onPress,
  ...field
}: SelectFieldProps): ReactElement {
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${shown}`}
        onPress={onPress}
        pressedScale={0.99}
        style={[inputStyles.box, styles.box, !!field.error && inputStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text
          variant="input"
          tone={value ? "default" : "muted"}
          numberOfLines={1}
          style={styles.value}
        >
          {shown}
        </Text>
        <Icon name="expand-more" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: 14 },
  value: { flex: 1 },
});
