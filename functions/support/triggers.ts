import { onDocumentCreated } from "firebase-functions/firestore";

import type { Backend } from "@/functions/backend";

import { processMessage } from "./process-message";

export function createSupportTriggers(getBackend: () => Backend): Record<string, unknown> {
  return {
    message: onDocumentCreated(
      { document: "supportThreads/{threadId}/messages/{messageId}", retry: true },
      ({ params }) => processMessage(getBackend(), params),
    ),
  };
}
