import { onDocumentCreated, onDocumentDeleted } from "firebase-functions/firestore";

import { RECORD_COLLECTIONS, type RecordKind } from "@/domain/records";
import type { Backend } from "@/functions/backend";

import { processRecord } from "./process-record";

export function createRecordTriggers(getBackend: () => Backend): Record<string, unknown> {
  function processOn(onEvent: typeof onDocumentCreated, kind: RecordKind): unknown {
    const document = `companies/{companyId}/${RECORD_COLLECTIONS[kind]}/{id}` as const;
    return onEvent({ document, retry: true }, ({ params }) =>
      processRecord(getBackend(), { companyId: params.companyId, kind, id: params.id }),
    );
  }

  return {
    transfer: processOn(onDocumentCreated, "transfer"),
    service: processOn(onDocumentCreated, "service"),
    stock: processOn(onDocumentCreated, "stock"),
    note: processOn(onDocumentCreated, "note"),
    deletedNote: processOn(onDocumentDeleted, "note"),
  };
}
