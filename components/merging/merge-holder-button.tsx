import { type ReactElement, useState } from "react";

import { memberOptions, projectOptions } from "@/components/tool/picker-options";
import { Button } from "@/components/ui/button";
import type { PickerOption } from "@/components/ui/sheets/picker-sheet";
import type { Directory } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { LONG_CALL } from "@/domain/operations/company";
import { useCall } from "@/hooks/use-call";
import { useDirectory } from "@/hooks/use-company-view";

import { MergeSheet } from "./merge-sheet";

interface MergeHolderButtonProps {
  /** A member has a login, so others can be merged into them but they into nobody. */
  type: "person" | "project";
  merged: { id: string; name: string };
}

function optionsFor(
  type: MergeHolderButtonProps["type"],
  { members, people, projects }: Directory,
): PickerOption[] {
  if (type === "project") return projectOptions(projects.values());
  return memberOptions([...members.values(), ...people.values()]);
}

export function MergeHolderButton({ type, merged }: MergeHolderButtonProps): ReactElement {
  const call = useCall();
  const directory = useDirectory();
  const [isOpen, setOpen] = useState(false);

  function merge(id: string): Promise<unknown> {
    const survivor = { type: directory.members.has(id) ? "member" : type, id } as const;
    return call("mergeHolders", { merged: { type, id: merged.id }, survivor }, LONG_CALL);
  }

  return (
    <>
      <Button label={t("Merge")} variant="neutral" size="medium" onPress={() => setOpen(true)} />
      <MergeSheet
        visible={isOpen}
        merged={merged}
        options={isOpen ? optionsFor(type, directory) : []}
        onMerge={merge}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
