import { useEffect, useState } from "react";

import type { ImportRun } from "@/domain/import/import-run";
import { useWorkspace } from "@/hooks/use-workspace";
import { watchRecentImports } from "@/services/imports.service";

export function useRecentImports(): ImportRun[] {
  const { server } = useWorkspace();
  const [runs, setRuns] = useState<ImportRun[]>([]);
  useEffect(() => watchRecentImports(server, setRuns), [server]);
  return runs;
}
