import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ToDoRow } from "@/domain/to-do/to-do";

import { ToDoLine } from "./to-do-line";

export function AskedCountLine({ row }: { row: ToDoRow<"askedCount"> }): ReactElement {
  const navigation = useNavigation();
  return (
    <ToDoLine
      row={row}
      picture={{ icon: "checklist", tone: "blue" }}
      onPress={() => navigation.navigate("Count", { holderId: row.holder.id })}
    />
  );
}
