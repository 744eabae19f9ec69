import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";

import type { SheetProps } from "@/components/ui/sheets/sheet";
import type { PersonDetails } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { useFieldWork } from "@/hooks/use-outbox";

import { PersonSheet } from "./person-sheet";

interface AddPersonSheetProps extends Pick<SheetProps, "visible" | "onClose"> {
  /** What the name field starts with. */
  name: string;
  onAdded: (personId: string) => void;
}

/** Adds someone with no login. It needs no signal. */
export function AddPersonSheet({ name, onAdded, ...sheet }: AddPersonSheetProps): ReactElement {
  const fieldWork = useFieldWork();

  async function add(details: PersonDetails): Promise<void> {
    const id = randomUUID();
    await fieldWork.saveNewPerson({ ...details, id });
    onAdded(id);
  }

  return (
    <PersonSheet
      {...sheet}
      title={t("Add person")}
      details={{ name, phone: null, firm: null }}
      onSave={add}
    />
  );
}
