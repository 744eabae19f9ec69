import { z } from "zod";

import { idField } from "@/domain/fields";
import {
  type Directory,
  HOLDER_RULES,
  holderName,
  holderSchema,
  isPerson,
} from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_COUNT } from "@/domain/limits";

import type { Counting, LastCount } from "./count-ask";

/** A person or a place. The tools that nobody holds can't be counted. */
export const [countedHolderSchema] = holderSchema.options;
export type CountedHolder = z.infer<typeof countedHolderSchema>;

/** That a count was made. Its lines are records of their own: checks, recounts and transfers. */
export const savedCountSchema = z.object({
  id: idField,
  holder: countedHolderSchema,
  /** Tools that were neither seen nor marked missing, and so have no record. */
  notSeenIds: z.array(idField).max(MAX_TOOLS_A_COUNT),
  /** When the count that this one answers was asked for. */
  followsAt: z.int().nullable(),
});

/** "Count Truck 4", "Count Ana’s tools" or "Count your tools". */
export function countTitleOf(
  holder: CountedHolder,
  directory: Directory,
  viewerId: string,
): string {
  if (holder.id === viewerId) return t("Count your tools");
  const name = holderName(holder, directory);
  return isPerson(holder) ? t("Count {{name}}’s tools", { name }) : t("Count {{name}}", { name });
}

type Holders = Omit<Directory, "sameAs">;

export function countingOf(
  { type, id }: CountedHolder,
  holders: Holders,
): Counting & { sameAs?: string | null } {
  return holders[HOLDER_RULES[type].collection].get(id) ?? {};
}

/** The holders, of which the one with this id has just been counted. */
export function withLastCount(holders: Holders, holderId: string, lastCount: LastCount): Holders {
  function changed<Stored extends Counting>(
    all: ReadonlyMap<string, Stored>,
  ): ReadonlyMap<string, Stored> {
    const holder = all.get(holderId);
    return holder ? new Map(all).set(holderId, { ...holder, lastCount }) : all;
  }
  const { members, people, projects } = holders;
  return { members: changed(members), people: changed(people), projects: changed(projects) };
}
