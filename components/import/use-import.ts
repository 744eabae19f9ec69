import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { problemOf } from "@/domain/app-error";
import type { Columns } from "@/domain/import/columns";
import { guessColumns } from "@/domain/import/headings";
import { type ImportRun, nextAttempt, ROWS_A_CALL, runIdOf } from "@/domain/import/import-run";
import { placesNeededFor } from "@/domain/import/imported-tool";
import { type ImportPreview, type KnownCompany, previewImport } from "@/domain/import/preview";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";

import { IMPORT_CALL, type ImportFile } from "./use-import-file";

export interface Import {
  columns: Columns;
  setColumns: (columns: Columns) => void;
  preview: ImportPreview;
  /** How far the server has come. Null until it has taken some rows. */
  run: ImportRun | null;
  toolsLeft: number;
  start: Action<[]>;
}

export function useImport({ name: fileName, fileHash, sheet, earlier }: ImportFile): Import {
  const navigation = useNavigation();
  const { mirror } = useWorkspace();
  const call = useCall();
  const attempt = nextAttempt(earlier);

  const [run, setRun] = useState(earlier?.isFinished ? null : earlier);
  const [columns, setColumns] = useState(() => run?.columns ?? guessColumns(sheet));
  // The company as it was before this import, or its own tools would show up as repeats.
  const [before] = useState((): KnownCompany => {
    const ownIds = `${runIdOf({ fileHash, attempt })}-`;
    const { tools, ...rest } = mirror.getState();
    return { ...rest, tools: tools.filter(({ id }) => !id.startsWith(ownIds)) };
  });
  const preview = previewImport(sheet, columns, before);
  const left = preview.tools.filter(({ row }) => row > (run?.lastRow ?? 0));

  async function sendFrom(first: number): Promise<void> {
    const tools = left.slice(first, first + ROWS_A_CALL);
    const later = left.slice(first + ROWS_A_CALL);
    const rows = { tools, isLast: later.length === 0, placesNeededLater: placesNeededFor(later) };
    setRun(
      await call("importRows", { fileHash, attempt, fileName, columns, ...rows }, IMPORT_CALL),
    );
    if (!rows.isLast) await sendFrom(first + ROWS_A_CALL);
  }

  const start = useAction(() =>
    sendFrom(0).catch((error: unknown) => {
      if (problemOf(error).code !== "tool-limit") throw error;
      navigation.navigate("Plan", { blocked: "import" });
    }),
  );

  return { columns, setColumns, preview, run, toolsLeft: left.length, start };
}
