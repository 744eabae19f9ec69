import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RequestCard } from "@/components/approvals/request-card";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";
import type { FilterAddress } from "@/domain/tool-search";
import { useCompanyView } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { useToolCounts } from "@/hooks/use-tool-counts";

/** What waits on the office. Beside a wide feed there is room to answer the oldest request too. */
export function NeedsAttention(): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const requests = useCompanyView((view) => view.requests);
  const { needsHolder, lowStock } = useToolCounts();
  const shownRequest = isWide ? requests[0] : undefined;
  const otherRequests = requests.length - (shownRequest ? 1 : 0);

  const openInventory = (params: FilterAddress): void =>
    navigation.navigate("Tabs", { screen: "Inventory", params });

  const matters = [
    {
      count: otherRequests,
      icon: "hourglass-top",
      title: shownRequest
        ? t("{{count}} more requests to answer", {
            count: otherRequests,
            defaultValue_one: "{{count}} more request to answer",
          })
        : t("{{count}} requests to answer", {
            count: otherRequests,
            defaultValue_one: "{{count}} request to answer",
          }),
      subtitle: t("Transfers awaiting approval"),
      onPress: () => navigation.navigate("Approvals"),
    },
    {
      count: needsHolder,
      icon: "person-off",
      title: t("{{count}} tools need a holder", {
        count: needsHolder,
        defaultValue_one: "{{count}} tool needs a holder",
      }),
      subtitle: t("Their holder is gone"),
      onPress: () => openInventory({ needsHolder: "yes" }),
    },
    {
      count: lowStock,
      icon: "inventory-2",
      title: t("{{count}} items are low on stock", {
        count: lowStock,
        defaultValue_one: "{{count}} item is low on stock",
      }),
      subtitle: t("At or under the reorder level"),
      onPress: () => openInventory({ lowStock: "yes" }),
    },
  ] as const;
  // A phone's hero already counts low stock, and the feed should start on the first screen.
  const open = matters.slice(0, isWide ? undefined : -1).filter(({ count }) => count > 0);

  return (
    <>
      {shownRequest && <RequestCard request={shownRequest} heading={t("Awaiting approval")} />}
      {open.length > 0 && (
        <RowGroup>
          {open.map(({ icon, title, subtitle, onPress }) => (
            <ListRow
              key={icon}
              icon={icon}
              tone="amber"
              title={title}
              subtitle={isWide ? subtitle : null}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      )}
      {isWide && !shownRequest && open.length === 0 && (
        <RowGroup>
          <ListRow
            icon="check-circle"
            tone="green"
            title={t("Nothing needs you")}
            subtitle={t("Requests and low stock show up here.")}
          />
        </RowGroup>
      )}
    </>
  );
}
