import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { mayChange } from "@/domain/company/permissions";
import {
  buildProject,
  findActiveProject,
  type Project,
  projectNameTaken,
} from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { isListed } from "@/domain/named";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData, type CompanyData, readableIn } from "@/functions/collections";
import { requireRoomIn } from "@/functions/shared/company-limits";
import { requireUnusedHolderId } from "@/functions/shared/holders";

/** Another active project that has this one's name. */
export async function findProjectNamesake(
  transaction: Transaction,
  data: CompanyData,
  { id, name, nameLower }: Project,
): Promise<Project | undefined> {
  const sameName = readableIn(
    await transaction.get(data.projects.where("nameLower", "==", nameLower)),
  );
  return findActiveProject(
    sameName.filter((other) => other.id !== id),
    name,
  );
}

export const addProject: Handler<"addProject"> = ({ db }, caller, given) => {
  const data = companyData(db, caller.companyId);
  const project = buildProject(given, caller);
  return db.runTransaction(async (transaction) => {
    // A phone whose reply was lost sends the same project again.
    if ((await transaction.get(data.projects.doc(project.id))).exists) return {};
    await requireRoomIn(transaction, data, "projects", 1);

    await requireUnusedHolderId(transaction, data, project.id);
    const namesake = await findProjectNamesake(transaction, data, project);
    transaction.set(data.projects.doc(project.id), { ...project, sameAs: namesake?.id ?? null });
    if (namesake && !namesake.address && project.address && mayChange(caller.member, namesake)) {
      transaction.set(data.projects.doc(namesake.id), { ...namesake, address: project.address });
    }
    return {};
  });
};

function changeProject(
  { db }: Backend,
  caller: MemberCaller,
  projectId: string,
  changes: Partial<Project>,
): Promise<Record<string, never>> {
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(data.projects.doc(projectId))).data();
    if (!before || !isListed(before))
      throw new AppError("not-found", t("That project is not in this company."));
    if (!mayChange(caller.member, before)) {
      throw new AppError(
        "not-allowed",
        t("Only an admin or whoever added a project can change it."),
      );
    }

    const changed = { ...before, ...changes };
    const project = { ...changed, nameLower: changed.name.toLowerCase() };
    const namesake =
      project.status === "active" && (await findProjectNamesake(transaction, data, project));
    if (namesake) throw projectNameTaken(namesake);
    transaction.set(data.projects.doc(projectId), project);
    return {};
  });
}

export const editProject: Handler<"editProject"> = (backend, caller, { projectId, changes }) =>
  changeProject(backend, caller, projectId, changes);

export const setProjectStatus: Handler<"setProjectStatus"> = (
  backend,
  caller,
  { projectId, status },
) =>
  changeProject(backend, caller, projectId, {
    status,
    archivedAt: status === "archived" ? backend.now() : null,
  });
