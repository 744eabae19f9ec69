import type { ComponentProps, ReactElement } from "react";

import { Photo } from "@/components/photos/photo";
import { ListRow } from "@/components/ui/list-row";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";

interface ToolRowProps extends Partial<ComponentProps<typeof ListRow>> {
  tool: Tool;
}

/** A tool in a list: its photo, its name and the number that tells it from its namesakes. */
export function ToolRow({ tool, ...row }: ToolRowProps): ReactElement {
  return (
    <ListRow
      leading={<Photo photoKey={coverKeyOf(tool)} size={56} />}
      title={tool.name}
      subtitle={toolNumberOf(tool)}
      {...row}
    />
  );
}
