import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { describeInterval } from "@/domain/due/interval";
import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import type { Category } from "@/domain/tools/category";
import { useIsSynced } from "@/hooks/use-company-view";

interface CategoryRowProps {
  category: Category;
  toolCount: number;
  onRename: () => void;
  onSchedule: () => void;
  onMore: () => void;
}

export function CategoryRow({
  category: { id, name, intervals },
  toolCount,
  onRename,
  onSchedule,
  onMore,
}: CategoryRowProps): ReactElement {
  const count = t("{{count}} tools", { count: toolCount, defaultValue_one: "{{count}} tool" });
  const isSynced = useIsSynced("categories", id);
  const schedules = SCHEDULED_TYPES.flatMap((type) => {
    const interval = intervals?.[type];
    return interval ? sideBySide(SERVICE_TYPE_LABELS[type](), describeInterval(interval)) : [];
  });
  return (
    <Card padding="none">
      {!isSynced ? (
        <ListRow
          icon="sell"
          tone="amber"
          title={name}
          subtitle={`${count} · ${t("Pending sync")}`}
        />
      ) : (
        <ListRow
          aria-label={t("Rename {{name}}, {{count}} tools", {
            name,
            count: toolCount,
            defaultValue_one: "Rename {{name}}, {{count}} tool",
          })}
          icon="sell"
          title={name}
          subtitle={[count, ...schedules].join("\n")}
          action={
            <View style={styles.buttons}>
              <IconButton
                icon="event-repeat"
                label={t("Schedule for {{name}}", { name })}
                onPress={onSchedule}
              />
              <IconButton
                icon="more-horiz"
                label={t("Merge or delete {{name}}", { name })}
                onPress={onMore}
              />
            </View>
          }
          onPress={onRename}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" },
});
