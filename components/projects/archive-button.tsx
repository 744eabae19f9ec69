import { type ReactElement, useState } from "react";

import { CountFirstButton } from "@/components/counts/count-first-button";
import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

interface ArchiveButtonProps {
  project: Project;
  tools: readonly Tool[];
}

export function ArchiveButton({ project, tools }: ArchiveButtonProps): ReactElement {
  const call = useCall();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const archive = useAction(async () => {
    await call("setProjectStatus", { projectId: project.id, status: "archived" });
    close();
    toast(t("Project archived"));
  });
  const hasTools = tools.length > 0;

  return (
    <>
      <Button label={t("Archive")} variant="neutral" size="medium" onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t("Archive {{name}}?", { name: project.name })}
        loading={archive.isRunning}
        onClose={close}
        onClosed={archive.clearProblem}
        footer={
          <>
            <InlineError message={archive.problem?.message} />
            <CountFirstButton holderId={project.id} onPress={close} />
            {hasTools && <TransferAllButton tools={tools} fromId={project.id} onPress={close} />}
            <Button
              label={hasTools ? t("Archive anyway") : t("Archive project")}
              variant={hasTools ? "neutral" : "primary"}
              loading={archive.isRunning}
              onPress={() => void archive.run()}
            />
          </>
        }
      >
        <Text tone="soft">
          {t(
            "It will no longer be offered in a transfer. Its history stays, and you can restore it.",
          )}
        </Text>
        {hasTools && (
          <Banner
            tone="amber"
            icon="handyman"
            title={t("It still holds {{count}} tools", {
              count: tools.length,
              defaultValue_one: "It still holds {{count}} tool",
            })}
            text={t("Whatever stays is flagged as needing a holder.")}
          />
        )}
      </Sheet>
    </>
  );
}
