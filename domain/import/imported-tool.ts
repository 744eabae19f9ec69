import { z } from "zod";

import { idField, optionalNameField } from "@/domain/fields";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_ROWS, MAX_STOCK_AMOUNT } from "@/domain/limits";
import { addAt } from "@/domain/stock/amount-changes";
import { stockDetailsSchema } from "@/domain/stock/stock";
import { buildTool, type Placement, toolFactsSchema } from "@/domain/tools/new-tool";
import { retireReasonSchema, type Tool, withStatus } from "@/domain/tools/tool";

/** Below zero is allowed here, since an export can hold an amount that needs a recount. */
const amountField = z.number().refine((amount) => Math.abs(amount) <= MAX_STOCK_AMOUNT, {
  error: () => t("An amount can be at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
});

/** Who holds it: a crew member if there is one, or else a project, by name. */
const namedHolderSchema = z.object({ memberId: idField.nullable(), project: optionalNameField });
export type NamedHolder = z.infer<typeof namedHolderSchema>;

/** A valid row. The preview checks rows by this, and the server checks them by it again. */
export const importedToolSchema = toolFactsSchema.extend({
  row: z.int().min(1),
  category: optionalNameField,
  ...namedHolderSchema.shape,
  stock: stockDetailsSchema.extend({ amount: amountField }).nullable(),
  /** What other holders have of a counted item, beside the amount above. */
  otherAmounts: z
    .array(namedHolderSchema.extend({ amount: amountField }))
    .max(MAX_IMPORT_ROWS)
    .default([]),
  isInService: z.boolean(),
  retiredAs: retireReasonSchema.nullable(),
});
export type ImportedTool = z.infer<typeof importedToolSchema>;

export function buildImportedTool(
  imported: ImportedTool,
  placement: Placement,
  holderFor: (named: NamedHolder) => Holder,
): Tool {
  const { at } = placement;
  const tool = withStatus({
    ...buildTool(imported, placement),
    inServiceSince: imported.isInService ? at : null,
    retirement: imported.retiredAs && { reason: imported.retiredAs, at },
  });
  return imported.otherAmounts.reduce(
    (item, other) => addAt(item, holderFor(other), other.amount, at),
    tool,
  );
}

export function projectsNamedBy(tools: readonly ImportedTool[]): (string | null)[] {
  return tools.flatMap((tool) => [tool, ...tool.otherAmounts]).map(({ project }) => project);
}

/** How many places under the tool limit these take. */
export function placesNeededFor(tools: readonly ImportedTool[]): number {
  return tools.filter(({ retiredAs }) => retiredAs === null).length;
}
