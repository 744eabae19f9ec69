import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { t } from "@/domain/language/words";
import type { Category } from "@/domain/tools/category";
import { useIsSynced } from "@/hooks/use-company-view";

interface CategoryRowProps {
  category: Category;
  toolCount: number;
  onRename: () => void;
  onDelete: () => void;
}

export function CategoryRow({
  category: { id, name },
  toolCount,
  onRename,
  onDelete,
}: CategoryRowProps): ReactElement {
  const count = t("{{count}} tools", { count: toolCount, defaultValue_one: "{{count}} tool" });
  const isSynced = useIsSynced("categories", id);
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
          subtitle={count}
          action={
            <IconButton
              icon="delete-outline"
              label={t("Delete {{name}}", { name })}
              onPress={onDelete}
            />
          }
          onPress={onRename}
        />
      )}
    </Card>
  );
}
