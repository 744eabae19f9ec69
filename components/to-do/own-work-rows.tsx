import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { ToDoRow } from "@/domain/to-do/to-do";
import { useDismiss } from "@/hooks/use-to-do";

import { LineButton, ToDoLine } from "./to-do-line";

export function RefusedWorkLine({ row }: { row: ToDoRow<"refusedWork"> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ToDoLine
      row={row}
      picture={{ icon: "error-outline", tone: "red" }}
      onPress={() => navigation.navigate("PendingSync")}
    />
  );
}

export function AnswerLine({ row }: { row: ToDoRow<"answer"> }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const dismiss = useDismiss();
  const [{ state, toolId }] = row.requests;

  function markRead(): void {
    dismiss(row.requests.map(({ id }) => id)).catch((error: unknown) =>
      toast(problemOf(error).message, "error"),
    );
  }

  return (
    <ToDoLine
      row={row}
      picture={
        state === "applied"
          ? { icon: "check-circle", tone: "green" }
          : { icon: "block", tone: "red" }
      }
      onPress={() => navigation.navigate("ToolDetail", { toolId })}
    >
      <LineButton label={t("OK")} onPress={markRead} />
    </ToDoLine>
  );
}
