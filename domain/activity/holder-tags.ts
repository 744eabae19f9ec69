import type { Activity } from "./activity";
import { KIND_GROUPS, type KindGroup, kindGroupSchema } from "./filter";
import { splitByTool } from "./loads";

/*
 * A stored row of the feed has `holderTags`, by which it is found for a person or a place. A tag can
 * name the row's group of kinds too, because Firestore takes only 30 combinations of ids and kinds.
 */

export function holderTag(holderId: string, group: KindGroup | null): string {
  return group ? `${holderId}/${group}` : holderId;
}

function idsNamedBy(row: Activity): (string | null)[] {
  return [
    row.byMemberId,
    "from" in row ? row.from.id : null,
    "to" in row ? row.to.id : null,
    ...("atIds" in row ? row.atIds : []),
    "holder" in row && row.holder ? row.holder.id : null,
    "where" in row ? row.where.id : null,
    row.kind === "stock" ? (row.holder?.id ?? null) : null,
    "decidedBy" in row ? row.decidedBy : null,
  ];
}

export function holderTagsOf(row: Activity): string[] {
  const ids = new Set(
    splitByTool(row)
      .flatMap(idsNamedBy)
      .filter((id) => id !== null),
  );
  const groups = kindGroupSchema.options.filter((group) =>
    KIND_GROUPS[group].kinds.includes(row.kind),
  );
  return [...ids].flatMap((id) => [null, ...groups].map((group) => holderTag(id, group)));
}
