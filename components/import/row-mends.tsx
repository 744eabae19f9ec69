import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/fields/switch-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";

import type { Reviewing } from "./use-reviewing";

/** One tap for each kind of error that can be mended without the spreadsheet. */
export function RowMends({ reviewing }: { reviewing: Reviewing }): ReactElement | null {
  const { preview, review, job, choose } = reviewing;
  const { namesByModel, dropsRepeatedCodes } = review.choices;
  const offersNames =
    namesByModel || (preview.mendable.names > 0 && review.columns.includes("name"));
  const offersCodes =
    dropsRepeatedCodes || preview.mendable.codes > 0 || Boolean(job.plan?.errors.length);
  if (!offersNames && !offersCodes) return null;

  return (
    <RowGroup>
      {offersNames && (
        <SwitchRow
          title={t("Name rows with no name by their model")}
          value={namesByModel}
          onValueChange={(isOn) => choose({ namesByModel: isOn })}
        />
      )}
      {offersCodes && (
        <SwitchRow
          title={t("Bring in rows without their repeated code")}
          value={dropsRepeatedCodes}
          onValueChange={(isOn) => choose({ dropsRepeatedCodes: isOn })}
        />
      )}
    </RowGroup>
  );
}
