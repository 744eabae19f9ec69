import { CODE_FIELDS, type CodeField, type ToolCodes } from "@/domain/codes";
import type { Member } from "@/domain/member";
import { mayChange } from "@/domain/permissions";
import type { Tool } from "@/domain/tool";

export interface ScannedCode {
  text: string;
  source: "barcode" | "plate" | "typed";
}

/** Where a code most likely belongs. The user can still move it. */
export function likelyFieldOf({ source }: ScannedCode): CodeField {
  return source === "barcode" ? "tagCode" : "serialNumber";
}

/** Attaching is an edit on the server, which has no revision of a tool that is still queued. */
export function mayAttachTo(member: Member, tool: Tool): boolean {
  return mayChange(member, tool) && tool.status !== "retired" && tool.revision > 0;
}

/** An empty field where there is one, so that attaching a code overwrites nothing unasked. */
export function freeFieldFor(code: ScannedCode, tool: ToolCodes): CodeField | null {
  return [likelyFieldOf(code), ...CODE_FIELDS].find((field) => tool[field] === null) ?? null;
}
