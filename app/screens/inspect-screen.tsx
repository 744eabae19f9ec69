import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { InspectForm } from "@/components/inspect/inspect-form";
import { scheduledTypeSchema } from "@/domain/due/schedule";

export function InspectScreen({ route, navigation }: ScreenProps<"Inspect">): ReactElement {
  const { toolIds, type } = route.params;
  return (
    <InspectForm
      firstToolIds={toolIds}
      firstType={scheduledTypeSchema.catch("inspection").parse(type)}
      onSaved={() => navigation.goBack()}
    />
  );
}
