import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useShareCsv } from "@/components/ui/use-share-csv";
import { skippedRowsCsv } from "@/domain/import/exports";
import type { RowError, Sheet } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

interface SaveSkippedButtonProps {
  sheet: Sheet;
  errors: readonly RowError[];
}

export function SaveSkippedButton({ sheet, errors }: SaveSkippedButtonProps): ReactElement | null {
  const share = useShareCsv(t("skipped rows"), () => skippedRowsCsv(sheet, errors));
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
