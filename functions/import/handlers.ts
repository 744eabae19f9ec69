import type { importOperations } from "@/domain/operations/import";
import type { HandlersFor } from "@/functions/api/handler";

export const importHandlers: HandlersFor<keyof typeof importOperations> = {};
