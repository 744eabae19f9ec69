import { type ReactElement, useState } from "react";

import { AddPersonSheet } from "@/components/people/add-person-sheet";
import { AddPlaceSheet } from "@/components/projects/add-place-sheet";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { PickerList, type PickerOption } from "@/components/ui/sheets/picker-list";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import { allDestinations } from "@/domain/holders/destinations";
import { type Holder, holderKey } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { useDirectory } from "@/hooks/use-company-view";

interface DestinationChoice {
  optionFor: (to: Holder) => PickerOption;
  value: Holder | null;
  onChange: (to: Holder) => void;
}

interface Addition {
  kind: "person" | "place";
  /** What was typed into the search box. */
  name: string;
}

/** Searches every person and place, or adds a new one and chooses it. */
export function DestinationSheet({
  visible,
  title,
  onClose,
  onChange,
  ...choice
}: DestinationChoice & Pick<SheetProps, "visible" | "title" | "onClose">): ReactElement {
  const [addition, setAddition] = useState<Addition | null>(null);

  function choose(to: Holder): void {
    onClose();
    onChange(to);
  }

  function add(wanted: Addition): void {
    onClose();
    setAddition(wanted);
  }

  return (
    <>
      <Sheet visible={visible} title={title} scroll={false} onClose={onClose}>
        <DestinationList {...choice} onChange={choose} onAdd={add} />
      </Sheet>
      <AddPersonSheet
        visible={addition?.kind === "person"}
        name={addition?.name ?? ""}
        onAdded={(id) => onChange({ type: "person", id })}
        onClose={() => setAddition(null)}
      />
      <AddPlaceSheet
        visible={addition?.kind === "place"}
        name={addition?.name ?? ""}
        onAdded={onChange}
        onClose={() => setAddition(null)}
      />
    </>
  );
}

/** A component of its own, so that the whole list is made only when the sheet opens. */
function DestinationList({
  optionFor,
  value,
  onChange,
  onAdd,
}: DestinationChoice & { onAdd: (addition: Addition) => void }): ReactElement {
  const directory = useDirectory();
  const destinations = allDestinations(directory);

  function choose(key: string): void {
    const to = destinations.find((each) => holderKey(each) === key);
    if (to) onChange(to);
  }

  return (
    <PickerList
      searchPlaceholder={t("Search people and places")}
      options={destinations.map(optionFor)}
      value={value && holderKey(value)}
      onSelect={choose}
      footer={(name) => (
        <ButtonRow shares="byLabel">
          <Button
            label={t("Add person")}
            variant="tinted"
            size="medium"
            onPress={() => onAdd({ kind: "person", name })}
          />
          <Button
            label={t("Add place")}
            variant="tinted"
            size="medium"
            onPress={() => onAdd({ kind: "place", name })}
          />
        </ButtonRow>
      )}
    />
  );
}
