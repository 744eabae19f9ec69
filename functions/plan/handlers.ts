import type { planOperations } from "@/domain/operations/plan";
import type { HandlersFor } from "@/functions/api/handler";

export const planHandlers: HandlersFor<keyof typeof planOperations> = {};
