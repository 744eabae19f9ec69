import type { ReactElement } from "react";

import { ImportReview } from "@/components/import/import-review";
import { PickFile } from "@/components/import/pick-file";
import { useImportFile } from "@/components/import/use-import-file";

export function ImportScreen(): ReactElement {
  const { file, pick, putAway } = useImportFile();
  return file ? <ImportReview file={file} onPickAnother={putAway} /> : <PickFile pick={pick} />;
}
