import { limit, orderBy, query } from "firebase/firestore";

import { type ImportRun, importRunSchema } from "@/domain/import/import-run";

import { companyCollection, type CompanyServer } from "./firebase";
import { type Stop, watchQuery } from "./listen";

const RECENT_IMPORTS = 10;

/** For admins. The latest comes first. */
export function watchRecentImports(
  { firebase, companyId }: CompanyServer,
  onChange: (runs: ImportRun[]) => void,
): Stop {
  const imports = companyCollection(firebase, companyId, "imports");
  return watchQuery(
    query(imports, orderBy("at", "desc"), limit(RECENT_IMPORTS)),
    importRunSchema,
    (runs) => onChange(runs),
  );
}
