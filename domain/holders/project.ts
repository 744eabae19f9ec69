import { z } from "zod";

import { AppError } from "@/domain/app-error";
import { countingSchema } from "@/domain/counts/count-ask";
import { idField, nameField, optionalAddressField } from "@/domain/fields";
import { instant, updatedAtField } from "@/domain/instant";
import { t } from "@/domain/language/words";
import { findNamed, sameAsField } from "@/domain/named";
import type { Owner } from "@/domain/photos/photo-keys";

/** A trailer or a gang box is a vehicle. */
export const projectKindSchema = z.enum(["job", "yard", "vehicle"]);
export type ProjectKind = z.infer<typeof projectKindSchema>;

export const PROJECT_KIND_LABELS: Record<ProjectKind, () => string> = {
  job: () => t("Job"),
  yard: () => t("Yard"),
  vehicle: () => t("Vehicle"),
};

export const projectSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
  kind: projectKindSchema.default("job"),
  address: z.string().nullable(),
  status: z.enum(["active", "archived"]),
  /** When it was archived. The first release did not note it. */
  archivedAt: instant.nullish(),
  createdBy: z.string(),
  sameAs: sameAsField,
  /** Set when the import that added it was undone. */
  isDeleted: z.boolean().optional(),
  ...countingSchema.shape,
  updatedAt: updatedAtField,
});
export type Project = z.infer<typeof projectSchema>;

export const projectDetailsSchema = z.object({
  name: nameField,
  kind: projectKindSchema,
  address: optionalAddressField,
});
export type ProjectDetails = z.infer<typeof projectDetailsSchema>;

export const newProjectSchema = projectDetailsSchema
  .extend({ id: idField })
  .partial({ kind: true });
export type NewProject = z.infer<typeof newProjectSchema>;

export function buildProject(
  { id, name, kind = "job", address }: NewProject,
  owner: Owner,
): Project {
  return {
    id,
    companyId: owner.companyId,
    name,
    nameLower: name.toLowerCase(),
    kind,
    address,
    status: "active",
    createdBy: owner.userId,
    sameAs: null,
    updatedAt: 0,
  };
}

/** An archived project is passed over: whoever names a project means one that is running. */
export function findActiveProject(projects: Iterable<Project>, name: string): Project | undefined {
  const active = [...projects].filter(({ status }) => status === "active");
  return findNamed(active, name);
}

export function projectNameTaken({ name }: Project): AppError {
  return new AppError(
    "conflict",
    t("An active project is already called {{name}}. Give this one another name.", { name }),
  );
}

/** Each kind that is there, followed by its projects. A list of jobs alone needs no heading. */
export function groupedByKind(projects: readonly Project[]): (ProjectKind | Project)[] {
  if (projects.every(({ kind }) => kind === "job")) return [...projects];
  return projectKindSchema.options.flatMap((kind) => {
    const group = projects.filter((project) => project.kind === kind);
    return group.length > 0 ? [kind, ...group] : [];
  });
}
