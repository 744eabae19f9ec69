import { z } from "zod";

import {
  idField,
  nameField,
  optionalCodeField,
  optionalNameField,
  textField,
} from "@/domain/fields";
import { type Holder, holderSchema } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOL_PHOTOS } from "@/domain/limits";
import { type Owner, photoKeyField } from "@/domain/photos/photo-keys";
import { stockDetailsSchema } from "@/domain/stock/stock";

import { NOTHING_KNOWN } from "./condition";
import { type Tool, withStatus } from "./tool";

/** What is typed about a tool, whether in its form or in a spreadsheet's row. */
export const toolFactsSchema = z.object({
  name: nameField,
  description: textField,
  brand: optionalNameField,
  model: optionalNameField,
  serialNumber: optionalCodeField,
  internalNumber: optionalCodeField,
  tagCode: optionalCodeField,
  stock: stockDetailsSchema.nullable(),
});
export type ToolFacts = z.infer<typeof toolFactsSchema>;

const toolPhotosField = z.array(photoKeyField).max(MAX_TOOL_PHOTOS, {
  error: () => t("A tool takes at most {{limit}} photos.", { limit: MAX_TOOL_PHOTOS }),
});

/** What an edit may change. It allows no photos, because an imported tool starts with none. */
export const toolDetailsSchema = toolFactsSchema.extend({
  categoryId: idField.nullable(),
  photoKeys: toolPhotosField,
});
export type ToolDetails = z.infer<typeof toolDetailsSchema>;

export const newToolSchema = toolDetailsSchema.extend({
  id: idField,
  photoKeys: toolPhotosField.min(1, { error: () => t("Add at least one photo of the tool.") }),
  holder: holderSchema,
});
export type NewTool = z.infer<typeof newToolSchema>;

/** What a new tool has beside its typed facts. */
export interface Placement {
  id: string;
  owner: Owner;
  photoKeys: string[];
  categoryId: string | null;
  holder: Holder;
  at: number;
}

export function buildTool(facts: ToolFacts, placement: Placement): Tool {
  return withStatus({
    id: placement.id,
    companyId: placement.owner.companyId,
    name: facts.name,
    nameLower: facts.name.toLowerCase(),
    categoryId: placement.categoryId,
    description: facts.description,
    brand: facts.brand,
    model: facts.model,
    serialNumber: facts.serialNumber,
    internalNumber: facts.internalNumber,
    tagCode: facts.tagCode,
    photoKeys: placement.photoKeys,
    holderType: placement.holder.type,
    holderId: placement.holder.id,
    atId: null,
    lastTransfer: null,
    condition: NOTHING_KNOWN,
    inServiceSince: null,
    retirement: null,
    stock: facts.stock && { ...facts.stock, recentChangeIds: [] },
    createdBy: placement.owner.userId,
    createdAt: placement.at,
    updatedAt: placement.at,
    revision: 0,
  });
}
