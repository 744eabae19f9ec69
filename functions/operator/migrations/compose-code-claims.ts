import { claimOf, CODE_FIELDS, codesOf, type ToolCode } from "@/domain/tools/codes";
import { toolSchema } from "@/domain/tools/tool";
import { claimCodes, claimDocument, findTakenCodes } from "@/functions/shared/code-claims";

import type { MigrationStep } from "./step";

function firstReleaseClaimOf({ field, code }: ToolCode): string {
  return `${field}:${code.trim().toLowerCase()}`;
}

function hasNewClaim(code: ToolCode): boolean {
  return firstReleaseClaimOf(code) !== claimOf(code);
}

/** The first release claimed a code with its accents as they were typed, composed or not. */
export const composeCodeClaims: MigrationStep = {
  name: "compose-code-claims",
  documentsOf: (data) => data.tools,
  mayNeedChange: (tool) =>
    !tool.undone && CODE_FIELDS.some((field) => hasNewClaim({ field, code: tool[field] ?? "" })),
  async migrate(transaction, data, document) {
    const tool = toolSchema.parse(document.data());
    const codes = codesOf(tool).filter(hasNewClaim);
    const oldClaims = await transaction.getAll(
      ...codes.map((code) => claimDocument(data, firstReleaseClaimOf(code))),
    );
    const taken = await findTakenCodes(transaction, data, codes);

    const unclaimed = codes.filter((code) => !taken.some(({ field }) => field === code.field));
    const outdated = oldClaims.filter((claim) => claim.exists);
    claimCodes(transaction, data, tool, unclaimed);
    for (const claim of outdated) transaction.delete(claim.ref);
    return unclaimed.length > 0 || outdated.length > 0;
  },
};
