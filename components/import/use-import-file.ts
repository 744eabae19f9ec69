import { getDocumentAsync } from "expo-document-picker";
import { useEffect, useState } from "react";

import { requireImportableSize } from "@/domain/import/file-size";
import { guessTable } from "@/domain/import/pick-table";
import { type OpenImport, type Review, startReview } from "@/domain/import/review";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useServices } from "@/hooks/use-services";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";

/** A file of the largest size needs this long on a weak link. */
export const IMPORT_CALL = { deadlineMs: 120_000 };

interface ImportFilePicker {
  /** Undefined until the disk has said whether a review was left open. */
  open: OpenImport | null | undefined;
  pick: Action<[]>;
  setReview: (review: Review) => void;
  /** The review stays on screen, but does not come back. */
  forget: () => void;
  putAway: () => void;
}

export function useImportFile(): ImportFilePicker {
  const { device } = useServices();
  const { keptImport, services } = useWorkspace();
  const call = useCall();
  const [open, setOpen] = useState<OpenImport | null>();

  useEffect(() => {
    keptImport.read().then(setOpen, (error: unknown) => {
      logUnexpected(error);
      setOpen(null);
    });
  }, [keptImport]);

  const pick = useAction(async () => {
    // Any type can be picked, because Android gives a CSV many.
    const [asset] = (await getDocumentAsync({ type: "*/*" })).assets ?? [];
    if (!asset) return;
    requireImportableSize(asset.size ?? 0);
    const base64 = await device.readBase64(asset.uri);
    const { tables } = await call("readImportFile", { base64 }, IMPORT_CALL);
    const file = { id: services.newId(), name: asset.name, tables };
    const review = startReview(file, guessTable(tables));
    await Promise.all([keptImport.keepFile(file), keptImport.keepReview(review)]).catch(
      logUnexpected,
    );
    setOpen({ file, review });
  });

  function setReview(review: Review): void {
    setOpen((now) => now && { file: now.file, review });
    keptImport.keepReview(review).catch(logUnexpected);
  }

  function forget(): void {
    keptImport.forget().catch(logUnexpected);
  }

  function putAway(): void {
    forget();
    setOpen(null);
  }

  return { open, pick, setReview, forget, putAway };
}
