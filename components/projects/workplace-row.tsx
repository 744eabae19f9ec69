import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { holderIconOf } from "@/components/holders/holder-looks";
import { Divider } from "@/components/ui/divider";
import { ListRow } from "@/components/ui/list-row";
import { toHolder } from "@/domain/holders/holder";
import { useDirectory, useWhereabouts } from "@/hooks/use-company-view";

/** Under the person who holds a tool: the place where they have it. */
export function WorkplaceRow({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation();
  const directory = useDirectory();
  const whereaboutsOf = useWhereabouts();
  const place = toHolder("project", projectId);
  return (
    <>
      <Divider />
      <ListRow
        icon={holderIconOf(place, directory)}
        title={whereaboutsOf(place)}
        onPress={() => navigation.navigate("Project", { projectId })}
      />
    </>
  );
}
