import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";
import { describeLastSeen, wasSeenApartFromItsMove } from "@/domain/counts/last-seen";
import { holderName } from "@/domain/holders/holder";
import type { Tool } from "@/domain/tools/tool";
import { useDirectory } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

export function LastSeen({ tool }: { tool: Tool }): ReactElement | null {
  const directory = useDirectory();
  const now = useNow();
  if (!wasSeenApartFromItsMove(tool)) return null;
  return (
    <Text variant="label" tone="muted">
      {describeLastSeen(tool, now, (id) => holderName({ type: "member", id }, directory))}
    </Text>
  );
}
