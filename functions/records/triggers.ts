import { onDocumentCreated, onDocumentDeleted } from "firebase-functions/firestore";

import { RECORD_COLLECTIONS, type RecordKind } from "@/domain/records/records";
import type { Backend } from "@/functions/backend";

import { processRecord } from "./process-record";

export function createRecordTriggers(getBackend: () => Backend): Record<string, unknown> {
  function onCreated(kind: RecordKind): unknown {
    const document = `companies/{companyId}/${RECORD_COLLECTIONS[kind]}/{id}` as const;
    return onDocumentCreated({ document, retry: true }, ({ params: { companyId, id }, data }) =>
      processRecord(getBackend(), { companyId, kind, id }, data?.data()),
    );
  }

  return {
    transfer: onCreated("transfer"),
    service: onCreated("service"),
    stock: onCreated("stock"),
    note: onCreated("note"),
    deletedNote: onDocumentDeleted(
      { document: `companies/{companyId}/${RECORD_COLLECTIONS.note}/{id}`, retry: true },
      ({ params: { companyId, id } }) =>
        processRecord(getBackend(), { companyId, kind: "note", id }),
    ),
  };
}
