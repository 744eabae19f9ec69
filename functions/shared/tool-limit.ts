import { FieldValue } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { type Company, hasRoomFor } from "@/domain/company/company";
import { formatCount } from "@/domain/language/numbers";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import type { CompanyData } from "@/functions/collections";

import type { Writer } from "./writer";

export function requireRoomFor(newTools: number, company: Company): void {
  if (hasRoomFor(newTools, company)) return;
  const limit = formatCount(company.toolLimit ?? FREE_TOOL_LIMIT, "tool");
  throw new AppError("tool-limit", `The free plan holds ${limit}. Move to Pro, or retire a tool.`);
}

/** Goes in the same commit as every tool that is added, retired or restored. */
export function changeToolCount(writer: Writer, data: CompanyData, change: number): void {
  writer.update(data.company, { activeToolCount: FieldValue.increment(change) });
}
