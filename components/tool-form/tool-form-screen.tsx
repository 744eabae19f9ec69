import type { ReactElement, ReactNode } from "react";

import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, type Guard } from "@/components/ui/sheets/discard-guard";
import type { Action } from "@/hooks/use-action";

import { LookalikeSheet } from "./lookalike-sheet";
import { ToolFields } from "./tool-fields";
import type { ToolForm } from "./use-tool-form";

interface ToolFormScreenProps {
  title: string;
  toolForm: ToolForm;
  guard: Guard;
  notices: ReactNode;
  save: Pick<Action<[]>, "isRunning" | "problem">;
  buttons: ReactNode;
}

export function ToolFormScreen({
  title,
  toolForm,
  guard,
  notices,
  save,
  buttons,
}: ToolFormScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          <InlineError message={save.problem?.message} />
          {buttons}
        </>
      }
    >
      {notices}
      <ToolFields {...toolForm} />
      <LookalikeSheet question={toolForm.lookalikeQuestion} />
      <DiscardGuard
        guard={guard}
        isSaving={save.isRunning}
        onDiscard={() => void toolForm.draft.drop()}
      />
    </Screen>
  );
}
