import type { Member } from "@/domain/company/member";
import { mayChange } from "@/domain/company/permissions";
import { CODE_FIELDS, type CodeField } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import { canTakeFirstTag } from "./tagging-step";

/**
 * Anyone can give a tool its first tag. Any other code is an edit on the server, which has no
 * revision of a tool that is still queued.
 */
export function attachableFieldsOf(member: Member, tool: Tool): readonly CodeField[] {
  if (mayChange(member, tool) && tool.status !== "retired" && tool.revision > 0) return CODE_FIELDS;
  return canTakeFirstTag(tool) ? ["tagCode"] : [];
}

export function mayAttachTo(member: Member, tool: Tool): boolean {
  return attachableFieldsOf(member, tool).length > 0;
}
