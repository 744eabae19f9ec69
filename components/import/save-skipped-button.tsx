import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useShareFile } from "@/components/ui/use-share-file";
import { skippedRowsCsv } from "@/domain/import/exports";
import type { RowError, Sheet } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

interface SaveSkippedButtonProps {
  sheet: Sheet;
  errors: readonly RowError[];
}

export function SaveSkippedButton({ sheet, errors }: SaveSkippedButtonProps): ReactElement | null {
  const share = useShareFile("csv", t("skipped rows"), () => skippedRowsCsv(sheet, errors));
  if (errors.length === 0) return null;
  return (
    <Button
      label={t("Save skipped rows")}
      icon="file-download"
      variant="tinted"
      size="medium"
      onPress={() => void share.run()}
    />
  );
}
