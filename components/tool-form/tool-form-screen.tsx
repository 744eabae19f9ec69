import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import type { ScrollView } from "react-native";

import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/layout/screen";
import { DiscardGuard, type Guard } from "@/components/ui/sheets/discard-guard";
import type { Action } from "@/hooks/use-action";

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
  const scroller = useRef<ScrollView>(null);
  const { errors, submitCount } = useFormState({ control: toolForm.form.control });

  // A text field that is wrong takes the focus, which brings it into view. Photos can't.
  const lacksPhoto = Boolean(errors.photoKeys);
  useEffect(() => {
    if (lacksPhoto) scroller.current?.scrollTo({ y: 0 });
  }, [lacksPhoto, submitCount]);

  return (
    <Screen
      title={title}
      leading="close"
      scrollRef={scroller}
      footer={
        <>
          <InlineError message={save.problem?.message} />
          {buttons}
        </>
      }
    >
      {notices}
      <ToolFields {...toolForm} />
      <DiscardGuard
        guard={guard}
        isSaving={save.isRunning}
        onDiscard={() => void toolForm.draft.drop()}
      />
    </Screen>
  );
}
