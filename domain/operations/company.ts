import type { Operations } from "./operation";

export const companyOperations = {} as const satisfies Operations;
