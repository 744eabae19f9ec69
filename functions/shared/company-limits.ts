import type { Query, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { hasRoomFor } from "@/domain/company/company";
import { t } from "@/domain/language/words";
import {
  MAX_CATEGORIES,
  MAX_FREE_TOOLS_WITH_RETIRED,
  MAX_PEOPLE,
  MAX_PROJECTS,
} from "@/domain/limits";
import type { CompanyData } from "@/functions/collections";

import { readCompany } from "./company";

async function countOf(transaction: Transaction, query: Query): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

interface ToolGrowth {
  /** How many more tools will be in use, as when one is added or restored. */
  active: number;
  /** How many more tools will be stored, retired ones included. */
  stored: number;
}

async function countTools(
  transaction: Transaction,
  { tools }: CompanyData,
): Promise<{ stored: number; active: number }> {
  const [stored, retired, undone] = await Promise.all([
    countOf(transaction, tools),
    countOf(transaction, tools.where("status", "==", "retired")),
    countOf(transaction, tools.where("undone.wasActive", "==", true)),
  ]);
  return { stored, active: stored - retired - undone };
}

/** For tools that are stored already, and would come into use again. */
export async function hasRoomForTools(
  transaction: Transaction,
  data: CompanyData,
  count: number,
): Promise<boolean> {
  const { toolLimit } = await readCompany(transaction, data);
  if (toolLimit === null) return true;
  const { active } = await countTools(transaction, data);
  return hasRoomFor(count, { toolLimit, activeToolCount: active });
}

/** It counts the tools only on a plan that has a limit, so Pro companies add tools side by side. */
export async function requireRoomForTools(
  transaction: Transaction,
  data: CompanyData,
  growth: ToolGrowth,
): Promise<void> {
  const { toolLimit } = await readCompany(transaction, data);
  if (toolLimit === null) return;

  const { active, stored } = await countTools(transaction, data);
  if (!hasRoomFor(growth.active, { toolLimit, activeToolCount: active })) {
    throw new AppError(
      "tool-limit",
      t("The free plan holds {{count}} tools. Move to Pro, or retire a tool.", {
        count: toolLimit,
        defaultValue_one: "The free plan holds {{count}} tool. Move to Pro, or retire a tool.",
      }),
    );
  }
  if (growth.stored > 0 && stored + growth.stored > MAX_FREE_TOOLS_WITH_RETIRED) {
    throw new AppError(
      "too-many",
      t("The free plan keeps {{limit}} tools, retired ones included. Move to Pro to add more.", {
        limit: MAX_FREE_TOOLS_WITH_RETIRED,
      }),
    );
  }
}

const LIST_LIMITS = {
  people: {
    limit: MAX_PEOPLE,
    refusal: () =>
      t("A company can have {{limit}} people with no login, removed ones included.", {
        limit: MAX_PEOPLE,
      }),
  },
  projects: {
    limit: MAX_PROJECTS,
    refusal: () =>
      t(
        "A company can have {{limit}} projects, archived ones included. Rename an old one instead.",
        { limit: MAX_PROJECTS },
      ),
  },
  categories: {
    limit: MAX_CATEGORIES,
    refusal: () =>
      t("A company can make {{limit}} categories. Rename an old one instead.", {
        limit: MAX_CATEGORIES,
      }),
  },
};

export function requireListToFit(list: keyof typeof LIST_LIMITS, length: number): void {
  const { limit, refusal } = LIST_LIMITS[list];
  if (length > limit) throw new AppError("too-many", refusal());
}

export async function requireRoomIn(
  transaction: Transaction,
  data: CompanyData,
  list: keyof typeof LIST_LIMITS,
  newCount: number,
): Promise<void> {
  if (newCount === 0) return;
  requireListToFit(list, (await countOf(transaction, data[list])) + newCount);
}
