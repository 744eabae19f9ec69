import { isAdmin } from "@/domain/company/permissions";
import { type Holder, holderKey, holderName, isGone, isPerson } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { isLowStock } from "@/domain/stock/stock";
import { holderOf, holdersOf, needsHolder, type Tool } from "@/domain/tools/tool";

import { groupsOf, type RowBase, type RowRules } from "./row-kind";

const MOST_NAMED_ITEMS = 3;

/** For the office: what one removed person or archived project still holds. */
export interface NeedsHolderRow extends RowBase<"needsHolder"> {
  holder: Holder;
  tools: readonly Tool[];
}

export const needsHolderRules: RowRules<NeedsHolderRow> = {
  concerns: (tool, context) => isAdmin(context.me) && needsHolder(tool, context),
  rowsOf(stranded, facts) {
    // A counted item can be left with several holders, and is then in the row of each.
    const left = stranded.flatMap((tool) =>
      (tool.stock ? holdersOf(tool) : [holderOf(tool)])
        .filter((holder) => isGone(holder, facts))
        .map((holder) => ({ tool, holder })),
    );
    return groupsOf(left, ({ holder }) => holderKey(holder)).map((group) => {
      const { holder } = group[0];
      const tools = group.map(({ tool }) => tool);
      return {
        kind: "needsHolder",
        id: holderKey(holder),
        section: "toAnswer",
        count: 1,
        holder,
        tools,
      };
    });
  },
  describe({ holder, tools }, context) {
    const name = holderName(holder, context);
    return {
      title: t("{{count}} tools need a holder", {
        count: tools.length,
        defaultValue_one: "{{count}} tool needs a holder",
      }),
      detail: isPerson(holder)
        ? t("{{name}} is no longer on the crew.", { name })
        : t("{{name}} is archived.", { name }),
    };
  },
};

/** For the office: everything that is at or under its reorder level. */
export interface LowStockRow extends RowBase<"lowStock"> {
  tools: readonly Tool[];
}

export const lowStockRules: RowRules<LowStockRow> = {
  concerns: (tool, { me }) => isAdmin(me) && isLowStock(tool.stock),
  rowsOf: (tools) =>
    tools.length === 0
      ? []
      : [{ kind: "lowStock", id: "all", section: "toAnswer", count: tools.length, tools }],
  describe({ count, tools }) {
    const names = tools
      .slice(0, MOST_NAMED_ITEMS)
      .map(({ name }) => name)
      .join(", ");
    return {
      title: t("{{count}} items are low on stock", {
        count,
        defaultValue_one: "{{count}} item is low on stock",
      }),
      detail: count > MOST_NAMED_ITEMS ? `${names}…` : names,
    };
  },
};
