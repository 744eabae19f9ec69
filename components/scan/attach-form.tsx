import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { InlineError } from "@/components/ui/inline-error";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { attachableFieldsOf } from "@/domain/scanning/attaching";
import { freeFieldFor, type ScannedCode } from "@/domain/scanning/scanned-code";
import { CODE_LABELS } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { shortenCode } from "@/domain/tools/tool-number";
import { useMe } from "@/hooks/use-company-view";

import { CodeReadout } from "./code-readout";
import type { AttachCode } from "./use-attach-code";

interface AttachFormProps {
  code: ScannedCode;
  tool: Tool;
  attach: AttachCode;
  onBack: () => void;
}

export function AttachForm({ code, tool, attach, onBack }: AttachFormProps): ReactElement {
  const fields = attachableFieldsOf(useMe(), tool);
  const [chosen, setChosen] = useState(fields.length > 1 ? freeFieldFor(code, tool) : "tagCode");

  return (
    <>
      <CodeReadout code={code} />
      <Section label={t("Save it as")}>
        <RowGroup>
          {fields.map((field) => (
            <ListRow
              key={field}
              title={CODE_LABELS[field]()}
              subtitle={
                tool[field]
                  ? t("Replaces {{code}}", { code: shortenCode(tool[field]) })
                  : t("Not set")
              }
              checked={field === chosen}
              onPress={() => setChosen(field)}
            />
          ))}
        </RowGroup>
      </Section>
      <InlineError message={attach.problem?.message} />
      <ButtonRow>
        <Button label={t("Back")} variant="neutral" disabled={attach.isRunning} onPress={onBack} />
        <Button
          label={t("Attach")}
          disabled={chosen === null}
          loading={attach.isRunning}
          onPress={() => chosen && attach.run(tool, { field: chosen, code: tidyCode(code.text) })}
        />
      </ButtonRow>
    </>
  );
}
