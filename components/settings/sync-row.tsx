import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useUnsentCount } from "@/components/sync/use-unsent-count";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { formatCount } from "@/domain/language/numbers";

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const count = useUnsentCount();
  const isAllSent = count === 0;
  return (
    <RowGroup>
      <ListRow
        icon={isAllSent ? "cloud-done" : "cloud-upload"}
        tone={isAllSent ? "green" : "amber"}
        title="Pending sync"
        value={isAllSent ? "All sent" : formatCount(count, "item")}
        onPress={() => navigation.navigate("PendingSync")}
      />
    </RowGroup>
  );
}
