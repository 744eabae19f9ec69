import { AppError } from "@/domain/app-error";
import { dayIn } from "@/domain/company/time-zone";
import { lastPassedOn } from "@/domain/due/due";
import type { ScheduledType } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";
import { readSurvivingCategory } from "@/functions/company/categories";
import { readCompany } from "@/functions/shared/company";
import { readTool, saveTool } from "@/functions/shared/tools";

type ByType<Value> = Partial<Record<ScheduledType, Value>>;

/** Null takes the type out. The other types stay, so two admins setting different ones both win. */
function withType<Value>(
  before: ByType<Value> | undefined,
  type: ScheduledType,
  value: Value | null,
): ByType<Value> {
  const after = { ...before };
  if (value === null) delete after[type];
  else after[type] = value;
  return after;
}

export const setCategoryInterval: Handler<"setCategoryInterval"> = ({ db }, caller, input) => {
  const data = companyData(db, caller.companyId);
  return db.runTransaction(async (transaction) => {
    const category = await readSurvivingCategory(transaction, data, input.categoryId);
    if (!category) throw new AppError("not-found", t("This category has been deleted."));

    const intervals = withType(category.intervals, input.type, input.interval);
    transaction.set(data.categories.doc(category.id), { ...category, intervals });
    return {};
  });
};

export const setToolSchedule: Handler<"setToolSchedule"> = (backend, caller, input) => {
  const { toolId, type, interval, fixedDate } = input;
  const data = companyData(backend.db, caller.companyId);
  return backend.db.runTransaction(async (transaction) => {
    const before = await readTool(transaction, data, toolId);
    const { timeZone } = await readCompany(transaction, data);
    if (before.stock) throw new AppError("invalid", t("A counted item has no schedule."));
    if (fixedDate && fixedDate <= (lastPassedOn(before, type) ?? "")) {
      throw new AppError("invalid", t("Pick a day after it was last done."));
    }

    const fixed = fixedDate ? { day: fixedDate, enteredOn: dayIn(timeZone, backend.now()) } : null;
    const intervals = withType(before.intervals, type, interval);
    const fixedDates = withType(before.fixedDates, type, fixed);
    return { tool: saveTool(transaction, data, { ...before, intervals, fixedDates }) };
  });
};
