import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HOLDER_ICONS, holderIconOf, OPEN_HOLDER_PAGE } from "@/components/holders/holder-looks";
import { PhoneButtons } from "@/components/people/phone-buttons";
import { WorkplaceRow } from "@/components/projects/workplace-row";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { phoneOf } from "@/domain/holders/holder";
import { formatSince } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { holderOf, needsHolder, type Tool } from "@/domain/tools/tool";
import { useDirectory, useHolderName, useMe } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

export function HolderCard({ tool }: { tool: Tool }): ReactElement | null {
  const navigation = useNavigation();
  const me = useMe();
  const nameOf = useHolderName();
  const directory = useDirectory();
  const isStranded = needsHolder(tool, directory);
  const day = formatSince(tool.lastTransfer?.orderedAt ?? tool.createdAt, useNow());
  const since = t("Since {{day}}", { day });
  const holder = holderOf(tool);
  const isRetired = tool.status === "retired";

  if (holder.type === "none") {
    if (isRetired) return null;
    return (
      <Card padding="none">
        <ListRow
          icon={HOLDER_ICONS.none}
          tone="green"
          title={t("Nobody has it")}
          subtitle={since}
        />
      </Card>
    );
  }

  const open = (): void => navigation.dispatch(OPEN_HOLDER_PAGE[holder.type](holder.id));
  const heldBy =
    holder.id === me.id ? t("Held by you") : t("Held by {{name}}", { name: nameOf(holder) });
  const phone = holder.id === me.id ? null : phoneOf(holder, directory);
  const subtitle = isRetired ? t("Had it last") : since;

  return (
    <Card padding="none">
      <View style={styles.row}>
        <View style={styles.holder}>
          <ListRow
            icon={holderIconOf(holder, directory)}
            tone={isStranded ? "amber" : "blue"}
            title={nameOf(holder)}
            subtitle={subtitle}
            aria-label={`${heldBy}. ${subtitle}`}
            onPress={open}
          />
        </View>
        {!!phone && <PhoneButtons name={nameOf(holder)} phone={phone} />}
      </View>
      {!isRetired && !!tool.atId && <WorkplaceRow projectId={tool.atId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  holder: { flex: 1 },
});
