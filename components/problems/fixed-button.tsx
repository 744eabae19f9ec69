import { type ReactElement, useState } from "react";

import { Button, type ButtonVariant } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { fixedEntry } from "@/domain/records/problem-entries";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";
import { useSession } from "@/hooks/use-session";

interface FixedButtonProps {
  tool: Tool;
  variant?: ButtonVariant;
}

/** Logs a repair marked Fixed. It asks first, because a stray tap would clear an unsafe tool for use. */
export function FixedButton({ tool, variant = "tinted" }: FixedButtonProps): ReactElement {
  const { newId } = useSession().services;
  const fieldWork = useFieldWork();
  const today = useToday();
  const toast = useToast();
  // Lists reuse their cells, so the question keeps the tool that it was asked about.
  const [asked, setAsked] = useState<Tool | null>(null);

  const save = useAction(async () => {
    if (!asked) return;
    await fieldWork.saveRecords([fixedEntry(asked, today, newId())]);
    setAsked(null);
    toast(t("Marked fixed"));
  });

  return (
    <>
      <Button
        label={t("Fixed")}
        aria-label={t("Fixed: {{name}}", { name: tool.name })}
        variant={variant}
        size="medium"
        onPress={() => setAsked(tool)}
      />
      <ConfirmSheet
        visible={asked !== null}
        title={t("Is it fixed?")}
        message={t("This logs a repair of {{name}}, and marks it fit to use.", {
          name: (asked ?? tool).name,
        })}
        confirmLabel={t("It's fixed")}
        loading={save.isRunning}
        error={save.problem?.message}
        onConfirm={() => void save.run()}
        onClose={() => setAsked(null)}
        onClosed={save.clearProblem}
      />
    </>
  );
}
