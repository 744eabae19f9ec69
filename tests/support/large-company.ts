import type { Firestore } from "firebase-admin/firestore";

import { DEFAULT_LOCALE } from "@/domain/language/locale";
import { companyData } from "@/functions/collections";
import { claimCodes } from "@/functions/shared/code-claims";
import { saveUser } from "@/functions/sign-in/accounts";

import { uniqueId } from "./backend";
import { type CompanyOptions, generateCompany, type GeneratedCompany } from "./generated-tools";

const TOOLS_A_BATCH = 125;

/** Stores a generated company, with its users and code claims, under a new id unless given one. */
export async function storeLargeCompany(
  db: Firestore,
  options: CompanyOptions,
): Promise<GeneratedCompany> {
  const generated = generateCompany({ companyId: uniqueId("company"), ...options });
  const { company, members, projects, categories, tools } = generated;
  const data = companyData(db, company.id);

  const directory = db.batch();
  directory.set(data.company, company);
  for (const member of members) {
    const { id, email, companyId } = member;
    directory.set(data.members.doc(id), member);
    saveUser(directory, db, {
      id,
      email,
      companyId,
      isSupportStaff: false,
      locale: DEFAULT_LOCALE,
    });
  }
  for (const project of projects) directory.set(data.projects.doc(project.id), project);
  for (const category of categories) directory.set(data.categories.doc(category.id), category);
  await directory.commit();

  for (let start = 0; start < tools.length; start += TOOLS_A_BATCH) {
    const batch = db.batch();
    for (const tool of tools.slice(start, start + TOOLS_A_BATCH)) {
      // Not by saveTool, which would make every tool look as if it had just changed.
      batch.set(data.tools.doc(tool.id), tool);
      claimCodes(batch, data, tool);
    }
    await batch.commit();
  }
  return generated;
}
