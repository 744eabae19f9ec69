import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm, type UseFormReturn, useFormState } from "react-hook-form";

import { type FormDraft, useDraft } from "@/components/drafts/use-draft";
import { matchesIgnoringPunctuation } from "@/domain/code-lookup";
import { codesOf, hasCode, type ToolCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import {
  type ParsedToolForm,
  photolessToolFormSchema,
  toolFormSchema,
  type ToolFormValues,
} from "@/domain/tools/tool-form";
import { useCodeLookup } from "@/hooks/use-code-lookup";

export type ToolControl = Control<ToolFormValues, unknown, ParsedToolForm>;

/** A save that waits until the user has seen the tools that Scan would confuse with this one. */
export interface LookalikeQuestion {
  lookalikes: { tool: Tool; code: string }[];
  saveAnyway: () => void;
  cancel: () => void;
}

export interface ToolForm {
  toolId: string;
  form: UseFormReturn<ToolFormValues, unknown, ParsedToolForm>;
  draft: FormDraft;
  isDirty: boolean;
  /** Another tool on this device that has the code in the same field. */
  ownerOf: (code: ToolCode) => Tool | undefined;
  /** Another tool that Scan would find by the code: in another field, or written another way. */
  lookalikeOf: (code: ToolCode) => Tool | undefined;
  lookalikeQuestion: LookalikeQuestion | null;
  /** Saves, unless a field is wrong or a code is taken. A lookalike is asked about first. */
  submit: (save: (values: ParsedToolForm) => Promise<void>) => void;
}

/** Leave the id out for a tool that has none yet. */
export function useToolForm(defaultValues: ToolFormValues, existingId?: string): ToolForm {
  const lookUp = useCodeLookup();
  const { original } = defaultValues;
  const hadNoPhoto = original?.photoKeys.length === 0;
  const form = useForm<ToolFormValues, unknown, ParsedToolForm>({
    resolver: zodResolver(hadNoPhoto ? photolessToolFormSchema : toolFormSchema),
    defaultValues,
  });
  const draft = useDraft(form);
  const { isDirty } = useFormState({ control: form.control });
  const toolId = existingId ?? draft.id;
  const [lookalikeQuestion, setLookalikeQuestion] = useState<LookalikeQuestion | null>(null);

  function othersFoundBy(code: ToolCode): Tool[] {
    // The first look-up after start-up may have to build the index, and an untouched form needs none.
    if (code.code === "" || (original && hasCode(original, code))) return [];
    return matchesIgnoringPunctuation(lookUp(code.code), code.code).filter(
      ({ id }) => id !== toolId,
    );
  }

  const ownerOf = (code: ToolCode): Tool | undefined =>
    othersFoundBy(code).find((tool) => hasCode(tool, code));
  const lookalikeOf = (code: ToolCode): Tool | undefined => othersFoundBy(code)[0];

  function submit(save: (values: ParsedToolForm) => Promise<void>): void {
    void form.handleSubmit(async (values) => {
      const taken = codesOf(values).find(ownerOf);
      if (taken) return form.setFocus(taken.field);

      const lookalikes = codesOf(values).flatMap((code) =>
        othersFoundBy(code).map((tool) => ({ tool, code: code.code })),
      );
      if (lookalikes.length === 0) return save(values);

      setLookalikeQuestion({
        lookalikes,
        saveAnyway() {
          setLookalikeQuestion(null);
          void save(values);
        },
        cancel: () => setLookalikeQuestion(null),
      });
    })();
  }

  return { toolId, form, draft, isDirty, ownerOf, lookalikeOf, lookalikeQuestion, submit };
}
