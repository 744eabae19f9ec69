import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { CountedCompany } from "@/domain/company/company";
import { isAdmin } from "@/domain/company/permissions";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCompany, useCompanyView, useMe } from "@/hooks/use-company-view";

import { FieldTransfersRow, ReceiptsRow } from "./setting-switches";
import { CurrencyRow } from "./currency-row";
import { NameSheet } from "./name-sheet";
import { TimeZoneRow } from "./time-zone-row";

function describePlan({ activeToolCount, toolLimit }: CountedCompany): string {
  if (toolLimit === null)
    return t("Pro · {{count}} tools", {
      count: activeToolCount,
      defaultValue_one: "Pro · {{count}} tool",
    });
  return t("Free · {{activeToolCount}} of {{count}} tools", {
    activeToolCount,
    count: toolLimit,
    defaultValue_one: "Free · {{activeToolCount}} of {{count}} tool",
  });
}

export function CompanyRows(): ReactElement {
  const navigation = useNavigation();
  const call = useCall();
  const me = useMe();
  const company = useCompany();
  const categoryCount = useCompanyView((view) => view.categories.size);
  const [isRenaming, setRenaming] = useState(false);

  const planRow = (
    <ListRow
      icon="workspace-premium"
      tone="purple"
      title={t("Plan")}
      subtitle={describePlan(company)}
      onPress={() => navigation.navigate("Plan")}
    />
  );
  if (!isAdmin(me)) {
    return (
      <RowGroup>
        <ListRow icon="business" title={company.name} />
        {planRow}
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="business"
          title={t("Company name")}
          subtitle={company.name}
          onPress={() => setRenaming(true)}
        />
        <FieldTransfersRow />
        <ReceiptsRow />
        <CurrencyRow />
        <TimeZoneRow />
        <ListRow
          icon="sell"
          title={t("Categories")}
          value={formatNumber(categoryCount)}
          onPress={() => navigation.navigate("Categories")}
        />
        <ListRow
          icon="qr-code-2"
          title={t("Labels")}
          onPress={() => navigation.navigate("Labels")}
        />
        <ListRow
          icon="summarize"
          title={t("Reports")}
          onPress={() => navigation.navigate("Reports")}
        />
        <ListRow
          icon="upload-file"
          title={t("Import tools")}
          onPress={() => navigation.navigate("Import")}
        />
        {planRow}
      </RowGroup>
      <NameSheet
        visible={isRenaming}
        title={t("Rename the company")}
        label={t("Company name")}
        name={company.name}
        onSave={(name) => call("renameCompany", { name })}
        onClose={() => setRenaming(false)}
      />
    </>
  );
}
