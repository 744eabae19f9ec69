import { t } from "@/domain/language/words";
import { isUnreadable } from "@/domain/queue/queue-item";

import type { RowBase, RowRules } from "./row-kind";

/** The member's own work that the server refused, or that can't be read. */
export type RefusedWorkRow = RowBase<"refusedWork">;

export const refusedWorkRules: RowRules<RefusedWorkRow> = {
  concerns: () => false,
  rowsOf(_tools, { queueItems }) {
    const { length: count } = queueItems.filter(
      (item) => isUnreadable(item) || item.progress.stage === "refused",
    );
    return count === 0 ? [] : [{ kind: "refusedWork", id: "all", section: "notSent", count }];
  },
  describe: ({ count }) => ({
    title: t("{{count}} items need you", { count, defaultValue_one: "{{count}} item needs you" }),
    detail: t("See why and what to do."),
  }),
};
