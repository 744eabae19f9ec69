import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { sumOf } from "@/domain/stock/stock";
import { fold } from "@/domain/tool-search";
import { claimOf, codesOf } from "@/domain/tools/codes";

import { type CellWarning, cellWarning } from "./cells/row-cells";
import { type ImportField, SERVICE_FIELDS } from "./columns";
import { countsPieces, type ImportedStock, type ImportedTool } from "./imported-tool";

/** Lists give a quantity of 1 to every ordinary tool. */
function isCounted({ stock, serialNumber }: ImportedTool): boolean {
  if (!stock) return false;
  if (stock.comesBack !== null) return true;
  const amount = stock.amounts[0]?.amount ?? 0;
  if (serialNumber && amount <= 1) return false;
  return amount !== 1 || Boolean(stock.reorderLevel) || !countsPieces(stock.unit);
}

/** Rows that differ in any of this are different items. Two lost cords don't join those in use. */
function likenessOf(tool: ImportedTool): string {
  const { name, brand, model, stock, status } = tool;
  const unit = stock && !countsPieces(stock.unit) ? stock.unit : null;
  const troubles = Object.entries(status ?? {}).filter(([, value]) => value);
  return JSON.stringify([
    [name, brand, model, unit].map((text) => fold(text ?? "")),
    codesOf(tool).map(claimOf),
    troubles,
  ]);
}

function amountsByHolder(rows: readonly ImportedTool[]): ImportedStock["amounts"] {
  const amounts = new Map<string, ImportedStock["amounts"][number]>();
  for (const { holder, amount } of rows.flatMap(({ stock }) => stock?.amounts ?? [])) {
    const key = JSON.stringify(holder);
    amounts.set(key, { holder, amount: sumOf([amounts.get(key)?.amount ?? 0, amount]) });
  }
  return [...amounts.values()];
}

/** A later row of a counted item fills in what the rows before it left blank. */
function withBlanksFilled(item: ImportedTool, later: ImportedTool): ImportedTool {
  return {
    ...item,
    description: item.description || later.description,
    category: item.category ?? later.category,
    problem: item.problem || later.problem,
    stock: item.stock && {
      ...item.stock,
      reorderLevel: item.stock.reorderLevel ?? later.stock?.reorderLevel ?? null,
    },
    cost: {
      costCents: item.cost.costCents ?? later.cost.costCents,
      purchasedOn: item.cost.purchasedOn ?? later.cost.purchasedOn,
      supplier: item.cost.supplier ?? later.cost.supplier,
    },
  };
}

/** What a counted item has only one of, however many rows it has. */
function sharedValuesOf(tool: ImportedTool): Map<ImportField, unknown> {
  return new Map<ImportField, unknown>([
    ["category", tool.category?.toLowerCase()],
    ["problem", tool.problem],
    ["reorderLevel", tool.stock?.reorderLevel],
    ["cost", tool.cost.costCents],
    ["purchasedOn", tool.cost.purchasedOn],
    ["supplier", tool.cost.supplier],
  ]);
}

const NO_DATES = { rental: null, intervals: {}, lastDates: {}, nextDates: {} };

/** The fields of a row that only a single tool has. */
function dateFieldsOf({ rental, intervals, lastDates, nextDates }: ImportedTool): ImportField[] {
  const serviceFields = SCHEDULED_TYPES.flatMap((type) => {
    const { interval, last, next } = SERVICE_FIELDS[type];
    return [intervals[type] && interval, lastDates[type] && last, nextDates[type] && next];
  });
  return [rental && ("returnBy" as const), ...serviceFields].flatMap((field) => field || []);
}

/** A warning for each cell of a row that its counted item can't keep. */
function cellsLeftOut(tool: ImportedTool, item: ImportedTool): CellWarning[] {
  const warn = (fields: ImportField[], problem: () => string): CellWarning[] =>
    fields.map((field) => cellWarning(tool.row, field, problem()));
  const kept = sharedValuesOf(item);
  const disagreeing = [...sharedValuesOf(tool)]
    .filter(([field, value]) => value && value !== kept.get(field))
    .map(([field]) => field);
  return [
    ...warn(disagreeing, () => t("An earlier row of this item says otherwise, so it is left out.")),
    ...warn(dateFieldsOf(tool), () =>
      t("A counted item has no rental or service dates, so it is left out."),
    ),
    ...warn(tool.at ? ["stockAmount"] : [], () =>
      t("An amount has one holder, so it goes to the person and the place is left out."),
    ),
  ];
}

function asSingleTool(tool: ImportedTool): ImportedTool {
  const isOnePiece = tool.stock?.amounts[0]?.amount === 1;
  return { ...tool, stock: null, ...(isOnePiece && { isOnePiece }) };
}

interface JoinedRows {
  tools: ImportedTool[];
  warnings: CellWarning[];
  /** For each later row of a counted item, the item's first row. */
  firstRows: Map<number, number>;
}

/**
 * Makes one item of the rows that count the same thing, and single tools of the rest. Our own export
 * says which rows belong together, by a mark that they share. What a list holds as stock is used up,
 * and is counted even when one is left.
 */
export function joinCountedItems(
  rows: readonly ImportedTool[],
  markOf: (row: number) => string | null,
  isStock: boolean,
): JoinedRows {
  const firstDescriptions = new Map<string, string>();
  function keyOf(tool: ImportedTool): string | number {
    if (!tool.stock) return tool.row;
    if (tool.stock.comesBack !== null)
      return markOf(tool.row) ? `${markOf(tool.row)} ${tool.name}` : tool.row;
    // Cords described as "50 ft" and as "100 ft" are two items, but a blank description differs from none.
    const likeness = likenessOf(tool);
    if (!firstDescriptions.get(likeness)) firstDescriptions.set(likeness, tool.description);
    return tool.description === firstDescriptions.get(likeness)
      ? likeness
      : likeness + tool.description;
  }

  const groups = new Map<string | number, ImportedTool[]>();
  for (const tool of rows) {
    const key = keyOf(tool);
    groups.set(key, [...(groups.get(key) ?? []), tool]);
  }

  const firstRows = new Map<number, number>();
  const warnings: CellWarning[] = [];
  const tools = [...groups.values()].flatMap((group): ImportedTool[] => {
    const item = group.reduce(withBlanksFilled);
    const isLastInStock = isStock && group.length === 1 && !item.serialNumber;
    if (!item.stock || !(isLastInStock || group.some(isCounted))) return group.map(asSingleTool);
    for (const { row } of group.slice(1)) firstRows.set(row, item.row);
    warnings.push(...group.flatMap((tool) => cellsLeftOut(tool, item)));
    const comesBack = item.stock.comesBack ?? (isStock ? false : null);
    const stock = { ...item.stock, comesBack, amounts: amountsByHolder(group) };
    return [{ ...item, ...NO_DATES, at: null, stock }];
  });
  return { tools: tools.sort((a, b) => a.row - b.row), warnings, firstRows };
}
