import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { requireImportableSize } from "@/domain/import/file-size";
import type { OutputOf } from "@/domain/operations";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useServices } from "@/hooks/use-services";

/** A file of the largest size needs this long on a weak link. */
export const IMPORT_CALL = { deadlineMs: 120_000 };

export interface ImportFile extends OutputOf<"readImportFile"> {
  name: string;
}

export interface ImportFilePicker {
  file: ImportFile | null;
  pick: Action<[]>;
  putAway: () => void;
}

export function useImportFile(): ImportFilePicker {
  const { device } = useServices();
  const call = useCall();
  const [file, setFile] = useState<ImportFile | null>(null);

  const pick = useAction(async () => {
    // Any type can be picked: Android gives a CSV many, and a workbook is told how to become one.
    const [asset] = (await getDocumentAsync({ type: "*/*" })).assets ?? [];
    if (!asset) return;
    requireImportableSize(asset.size ?? 0);
    const base64 = await device.readBase64(asset.uri);
    setFile({ name: asset.name, ...(await call("readImportFile", { base64 }, IMPORT_CALL)) });
  });

  return { file, pick, putAway: () => setFile(null) };
}
