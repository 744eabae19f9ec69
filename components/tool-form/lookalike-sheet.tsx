import type { ReactElement } from "react";

import { FoundToolRow } from "@/components/scan/code-row";
import { RowGroup } from "@/components/ui/row-group";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { t } from "@/domain/language/words";

import type { LookalikeQuestion } from "./use-tool-form";

export function LookalikeSheet({ question }: { question: LookalikeQuestion | null }): ReactElement {
  return (
    <ConfirmSheet
      visible={question !== null}
      title={t("Is this a different tool?")}
      message={t(
        "A code that you entered also leads to another tool, so a scan could mix them up.",
      )}
      confirmLabel={t("Save anyway")}
      cancelLabel={t("Keep editing")}
      onConfirm={() => question?.saveAnyway()}
      onClose={() => question?.cancel()}
    >
      <RowGroup>
        {question?.lookalikes.map(({ tool, code }, position) => (
          <FoundToolRow key={position} tool={tool} text={code} />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
