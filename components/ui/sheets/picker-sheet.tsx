import type { ReactElement } from "react";

import { PickerList, type PickerListProps } from "./picker-list";
import { Sheet, type SheetProps } from "./sheet";

export type { PickerOption } from "./picker-list";

type PickerSheetProps<Value extends string> = PickerListProps<Value> &
  Pick<SheetProps, "visible" | "title" | "onClose">;

export function PickerSheet<Value extends string>({
  visible,
  title,
  onClose,
  onSelect,
  onCreate,
  ...list
}: PickerSheetProps<Value>): ReactElement {
  function select(value: Value): void {
    onClose();
    onSelect(value);
  }

  function create(name: string): void {
    onClose();
    onCreate?.(name);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} scroll={false}>
      <PickerList {...list} onSelect={select} onCreate={onCreate && create} />
    </Sheet>
  );
}
