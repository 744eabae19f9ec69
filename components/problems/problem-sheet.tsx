import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { type FormDraft, useDraftOf } from "@/components/drafts/use-draft";
import { useLocation } from "@/components/transfer/use-location";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import {
  checkEntries,
  evidenceSchema,
  type Observation,
  type ReportedResult,
} from "@/domain/records/problem-entries";
import { type Tool, toolCountText } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { type Action, useAction } from "@/hooks/use-action";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";
import { spacing } from "@/theme";

import { ProblemChoice } from "./problem-choice";
import { ProblemPhoto } from "./problem-photo";

interface ProblemSheetProps {
  visible: boolean;
  tools: readonly Tool[];
  onClose: () => void;
  onSaved?: () => void;
}

/** Reports one tool or several as broken or missing. A photo or comment that is not saved is kept as a draft. */
export function ProblemSheet({
  visible,
  tools,
  onClose,
  onSaved,
}: ProblemSheetProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();

  const save = useAction(async (observation: Observation, draft: FormDraft) => {
    await fieldWork.saveRecords(checkEntries(tools, observation, draft.id));
    await draft.drop();
    toast(t("Report saved"));
    onClose();
    onSaved?.();
  });

  return (
    <Sheet
      visible={visible}
      title={t("Report a problem")}
      loading={save.isRunning}
      onClose={onClose}
      onClosed={save.clearProblem}
    >
      <ProblemForm tools={tools} save={save} />
    </Sheet>
  );
}

function subjectOf(tools: readonly Tool[]): string {
  const [first, second] = tools;
  if (!first || second) return toolCountText(tools.length);
  return [first.name, toolNumberOf(first)].filter(Boolean).join(" · ");
}

function useAudience(tools: readonly Tool[]): string {
  const me = useMe();
  const holder = useDirectory().members.get(tools[0]?.holderId ?? "");
  const hasThemAll = tools.every(({ holderId }) => holderId === holder?.id);
  return holder?.active && hasThemAll && holder.id !== me.id
    ? t("The office and {{name}} will see this.", { name: holder.name })
    : t("The office will see this.");
}

interface ProblemFormProps {
  tools: readonly Tool[];
  save: Action<[Observation, FormDraft]>;
}

/** Mounted only while the sheet is open, so each report gets a draft and an id of its own. */
function ProblemForm({ tools, save }: ProblemFormProps): ReactElement {
  const [result, setResult] = useState<ReportedResult | null>(null);
  const form = useForm({
    resolver: zodResolver(evidenceSchema),
    defaultValues: { photoKeys: [], comment: "" },
  });
  const toolIds = tools.map(({ id }) => id);
  const draft = useDraftOf({ name: "ProblemSheet", params: { toolIds } }, form);
  const photos = useController({ control: form.control, name: "photoKeys" }).field;
  const place = useLocation();
  const audience = useAudience(tools);

  const submit = form.handleSubmit(async (evidence) => {
    if (result) await save.run({ result, ...evidence, ...place.read() }, draft);
  });

  return (
    <>
      <Text variant="label" tone="muted" style={styles.subject}>
        {subjectOf(tools)}
      </Text>
      <ProblemChoice value={result} onChange={setResult} />
      <View style={styles.evidence}>
        <ProblemPhoto title={subjectOf(tools)} photos={photos} draft={draft} />
        <View style={styles.comment}>
          <FormTextField
            control={form.control}
            name="comment"
            label={t("Comment (optional)")}
            multiline
          />
        </View>
      </View>
      <Text variant="label" tone="muted">
        {audience}
      </Text>
      <InlineError message={save.problem?.message} />
      <Button
        label={t("Save")}
        disabled={result === null}
        loading={save.isRunning}
        onPress={() => void submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  subject: { marginTop: -spacing.xs },
  evidence: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  comment: { flex: 1 },
});
