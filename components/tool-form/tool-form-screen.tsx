import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import type { ScrollView } from "react-native";

import { DiscardGuard, type Guard } from "@/components/ui/discard-guard";
import { InlineError } from "@/components/ui/inline-error";
import { Screen } from "@/components/ui/screen";
import type { Problem } from "@/domain/app-error";
import type { ToolForm } from "@/hooks/use-tool-form";

import { ToolFields } from "./tool-fields";

interface ToolFormScreenProps {
  title: string;
  toolForm: ToolForm;
  guard: Guard;
  notices: ReactNode;
  /** Why the last save failed. */
  problem: Problem | null;
  buttons: ReactNode;
}

export function ToolFormScreen({
  title,
  toolForm,
  guard,
  notices,
  problem,
  buttons,
}: ToolFormScreenProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { errors, submitCount } = useFormState({ control: toolForm.form.control });

  // A text field that is wrong takes the focus, which brings it into view. These three can't.
  const isTopWrong = Boolean(errors.photoKeys ?? errors.category ?? errors.holder);
  useEffect(() => {
    if (isTopWrong) scroller.current?.scrollTo({ y: 0 });
  }, [isTopWrong, submitCount]);

  return (
    <Screen
      title={title}
      leading="close"
      scrollRef={scroller}
      footer={
        <>
          <InlineError message={problem?.message} />
          {buttons}
        </>
      }
    >
      {notices}
      <ToolFields {...toolForm} />
      <DiscardGuard guard={guard} onDiscard={() => void toolForm.draft.drop()} />
    </Screen>
  );
}
