import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { formatCount } from "@/domain/language/numbers";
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
  const count = formatCount(toolCount, "tool");
  const isSynced = useIsSynced("categories", id);
  return (
    <Card padding="none">
      {!isSynced ? (
        <ListRow icon="sell" tone="amber" title={name} subtitle={`${count} · Pending sync`} />
      ) : (
        <ListRow
          aria-label={`Rename ${name}, ${count}`}
          icon="sell"
          title={name}
          subtitle={count}
          action={<IconButton icon="delete-outline" label={`Delete ${name}`} onPress={onDelete} />}
          onPress={onRename}
        />
      )}
    </Card>
  );
}
