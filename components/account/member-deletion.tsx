import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LeftoverBanner } from "@/components/sync/leftover-banner";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { useUnsentCount } from "@/components/sync/use-unsent-count";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { departureOf } from "@/domain/account/account-deletion";
import { t } from "@/domain/language/words";
import { useCompany, useDirectory, useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";
import { useSubscription } from "@/hooks/use-subscription";

import { CloseCompanyForm } from "./close-company-form";
import { DeletionEffects, HistoryStaysRow } from "./deletion-effects";

interface MemberDeletionProps {
  /** Gets the company's name as typed, if the company goes too. */
  onDelete: (companyName: string | null) => void;
}

export function MemberDeletion({ onDelete }: MemberDeletionProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const company = useCompany();
  const { members } = useDirectory();
  const unsentCount = useUnsentCount();
  const heldCount = useHoldings("member").get(me.id)?.length ?? 0;
  const isPayer = useSubscription()?.paidBy === me.id;
  const departure = departureOf(me.id, members.values());
  const closesCompany = departure === "closesCompany";

  if (departure === "mustNameAdmin") {
    return (
      <EmptyState
        illustration="crew"
        title={t("Name another admin first")}
        text={t(
          "You are the company's only admin. Pick someone in Crew and change their role, then come back.",
        )}
      >
        <Button
          label={t("Go to Crew")}
          onPress={() => navigation.navigate("Tabs", { screen: "Crew" }, { pop: true })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <NeedsSignal text={t("Deleting your account needs a connection.")} />
      {company.plan === "pro" && (isPayer || closesCompany) && (
        <Banner
          tone="amber"
          icon="payments"
          title={t("Pro is still running")}
          text={t(
            "Deleting your account doesn't stop its charges. If you pay for it, cancel it first where you bought it.",
          )}
        />
      )}
      <LeftoverBanner />
      <DeletionEffects
        unsentCount={unsentCount}
        onSeeUnsent={() => navigation.navigate("PendingSync")}
      >
        {closesCompany ? (
          <ListRow
            icon="domain-disabled"
            tone="red"
            title={t("The company is erased too")}
            subtitle={t("You are its only member. All its tools, projects, history and photos go.")}
          />
        ) : (
          <HistoryStaysRow />
        )}
        {!closesCompany && heldCount > 0 && (
          <ListRow
            icon="handyman"
            tone="amber"
            title={t("You still hold {{count}} tools", {
              count: heldCount,
              defaultValue_one: "You still hold {{count}} tool",
            })}
            subtitle={t("What you don't hand over is flagged for the office.")}
            onPress={() => navigation.navigate("Member", { memberId: me.id })}
          />
        )}
      </DeletionEffects>
      {closesCompany ? (
        <CloseCompanyForm company={company} onDelete={onDelete} />
      ) : (
        <Button label={t("Delete my account")} variant="danger" onPress={() => onDelete(null)} />
      )}
    </>
  );
}
