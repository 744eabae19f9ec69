import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm, type UseFormReturn, useFormState } from "react-hook-form";

import { type FormDraft, useDraft } from "@/components/drafts/use-draft";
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

export interface ToolForm {
  toolId: string;
  form: UseFormReturn<ToolFormValues, unknown, ParsedToolForm>;
  draft: FormDraft;
  isDirty: boolean;
  /** Another tool on this device that has the code in the same field. */
  ownerOf: (code: ToolCode) => Tool | undefined;
  /** Saves, unless a field is wrong or a code is taken. */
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

  function ownerOf(code: ToolCode): Tool | undefined {
    // The first look-up after start-up may have to build the index, and an untouched form needs none.
    if (code.code === "" || (original && hasCode(original, code))) return undefined;
    return lookUp(code.code).matches.find((tool) => tool.id !== toolId && hasCode(tool, code));
  }

  function submit(save: (values: ParsedToolForm) => Promise<void>): void {
    void form.handleSubmit(async (values) => {
      const taken = codesOf(values).find(ownerOf);
      if (taken) form.setFocus(taken.field);
      else await save(values);
    })();
  }

  return { toolId, form, draft, isDirty, ownerOf, submit };
}
