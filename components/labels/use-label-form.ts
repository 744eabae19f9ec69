import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { labelFormSchema, type LabelFormValues, type LabelJob } from "@/domain/labels/label-job";

export type LabelForm = UseFormReturn<LabelFormValues, unknown, LabelJob>;

export function useLabelForm(): LabelForm {
  return useForm<LabelFormValues, unknown, LabelJob>({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { layout: { paperId: "avery5160", startAt: "1" }, blankCount: "30" },
  });
}
