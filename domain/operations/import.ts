import type { Operations } from "./operation";

export const importOperations = {} as const satisfies Operations;
