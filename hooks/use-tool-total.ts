import { countDocuments } from "@/services/mirror.service";

import { useLookup } from "./use-lookup";
import { useServices } from "./use-services";
import { useWorkspace } from "./use-workspace";

/** How many tools the first load will bring. Null until the server has counted them. */
export function useToolTotal(): number | null {
  const { firebase } = useServices();
  const { companyId } = useWorkspace().owner;
  return useLookup(() => countDocuments({ firebase, companyId, name: "tools" })).answer;
}
