import type { ComponentProps, ReactElement } from "react";

import { ToolRow } from "@/components/tool/tool-row";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { codeFoundBy, tidyCode } from "@/domain/code-lookup";
import { describeHolders } from "@/domain/stock/amounts";
import { STATUS_LABELS, type Tool } from "@/domain/tools/tool";
import { describeCode } from "@/domain/tools/tool-number";
import { useCompanyView } from "@/hooks/use-company-view";

interface CodeRowProps extends Partial<ComponentProps<typeof ListRow>> {
  text: string;
}

/** A tool, with the code that it was found by and where it is. */
export function FoundToolRow({ tool, text, ...row }: CodeRowProps & { tool: Tool }): ReactElement {
  const holders = useCompanyView((view) => describeHolders(tool, view, view.me.id));
  const found = codeFoundBy(tool, text);
  const place = tool.status === "retired" ? STATUS_LABELS.retired() : holders;
  return (
    <ToolRow tool={tool} subtitle={found ? `${describeCode(found)} · ${place}` : place} {...row} />
  );
}

/** A code that leads to no one tool. */
export function LoneCodeRow({ text, tone = "grey", ...row }: CodeRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="tag" tone={tone} size={56} />}
      title={tidyCode(text)}
      {...row}
    />
  );
}
