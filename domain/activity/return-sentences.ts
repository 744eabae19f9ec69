import { formatDateInSentence, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { ReturnUpdate } from "@/domain/records/kinds/return-update";

export function returnSentenceOf(update: ReturnUpdate, by: string): string {
  if (update.type === "not_rented") return t("{{by}} marked it as not rented", { by });
  if (update.type === "returned_to_vendor")
    return t("{{by}} says it went back to its vendor", { by });

  const day = formatDateInSentence(startOf(update.day));
  return update.type === "rented"
    ? t("{{by}} marked it as rented from {{vendor}} until {{day}}", {
        by,
        vendor: update.vendor,
        day,
      })
    : t("{{by}} set its loan to end {{day}}", { by, day });
}
