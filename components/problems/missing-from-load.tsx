import { type ReactElement, useState } from "react";

import { ToolRow } from "@/components/tool/tool-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheets/sheet";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";

import { FoundButton, FoundSheet } from "./found-sheet";

/** Says which missing tools a load leaves out. A tool that is marked found joins the load. */
export function MissingFromLoad({ tools }: { tools: readonly Tool[] }): ReactElement | null {
  const [isListOpen, setListOpen] = useState(false);
  const [asked, setAsked] = useState<readonly Tool[]>([]);
  const [first, second] = tools;
  if (!first) return null;

  function askAboutAll(): void {
    setListOpen(false);
    setAsked(tools);
  }

  return (
    <>
      <Banner
        tone="amber"
        icon="search-off"
        text={
          second
            ? t("{{count}} tools are missing, so they are left out.", {
                count: tools.length,
                defaultValue_one: "{{count}} tool is missing, so it is left out.",
              })
            : t("{{name}} is missing, so it is left out.", { name: first.name })
        }
        actionLabel={second ? t("Mark found") : t("Found it")}
        onPress={second ? () => setListOpen(true) : askAboutAll}
      />
      <Sheet
        visible={isListOpen}
        title={t("Missing tools")}
        footer={<Button label={t("Found them all")} onPress={askAboutAll} />}
        onClose={() => setListOpen(false)}
      >
        {tools.map((tool) => (
          <ToolRow key={tool.id} tool={tool} action={<FoundButton tool={tool} />} />
        ))}
      </Sheet>
      <FoundSheet tools={asked} onClose={() => setAsked([])} />
    </>
  );
}
