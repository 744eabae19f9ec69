import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheets/sheet";
import { tidyCode } from "@/domain/code-lookup";
import { isToolLink } from "@/domain/labels/label-links";
import { t } from "@/domain/language/words";
import { mayAttachTo } from "@/domain/scanning/attaching";
import { type ScannedCode, whyTooLong } from "@/domain/scanning/scanned-code";
import type { Tool } from "@/domain/tools/tool";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useCompanyView } from "@/hooks/use-company-view";
import { useServices } from "@/hooks/use-services";

import { CodeReadout } from "./code-readout";
import { FoundToolRow } from "./code-row";

interface NewCodeActionsProps {
  code: ScannedCode;
  onAdd: (code: ScannedCode) => void;
  onAttach: (code: ScannedCode) => void;
}

interface CodeResultSheetProps extends Omit<NewCodeActionsProps, "code"> {
  /** Null hides the sheet. */
  code: ScannedCode | null;
  onPick: (code: ScannedCode, tool: Tool) => void;
  onClose: () => void;
}

function titleOf(matchCount: number, isComplete: boolean): string {
  if (matchCount > 0)
    return t("{{count}} tools have this code", {
      count: matchCount,
      defaultValue_one: "{{count}} tool has this code",
    });
  return isComplete ? t("No tool has this code") : t("Still loading your tools");
}

/** For a code that does not lead to exactly one tool. It follows the tools as they load. */
export function CodeResultSheet({
  code,
  onPick,
  onClose,
  ...actions
}: CodeResultSheetProps): ReactElement {
  const { webUrl } = useServices().settings;
  const lookUp = useCodeLookup();
  const isComplete = useCompanyView((view) => view.isComplete);
  if (!code) return <Sheet visible={false} title="" onClose={onClose} />;

  const { matches, suggestions } = lookUp(code.text);
  const isMiss = matches.length === 0;
  // It names one tool for good, so it is not offered as a code for another.
  const isToolLabel = isToolLink(webUrl, tidyCode(code.text));
  const tools = isMiss ? suggestions : matches;
  return (
    <Sheet
      visible
      title={titleOf(matches.length, isComplete)}
      onClose={onClose}
      footer={isMiss && isComplete && !isToolLabel && <NewCodeActions code={code} {...actions} />}
    >
      <CodeReadout code={code} />
      {isMiss && isComplete && isToolLabel && (
        <Banner
          tone="amber"
          icon="qr-code-2"
          title={t("This label's tool isn't on this device")}
          text={t("It may be new, removed, or another company's.")}
        />
      )}
      {isMiss && !isComplete && (
        <Banner
          tone="blue"
          icon="cloud-download"
          text={t(
            "Not every tool is on this device yet. If one has this code, it shows here as soon as it loads.",
          )}
        />
      )}
      {tools.length > 0 && (
        <Section label={isMiss ? t("Is it one of these?") : t("Pick the tool")}>
          <RowGroup>
            {tools.map((tool) => (
              <FoundToolRow
                key={tool.id}
                tool={tool}
                text={code.text}
                onPress={() => onPick(code, tool)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}

export function NewCodeActions({ code, onAdd, onAttach }: NewCodeActionsProps): ReactElement {
  const mayAttach = useCompanyView(({ me, tools }) => tools.some((tool) => mayAttachTo(me, tool)));
  const problem = whyTooLong(code);
  if (problem) return <InlineError message={problem} />;

  return (
    <>
      <Button label={t("Add as new tool")} icon="add" onPress={() => onAdd(code)} />
      {mayAttach && (
        <Button
          label={t("Attach to an existing tool")}
          icon="link"
          variant="tinted"
          size="medium"
          onPress={() => onAttach(code)}
        />
      )}
    </>
  );
}
