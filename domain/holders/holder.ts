import { z } from "zod";

import { type Member, nameOfMember } from "@/domain/company/member";
import { idField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";

import type { Person } from "./person";
import { type Project, PROJECT_KIND_LABELS } from "./project";

const holderKindSchema = z.enum(["member", "person", "project"]);
export type HolderKind = z.infer<typeof holderKindSchema>;

export const holderTypeSchema = z.enum([...holderKindSchema.options, "none"]);
export type HolderType = z.infer<typeof holderTypeSchema>;

export const holderSchema = z.discriminatedUnion("type", [
  z.object({ type: holderKindSchema, id: idField }),
  z.object({ type: z.literal("none"), id: z.null() }),
]);
export type Holder = z.infer<typeof holderSchema>;

export const NOBODY: Holder = { type: "none", id: null };

/** Everyone and everywhere that a tool can be, by id. */
export interface Directory {
  members: ReadonlyMap<string, Member>;
  people: ReadonlyMap<string, Person>;
  projects: ReadonlyMap<string, Project>;
  /** For each holder or category that turned out to be another: that other's id. */
  sameAs: ReadonlyMap<string, string>;
}

interface HolderRules {
  /** Its name both in Firestore and in the directory. */
  collection: Exclude<keyof Directory, "sameAs">;
  /** A tool is with a person, and at a place. */
  isPerson: boolean;
  label(id: string, directory: Directory): string;
  /** Stands in for the name of one that this device has not heard of. */
  unknownName(): string;
  /** True for one that is kept only for history, and takes no more tools. */
  isGone(id: string, directory: Directory): boolean;
}

/** Every kind of holder. How each looks and where its page is are in components/holders/holder-looks.ts. */
export const HOLDER_RULES: Record<HolderKind, HolderRules> = {
  member: {
    collection: "members",
    isPerson: true,
    label: () => t("Crew"),
    unknownName: () => t("A crew member"),
    isGone: (id, { members }) => members.get(id)?.active === false,
  },
  person: {
    collection: "people",
    isPerson: true,
    label: () => t("No login"),
    unknownName: () => t("Someone"),
    isGone: (id, { people }) => people.get(id)?.active === false,
  },
  project: {
    collection: "projects",
    isPerson: false,
    label: (id, { projects }) => PROJECT_KIND_LABELS[projects.get(id)?.kind ?? "job"](),
    unknownName: () => t("A project"),
    isGone: (id, { projects }) => projects.get(id)?.status === "archived",
  },
};

export const HOLDER_KINDS = holderKindSchema.options;

export function toHolder(type: HolderType, id: string | null): Holder {
  return type === "none" || id === null ? NOBODY : { type, id };
}

export function holderKey({ type, id }: Holder): string {
  return `${type}/${id}`;
}

export function isSameHolder(a: Holder, b: Holder): boolean {
  return a.type === b.type && a.id === b.id;
}

export function isPerson({ type }: Holder): boolean {
  return type !== "none" && HOLDER_RULES[type].isPerson;
}

/** A yard, or nobody. What is there is free for anyone to take. */
export function isStorage({ type, id }: Holder, { projects }: Directory): boolean {
  return type === "none" || projects.get(id)?.kind === "yard";
}

export function holdersOfKind(
  kind: HolderKind,
  directory: Omit<Directory, "sameAs">,
): ReadonlyMap<string, { id: string; name: string }> {
  return directory[HOLDER_RULES[kind].collection];
}

/** The holder that has this id, or that this id turned out to be the same as. */
export function findHolder(id: string, directory: Directory): Holder | undefined {
  const survivor = survivingId(id, directory);
  const type = HOLDER_KINDS.find((kind) => holdersOfKind(kind, directory).has(survivor));
  return type && { type, id: survivor };
}

/** The holder itself, unless it turned out to be the same as another. */
export function survivorOf(holder: Holder, directory: Directory): Holder {
  if (holder.type === "none" || holdersOfKind(holder.type, directory).has(holder.id)) return holder;
  return findHolder(holder.id, directory) ?? holder;
}

/** The holder's name, or "You" when that is the viewer. */
export function holderName(given: Holder, directory: Directory, viewerId?: string): string {
  const { type, id } = survivorOf(given, directory);
  if (type === "none") return t("Unassigned");
  if (id === viewerId) return t("You");
  const member = type === "member" ? directory.members.get(id) : undefined;
  if (member) return nameOfMember(member);
  return holdersOfKind(type, directory).get(id)?.name ?? HOLDER_RULES[type].unknownName();
}

/** "With you", "With Ana Reyes", "At Main Yard" or "Unassigned". */
export function whereabouts(holder: Holder, directory: Directory, viewerId?: string): string {
  const name = holderName(holder, directory);
  if (holder.type === "none") return name;
  if (holder.id === viewerId) return t("With you");
  return isPerson(holder) ? t("With {{name}}", { name }) : t("At {{name}}", { name });
}

/** True for a removed member or an archived project. */
export function isGone({ type, id }: Holder, directory: Directory): boolean {
  return type !== "none" && HOLDER_RULES[type].isGone(id, directory);
}

export function phoneOf({ type, id }: Holder, { members, people }: Directory): string | null {
  if (type === "none") return null;
  return (members.get(id) ?? people.get(id))?.phone ?? null;
}
