import { useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Dropdown as ElementDropdown, type IDropdownRef } from "react-native-element-dropdown";

import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { colors, radius, spacing, typography } from "@/theme";

import { Field, inputStyles, type FieldProps } from "./field";
import { SelectField } from "./select-field";
import { useVoiceOver } from "./use-voice-over";

export interface DropdownOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface DropdownProps<Value extends string> extends FieldProps {
  options: readonly DropdownOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function Dropdown<Value extends string>(props: DropdownProps<Value>): ReactElement {
  // The library wraps its whole list in one touchable, which hides the rows from VoiceOver.
  return useVoiceOver() ? <SheetDropdown {...props} /> : <ListDropdown {...props} />;
}

function SheetDropdown<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: DropdownProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <SelectField {...field} value={chosen?.label} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={field.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function ListDropdown<Value extends string>({
  options,
  value,
  onChange,
  placeholder = t("Choose"),
  ...field
}: DropdownProps<Value>): ReactElement {
  const list = useRef<IDropdownRef>({ open: () => {}, close: () => {} });
  const shown = options.find((option) => option.value === value)?.label ?? placeholder;

  function choose(option: DropdownOption<Value>): void {
    list.current.close();
    onChange(option.value);
  }

  return (
    <Field {...field}>
      <ElementDropdown
        ref={list}
        // Centred, because the library misplaces a list hung from its field on edge-to-edge Android.
        mode="modal"
        // The library writes to the items that it is given.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholder}
        autoScroll={false}
        onChange={choose}
        onFocus={() => Keyboard.dismiss()}
        // The library's own touchables take no role, so the text and the rows carry them.
        selectedTextProps={{
          role: "button",
          "aria-label": `${field.label}, ${shown}`,
          numberOfLines: 1,
          suppressHighlighting: true,
          onPress: () => list.current.open(),
        }}
        flatListProps={{
          role: "radiogroup",
          accessibilityLabel: field.label,
          ListHeaderComponent: (
            <Text variant="overline" tone="muted" style={styles.title}>
              {field.label}
            </Text>
          ),
        }}
        renderItem={(option: DropdownOption<Value>) => (
          <ListRow
            title={option.label}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => choose(option)}
          />
        )}
        renderRightIcon={() => <Icon name="expand-more" />}
        activeColor={colors.card}
        backgroundColor={colors.backdrop}
        style={[inputStyles.box, styles.box, !!field.error && inputStyles.invalid]}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
        containerStyle={styles.list}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "column", alignItems: "stretch", paddingRight: 14 },
  value: {
    ...typography.input,
    paddingLeft: 14,
    paddingVertical: 15,
    textAlign: "left",
    color: colors.text,
  },
  placeholder: { color: colors.textMuted },
  title: { padding: spacing.md, paddingBottom: spacing.xs },
  list: {
    // Ends part-way through a row, which shows that a long list scrolls.
    maxHeight: 390,
    padding: spacing.sm,
    borderWidth: 0,
    borderRadius: radius.sheet,
  },
});
