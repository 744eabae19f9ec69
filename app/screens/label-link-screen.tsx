import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { AttachSheet } from "@/components/scan/attach-sheet";
import { CodeReadout } from "@/components/scan/code-readout";
import { NewCodeActions } from "@/components/scan/code-result-sheet";
import { FoundToolRow } from "@/components/scan/code-row";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { LoadingTools } from "@/components/tool-detail/missing-tool";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { soleMatchOf } from "@/domain/scanning/tray";
import { useCodeLookup } from "@/hooks/use-code-lookup";
import { useCompanyView } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";

/** Where a phone's own camera leads from a blank label. It gives way to the tool that has the label. */
export function LabelLinkScreen({ route, navigation }: ScreenProps<"LabelLink">): ReactElement {
  const code: ScannedCode = { text: route.params.number, source: "barcode", symbology: "qr" };
  const toast = useToast();
  const isFocused = useIsFocused();
  const isComplete = useCompanyView((view) => view.isComplete);
  const connection = useConnection();
  const lookUp = useCodeLookup();
  const [isAttaching, setAttaching] = useState(false);
  const found = lookUp(code.text);
  const toolId = soleMatchOf(found)?.id;

  useEffect(() => {
    if (toolId && isFocused) navigation.replace("ToolDetail", { toolId });
  }, [isFocused, navigation, toolId]);

  function content(): ReactElement {
    if (found.matches.length > 0) {
      return (
        <Section label={t("Pick the tool")}>
          <RowGroup>
            {found.matches.map((tool) => (
              <FoundToolRow
                key={tool.id}
                tool={tool}
                text={code.text}
                onPress={() => navigation.navigate("ToolDetail", { toolId: tool.id })}
              />
            ))}
          </RowGroup>
        </Section>
      );
    }
    if (!isComplete || connection === "connecting") return <LoadingTools />;
    return (
      <EmptyState
        illustration="noResults"
        title={t("No tool has this code")}
        text={t("The label may be unused, or on another company's tool.")}
      >
        <NewCodeActions
          code={code}
          onAdd={() => navigation.navigate("AddTool", { code: code.text, codeField: "tagCode" })}
          onAttach={() => setAttaching(true)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={t("Label")}>
      <CodeReadout code={code} />
      <NeedsSignal
        text={t("If this label was attached lately, its tool opens once you have a signal.")}
      />
      {content()}
      <AttachSheet
        code={isAttaching ? code : null}
        onAttached={() => {
          setAttaching(false);
          toast(t("Code attached"));
        }}
        onClose={() => setAttaching(false)}
      />
    </Screen>
  );
}
