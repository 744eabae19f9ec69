import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { useToast } from "@/components/ui/toast";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

export function RestoreButton({ project }: { project: Project }): ReactElement {
  const call = useCall();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const restore = useAction(async () => {
    await call("setProjectStatus", { projectId: project.id, status: "active" });
    setOpen(false);
    toast(t("Project restored"));
  });

  return (
    <>
      <Button label={t("Restore")} variant="neutral" size="medium" onPress={() => setOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title={t("Restore {{name}}?", { name: project.name })}
        message={t("The crew can hand tools over to it again.")}
        confirmLabel={t("Restore project")}
        loading={restore.isRunning}
        error={restore.problem?.message}
        onConfirm={() => void restore.run()}
        onClose={() => setOpen(false)}
        onClosed={restore.clearProblem}
      />
    </>
  );
}
