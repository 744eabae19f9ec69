import type { ReactElement } from "react";

import { ImportReview } from "@/components/import/import-review";
import { PickFile } from "@/components/import/pick-file";
import { useImportFile } from "@/components/import/use-import-file";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";

export function ImportScreen(): ReactElement {
  const { open, pick, setReview, forget, putAway } = useImportFile();
  if (open === undefined) return <Screen title={t("Import tools")}>{null}</Screen>;
  if (open === null) return <PickFile pick={pick} />;
  return (
    <ImportReview {...open} onChange={setReview} onImported={forget} onPickAnother={putAway} />
  );
}
