import { z } from "zod";

import { notSeenSpanSchema } from "@/domain/counts/last-seen";
import { type Holder, isPerson } from "@/domain/holders/holder";
import { type Standing, STANDINGS } from "@/domain/tools/standing";

import type { ToolFilter } from "./filter";

const word = z.string().optional().catch(undefined);
const flag = z.literal("yes").optional().catch(undefined);

/** Anyone can type an address, so a part that makes no sense is dropped. */
const addressSchema = z.object({
  search: word,
  category: word,
  crew: word,
  project: word,
  status: z.enum(STANDINGS).optional().catch(undefined),
  notSeen: notSeenSpanSchema.optional().catch(undefined),
  noTag: flag,
  noPhoto: flag,
  lowStock: flag,
  needsHolder: flag,
  showRetired: flag,
});

/** A filter as it stands in a link or in a page's address. */
export type FilterAddress = z.infer<typeof addressSchema>;

/** An address does not say whether `crew` has a login. `survivorOf` finds that out from the id. */
function holderAt({ crew, project }: FilterAddress): Holder | null {
  if (crew) return { type: "member", id: crew };
  return project ? { type: "project", id: project } : null;
}

/** Bookmarks from the first release name two of the standings as flags. */
function standingAt({ status, lowStock, needsHolder }: FilterAddress): Standing | null {
  if (lowStock) return "lowStock";
  if (needsHolder) return "needsHolder";
  return status ?? null;
}

export function filterAt(uncheckedAddress: FilterAddress): ToolFilter {
  const address = addressSchema.parse(uncheckedAddress);
  return {
    text: address.search ?? "",
    categoryId: address.category || null,
    holder: holderAt(address),
    status: standingAt(address),
    notSeenFor: address.notSeen ?? null,
    noTag: address.noTag === "yes",
    noPhoto: address.noPhoto === "yes",
    showRetired: address.showRetired === "yes",
  };
}

/** A part that is off is undefined, which takes it out of the address. */
export function addressOf(filter: ToolFilter): FilterAddress {
  const { holder } = filter;
  return {
    search: filter.text || undefined,
    category: filter.categoryId ?? undefined,
    crew: holder?.id && isPerson(holder) ? holder.id : undefined,
    project: holder?.type === "project" ? holder.id : undefined,
    status: filter.status ?? undefined,
    notSeen: filter.notSeenFor ?? undefined,
    noTag: filter.noTag ? "yes" : undefined,
    noPhoto: filter.noPhoto ? "yes" : undefined,
    lowStock: undefined,
    needsHolder: undefined,
    showRetired: filter.showRetired ? "yes" : undefined,
  };
}
