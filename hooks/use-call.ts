import type { InputOf, OperationName, OutputOf } from "@/domain/operations";
import { type CallOptions, callOperation } from "@/services/api.service";

import { useServices } from "./use-services";
import { useUser } from "./use-session";

export type CallServer = <Name extends OperationName>(
  operation: Name,
  input: InputOf<Name>,
  options?: CallOptions,
) => Promise<OutputOf<Name>>;

/** Calls the server for the user's own company. Field work goes through the queue instead. */
export function useCall(): CallServer {
  const { firebase } = useServices();
  const companyId = useUser()?.companyId ?? null;
  return (operation, input, options) =>
    callOperation(firebase, companyId, operation, input, options);
}
