import { t } from "@/domain/language/words";

import type { Activity } from "./activity";
import { isLoad } from "./loads";

// Sentences for what an admin did to one tool or to many at once.

export function retirementSentenceOf(
  row: Extract<Activity, { kind: "retired" }>,
  by: string,
): string {
  const isMany = isLoad(row);
  switch (row.reason) {
    case "worn_out":
      return isMany
        ? t("{{by}} retired them as worn out", { by })
        : t("{{by}} retired it as worn out", { by });
    case "sold":
      return isMany
        ? t("{{by}} retired them as sold", { by })
        : t("{{by}} retired it as sold", { by });
    case "lost":
      return isMany
        ? t("{{by}} retired them as lost", { by })
        : t("{{by}} retired it as lost", { by });
    case "returned":
      return isMany
        ? t("{{by}} retired them as returned to their vendor", { by })
        : t("{{by}} retired it as returned to its vendor", { by });
    case "stolen":
      return isMany
        ? t("{{by}} retired them as stolen", { by })
        : t("{{by}} retired it as stolen", { by });
  }
}

export function fieldSetSentenceOf(
  { field, after: value }: Extract<Activity, { kind: "field_set" }>,
  by: string,
): string {
  switch (field) {
    case "category":
      return value
        ? t("{{by}} set the category to {{value}}", { by, value })
        : t("{{by}} cleared the category", { by });
    case "brand":
      return value
        ? t("{{by}} set the brand to {{value}}", { by, value })
        : t("{{by}} cleared the brand", { by });
    case "model":
      return value
        ? t("{{by}} set the model to {{value}}", { by, value })
        : t("{{by}} cleared the model", { by });
  }
}
