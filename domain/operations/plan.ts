import type { Operations } from "./operation";

export const planOperations = {} as const satisfies Operations;
