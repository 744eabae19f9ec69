import { type ReactElement, useState } from "react";

import { Chip } from "@/components/ui/chip";
import { type PickerOption, PickerSheet } from "@/components/ui/sheets/picker-sheet";

/** No id is empty, so this can stand among them. */
const ANY = "";

interface ChoiceChipProps<Value extends string> {
  label: string;
  /** The first option, which switches the filter off. */
  any: Omit<PickerOption, "value">;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  onOpen?: () => void;
}

export function ChoiceChip<Value extends string>({
  label,
  any,
  options,
  value,
  onChange,
  onOpen,
}: ChoiceChipProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function open(): void {
    onOpen?.();
    setOpen(true);
  }

  return (
    <>
      <Chip
        dropdown
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}, ${chosen.label}` : label}
        selected={value !== null}
        onPress={open}
      />
      <PickerSheet<Value | typeof ANY>
        visible={isOpen}
        title={label}
        options={[{ ...any, value: ANY }, ...options]}
        value={value ?? ANY}
        onSelect={(picked) => onChange(picked === ANY ? null : picked)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
