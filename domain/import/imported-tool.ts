import { z } from "zod";

import { idField, optionalNameField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { MAX_STOCK_AMOUNT } from "@/domain/limits";
import { stockDetailsSchema } from "@/domain/stock/stock";
import { buildTool, type Placement, toolFactsSchema } from "@/domain/tools/new-tool";
import { retireReasonSchema, type Tool, withStatus } from "@/domain/tools/tool";

/** Below zero is allowed here, since an export can hold an amount that needs a recount. */
const amountField = z.number().refine((amount) => Math.abs(amount) <= MAX_STOCK_AMOUNT, {
  error: () => t("An amount can be at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
});

/** A valid row. The preview checks rows by this, and the server checks them by it again. */
export const importedToolSchema = toolFactsSchema.extend({
  row: z.int().min(1),
  category: optionalNameField,
  /** Who holds it: a crew member if there is one, or else a project, by name. */
  memberId: idField.nullable(),
  project: optionalNameField,
  stock: stockDetailsSchema.extend({ amount: amountField }).nullable(),
  isInService: z.boolean(),
  retiredAs: retireReasonSchema.nullable(),
});
export type ImportedTool = z.infer<typeof importedToolSchema>;

export function buildImportedTool(imported: ImportedTool, placement: Placement): Tool {
  const { at } = placement;
  return withStatus({
    ...buildTool(imported, placement),
    inServiceSince: imported.isInService ? at : null,
    retirement: imported.retiredAs && { reason: imported.retiredAs, at },
  });
}

/** How many places under the tool limit these take. */
export function placesNeededFor(tools: readonly ImportedTool[]): number {
  return tools.filter(({ retiredAs }) => retiredAs === null).length;
}
