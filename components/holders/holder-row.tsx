import type { ReactElement, ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { Tool } from "@/domain/tool";
import { formatCount } from "@/domain/wording";

import { ToolStack } from "./tool-stack";

interface HolderRowProps {
  name: string;
  /** Follows the count of tools. */
  remark: string | null;
  leading: ReactNode;
  tools: readonly Tool[];
  onPress: () => void;
}

/** A member or a project in its tab's list. */
export function HolderRow({ name, remark, leading, tools, onPress }: HolderRowProps): ReactElement {
  const count = tools.length === 0 ? "No tools" : formatCount(tools.length, "tool");
  const facts = remark ? [count, remark] : [count];
  return (
    <Card padding="none">
      <ListRow
        aria-label={[name, ...facts].join(", ")}
        title={name}
        subtitle={facts.join(" · ")}
        leading={leading}
        trailing={<ToolStack tools={tools} />}
        onPress={onPress}
      />
    </Card>
  );
}
