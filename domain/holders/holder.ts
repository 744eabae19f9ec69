import { z } from "zod";

import type { Member } from "@/domain/company/member";
import { idField } from "@/domain/fields";

import type { Project } from "./project";

export const holderTypeSchema = z.enum(["member", "project", "none"]);
export type HolderType = z.infer<typeof holderTypeSchema>;

export const holderSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["member", "project"]), id: idField }),
  z.object({ type: z.literal("none"), id: z.null() }),
]);
export type Holder = z.infer<typeof holderSchema>;

export const NOBODY: Holder = { type: "none", id: null };

/** Everyone and everywhere that a tool can be, by id. */
export interface Directory {
  members: ReadonlyMap<string, Member>;
  projects: ReadonlyMap<string, Project>;
}

export function toHolder(type: HolderType, id: string | null): Holder {
  return type === "none" || id === null ? NOBODY : { type, id };
}

export function isSameHolder(a: Holder, b: Holder): boolean {
  return a.type === b.type && a.id === b.id;
}

/** The holder's name, or "You" when that is the viewer. */
export function holderName(holder: Holder, directory: Directory, viewerId?: string): string {
  if (holder.type === "none") return "Unassigned";
  if (holder.type === "project") return directory.projects.get(holder.id)?.name ?? "A project";
  if (holder.id === viewerId) return "You";
  return directory.members.get(holder.id)?.name ?? "A crew member";
}

/** "With you", "With Ana Reyes", "At Main Yard" or "Unassigned". */
export function whereabouts(holder: Holder, directory: Directory, viewerId: string): string {
  const name = holderName(holder, directory);
  if (holder.type === "none") return name;
  if (holder.type === "project") return `At ${name}`;
  return holder.id === viewerId ? "With you" : `With ${name}`;
}

/** True for a removed member or an archived project. */
export function isGone(holder: Holder, directory: Directory): boolean {
  if (holder.type === "none") return false;
  if (holder.type === "project") return directory.projects.get(holder.id)?.status === "archived";
  return directory.members.get(holder.id)?.active === false;
}
