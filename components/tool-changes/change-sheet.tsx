import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";

import { ProgressBar } from "@/components/ui/progress-bar";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_CALL } from "@/domain/limits";
import type { Tool } from "@/domain/tools/tool";
import type { LeftOut, ToolChange } from "@/domain/tools/tool-change";
import { useAction } from "@/hooks/use-action";

import { LeftOutSheet } from "./left-out-sheet";
import { useChangeTools } from "./use-change-tools";

export interface ChangeSheetProps {
  visible: boolean;
  tools: readonly Tool[];
  onClose: () => void;
  /** The change is made, and the admin has seen which tools it left out. */
  onDone?: () => void;
}

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Null while a field shows an error. */
  readChange: () => Promise<ToolChange | null>;
  doneMessage: (count: number) => string;
  /** Empties the fields once the sheet has gone. */
  onReset?: () => void;
  children?: ReactNode;
}

/** Asks before changing one tool or many, shows the progress, and lists the tools that were left out. */
export function ChangeSheet({
  visible,
  tools,
  onClose,
  onDone,
  readChange,
  doneMessage,
  onReset,
  children,
  ...question
}: ChangeSheetProps & Question): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { changeTools, answeredCount } = useChangeTools();
  const [leftOut, setLeftOut] = useState<LeftOut[] | null>(null);
  const [showsLeftOut, setShowsLeftOut] = useState(false);

  const confirm = useAction(async () => {
    const change = await readChange();
    if (!change) return;
    const unchanged = await changeTools(tools, change);
    setLeftOut(unchanged);
    onClose();
    if (unchanged.length < tools.length) toast(doneMessage(tools.length - unchanged.length));
  });
  const isAtLimit = confirm.problem?.code === "tool-limit";
  const showsProgress = tools.length > MAX_TOOLS_A_CALL && (confirm.isRunning || !!confirm.problem);
  const progress = t("{{done}} of {{total}} done", { done: answeredCount, total: tools.length });

  function finish(): void {
    setLeftOut(null);
    onDone?.();
  }

  function afterAsking(): void {
    confirm.clearProblem();
    onReset?.();
    if (isAtLimit) {
      onClose();
      navigation.navigate("Plan", { blocked: "restore" });
    } else if (leftOut?.length === 0) {
      finish();
    } else if (leftOut) {
      setShowsLeftOut(true);
    }
  }

  return (
    <>
      <ConfirmSheet
        {...question}
        visible={visible && !isAtLimit}
        loading={confirm.isRunning}
        error={confirm.problem?.message}
        onConfirm={() => void confirm.run()}
        onClose={onClose}
        onClosed={afterAsking}
      >
        {children}
        {showsProgress && (
          <>
            <ProgressBar value={answeredCount} max={tools.length} label={progress} />
            <Text variant="label" tone="muted">
              {progress}
            </Text>
          </>
        )}
      </ConfirmSheet>
      <LeftOutSheet
        visible={showsLeftOut}
        leftOut={leftOut ?? []}
        onClose={() => setShowsLeftOut(false)}
        onClosed={finish}
      />
    </>
  );
}
