import { identitySchema, type Tool, type ToolIdentity } from "./tool";

export const IDENTITY_FIELDS = identitySchema.keyof().options;

const MOST_REMEMBERED = 10;

function replacesAValue(before: ToolIdentity, after: ToolIdentity): boolean {
  return IDENTITY_FIELDS.some((field) => before[field] !== null && before[field] !== after[field]);
}

/** An imported tool remembers what it was called before an edit, since its sheet still calls it that. */
export function withFormerIdentity(before: Tool, after: Tool): Tool {
  if (before.importedAt === undefined || !replacesAValue(before, after)) return after;
  const formerly = [...(before.formerly ?? []), identitySchema.parse(before)];
  return { ...after, formerly: formerly.slice(0, MOST_REMEMBERED) };
}
