import { onDocumentCreated, onDocumentDeleted } from "firebase-functions/firestore";

import { RECORD_KINDS, type RecordKind, rulesOf } from "@/domain/records/records";
import type { Backend } from "@/functions/backend";

import { processRecord } from "./judge-records";

export function createRecordTriggers(getBackend: () => Backend): Record<string, unknown> {
  function onCreated(kind: RecordKind): unknown {
    const document = `companies/{companyId}/${rulesOf(kind).collection}/{id}` as const;
    return onDocumentCreated({ document, retry: true }, ({ params: { companyId, id }, data }) =>
      processRecord(getBackend(), { companyId, kind, id }, data?.data()),
    );
  }

  return {
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, onCreated(kind)])),
    deletedNote: onDocumentDeleted(
      { document: `companies/{companyId}/${rulesOf("note").collection}/{id}`, retry: true },
      ({ params: { companyId, id } }) =>
        processRecord(getBackend(), { companyId, kind: "note", id }),
    ),
  };
}
