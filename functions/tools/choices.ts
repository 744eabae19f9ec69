import type { Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import type { Holder } from "@/domain/holders/holder";
import type { CategoryChoice, StartingHolder } from "@/domain/tools/new-tool";
import type { CompanyData } from "@/functions/collections";
import {
  findOrMakeCategory,
  findOrMakeProject,
  found,
  type FoundOrMade,
} from "@/functions/shared/find-or-make";
import { isKnownHolder, UNKNOWN_HOLDER } from "@/functions/shared/holders";

/** A category that was deleted after the form was filled in leaves the tool uncategorised. */
export async function resolveCategory(
  transaction: Transaction,
  data: CompanyData,
  choice: CategoryChoice,
): Promise<FoundOrMade<string | null>> {
  if (choice.type === "none") return found(null);
  if (choice.type === "new") return findOrMakeCategory(transaction, data, choice.name);

  const { exists } = await transaction.get(data.categories.doc(choice.id));
  return found(exists ? choice.id : null);
}

export async function resolveHolder(
  transaction: Transaction,
  data: CompanyData,
  choice: StartingHolder,
  chosenBy: string,
): Promise<{ holder: Holder; save(): void }> {
  if (choice.type === "newProject") {
    const { id, save } = await findOrMakeProject(transaction, data, choice.name, chosenBy);
    return { holder: { type: "project", id }, save };
  }
  if (await isKnownHolder(transaction, data, choice)) return { holder: choice, save: () => {} };
  throw new AppError("not-found", UNKNOWN_HOLDER);
}
