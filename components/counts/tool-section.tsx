import { Fragment, type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";

const FIRST_ROWS = 20;

interface ToolSectionProps {
  label: string;
  tools: readonly Tool[];
  renderTool: (tool: Tool) => ReactElement;
  /** Goes under the rows. */
  children?: ReactNode;
}

/** One kind of difference. A long list starts cut short, so that the kinds below it can be reached. */
export function ToolSection({
  label,
  tools,
  renderTool,
  children,
}: ToolSectionProps): ReactElement | null {
  const [reach, setReach] = useState(FIRST_ROWS);
  if (tools.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {tools.slice(0, reach).map((tool) => (
          <Fragment key={tool.id}>{renderTool(tool)}</Fragment>
        ))}
        {tools.length > reach && (
          <Button
            label={t("Show more")}
            variant="link"
            size="medium"
            onPress={() => setReach(reach * 2)}
          />
        )}
      </RowGroup>
      {children}
    </Section>
  );
}
