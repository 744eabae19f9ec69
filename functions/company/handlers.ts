import type { companyOperations } from "@/domain/operations/company";
import type { HandlersFor } from "@/functions/api/handler";

export const companyHandlers: HandlersFor<keyof typeof companyOperations> = {};
