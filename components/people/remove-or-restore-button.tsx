import { type ReactElement, useState } from "react";

import { CountFirstButton } from "@/components/counts/count-first-button";
import { ToolsLeftBanner } from "@/components/crew/removal-warnings";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import type { Person } from "@/domain/holders/person";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

interface RemoveOrRestoreButtonProps {
  person: Person;
  toolCount: number;
}

export function RemoveOrRestoreButton({
  person,
  toolCount,
}: RemoveOrRestoreButtonProps): ReactElement {
  const call = useCall();
  const [isOpen, setOpen] = useState(false);
  // Set when the sheet opens, so that another admin's change can't reverse the question.
  const [isRemoving, setRemoving] = useState(person.active);
  const save = useAction(async () => {
    await call("setPersonActive", { personId: person.id, active: !isRemoving });
    setOpen(false);
  });

  function open(): void {
    setRemoving(person.active);
    setOpen(true);
  }

  const question = isRemoving
    ? {
        title: t("Remove {{name}}?", { name: person.name }),
        message: t("They leave the crew list. Their name stays in history."),
        confirmLabel: t("Remove from crew"),
      }
    : {
        title: t("Bring {{name}} back?", { name: person.name }),
        confirmLabel: t("Add to crew"),
      };

  return (
    <>
      <Button
        label={person.active ? t("Remove") : t("Bring back", { context: "person" })}
        variant={person.active ? "dangerQuiet" : "tinted"}
        size="medium"
        onPress={open}
      />
      <ConfirmSheet
        {...question}
        visible={isOpen}
        destructive={isRemoving}
        loading={save.isRunning}
        error={save.problem?.message}
        onConfirm={() => void save.run()}
        onClose={() => setOpen(false)}
        onClosed={save.clearProblem}
      >
        {isRemoving && <ToolsLeftBanner toolCount={toolCount} />}
        {isRemoving && <CountFirstButton holderId={person.id} onPress={() => setOpen(false)} />}
      </ConfirmSheet>
    </>
  );
}
