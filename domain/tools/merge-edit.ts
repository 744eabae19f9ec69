import { AppError } from "@/domain/app-error";
import { changedFields } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { MAX_TOOL_PHOTOS } from "@/domain/limits";
import { describeStock, type StockDetails, stockDetailsSchema } from "@/domain/stock/stock";

import type { ToolDetails } from "./new-tool";
import type { Tool } from "./tool";
import type { ToolEdit } from "./tool-edit";

/** A value as the editor first saw it, as they left it, and as it is stored now. */
interface Copies<Value> {
  seen: Value;
  edited: Value;
  stored: Value;
}

function mergePhotos({ seen, edited, stored }: Copies<string[]>): string[] {
  const isRemoved = (key: string): boolean =>
    seen.includes(key) && !(edited.includes(key) && stored.includes(key));
  const cover = (edited[0] === seen[0] ? stored : edited).slice(0, 1);
  const merged = [...new Set([...cover, ...edited, ...stored])].filter((key) => !isRemoved(key));
  if (merged.length <= MAX_TOOL_PHOTOS) return merged;
  throw new AppError(
    "conflict",
    t(
      "Someone else has just added photos, and a tool takes at most {{limit}}. Remove one and save again.",
      { limit: MAX_TOOL_PHOTOS },
    ),
  );
}

function mergeStock({ seen, edited, stored }: Copies<StockDetails | null>): StockDetails | null {
  if (!edited) return null;
  if (seen && stored) return { ...stored, ...changedFields(stockDetailsSchema, seen, edited) };
  if (seen) {
    throw new AppError(
      "conflict",
      t(
        "Someone else has stopped counting this item. Switch Counted item off to save your other changes.",
      ),
    );
  }
  if (stored && (stored.unit !== edited.unit || stored.amount !== edited.amount)) {
    throw new AppError(
      "conflict",
      t(
        "This item is now counted at {{amount}}. Switch Counted item off to keep that count and save your other changes.",
        { amount: describeStock(stored) },
      ),
    );
  }
  return edited;
}

/** Photos and stock have several parts each. This keeps the parts that someone else has changed. */
export function mergeEdit(
  tool: Tool,
  seen: Pick<ToolDetails, "photoKeys" | "stock">,
  edit: ToolEdit,
): ToolEdit {
  const merged = { ...edit };
  if (edit.photoKeys) {
    merged.photoKeys = mergePhotos({
      seen: seen.photoKeys,
      edited: edit.photoKeys,
      stored: tool.photoKeys,
    });
  }
  if (edit.stock !== undefined) {
    merged.stock = mergeStock({ seen: seen.stock, edited: edit.stock, stored: tool.stock });
  }
  return merged;
}
