import Constants from "expo-constants";
import type { ReactElement } from "react";

import { LanguageSwitch } from "@/components/language/language-switch";
import { AccountRows } from "@/components/settings/account-rows";
import { CompanyRows } from "@/components/settings/company-rows";
import { HelpRows } from "@/components/settings/help-rows";
import { ProfileCard } from "@/components/settings/profile-card";
import { MorningMailRow } from "@/components/settings/setting-switches";
import { SyncRow } from "@/components/settings/sync-row";
import { LeftoverBanner } from "@/components/sync/leftover-banner";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { Screen } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={t("Settings")}>
      <NeedsSignal text={t("Changing a setting needs a connection.")} />
      <ProfileCard />
      <Section label={t("Language")}>
        <LanguageSwitch />
      </Section>
      <Section label={t("Company")}>
        <CompanyRows />
      </Section>
      <Section label={t("Reminders")}>
        <RowGroup>
          <MorningMailRow />
        </RowGroup>
      </Section>
      <Section label={t("This device")}>
        <SyncRow />
        <LeftoverBanner />
      </Section>
      <Section label={t("Help")}>
        <HelpRows />
      </Section>
      <Section label={t("Account")}>
        <AccountRows />
      </Section>
      <Text variant="caption" tone="muted" align="center">
        Toolhand {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
