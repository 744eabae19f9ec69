import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { Member } from "@/domain/company/member";
import { mayChange } from "@/domain/company/permissions";
import type { Project } from "@/domain/holders/project";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData } from "@/functions/collections";

async function requireOwnName(
  transaction: Transaction,
  data: CompanyData,
  project: Project,
): Promise<void> {
  const sameName = data.projects.where("nameLower", "==", project.nameLower);
  const { docs } = await transaction.get(sameName.where("status", "==", "active"));
  const other = docs.find(({ id }) => id !== project.id)?.data();
  if (!other) return;
  throw new AppError(
    "conflict",
    `An active project is already called ${other.name}. Give this one another name.`,
  );
}

async function storeProject(
  transaction: Transaction,
  data: CompanyData,
  member: Member,
  project: Project,
): Promise<void> {
  if (!mayChange(member, project)) {
    throw new AppError("not-allowed", "Only an admin or whoever added a project can change it.");
  }
  if (project.status === "active") await requireOwnName(transaction, data, project);
  transaction.set(data.projects.doc(project.id), project);
}

export const saveProject: Handler<"saveProject"> = ({ db }, caller, input) => {
  const { projectId, name, address } = input;
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(data.projects.doc(projectId))).data();
    await storeProject(transaction, data, caller.member, {
      id: projectId,
      companyId: caller.companyId,
      name,
      nameLower: name.toLowerCase(),
      address,
      status: before?.status ?? "active",
      createdBy: before?.createdBy ?? caller.userId,
    });
    return {};
  });
};

export const setProjectStatus: Handler<"setProjectStatus"> = ({ db }, caller, input) => {
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const project = (await transaction.get(data.projects.doc(input.projectId))).data();
    if (!project) throw new AppError("not-found", "That project is not in this company.");

    await storeProject(transaction, data, caller.member, { ...project, status: input.status });
    return {};
  });
};
