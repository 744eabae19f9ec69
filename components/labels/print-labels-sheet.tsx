import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { NeedsSignal } from "@/components/sync/needs-signal";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { useShareFile } from "@/components/ui/use-share-file";
import { labelCountField, type LabelJob } from "@/domain/labels/label-job";
import { t } from "@/domain/language/words";
import { PDF_CALL, type PdfReply } from "@/domain/operations/pdf-reply";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";

import { LayoutFields } from "./layout-fields";
import { useLabelForm } from "./use-label-form";

interface PrintLabelsSheetProps {
  visible: boolean;
  tools: readonly Tool[] | "blank";
  onClose: () => void;
}

function titleFor(tools: PrintLabelsSheetProps["tools"]): string {
  if (tools === "blank") return t("Blank labels");
  return t("Print {{count}} labels", { count: tools.length, defaultValue_one: "Print a label" });
}

export function PrintLabelsSheet({ visible, tools, onClose }: PrintLabelsSheetProps): ReactElement {
  const call = useCall();
  const { control, handleSubmit } = useLabelForm();
  const typedCount = useWatch({ control, name: "blankCount" });
  const blankCount = labelCountField.catch(0).parse(Number(typedCount));
  const [pdf, setPdf] = useState("");
  const share = useShareFile("pdf", t("labels"), () => pdf);

  function askForPdf({ layout, blankCount: count }: LabelJob): Promise<PdfReply> {
    if (tools === "blank") return call("printBlankLabels", { count, layout }, PDF_CALL);
    return call("printToolLabels", { toolIds: tools.map(({ id }) => id), layout }, PDF_CALL);
  }

  const make = useAction(async (job: LabelJob) => {
    setPdf((await askForPdf(job)).pdf);
    onClose();
  });

  function shareOnceClosed(): void {
    if (pdf) void share.run();
    setPdf("");
    make.clearProblem();
  }

  return (
    <Sheet
      visible={visible}
      title={titleFor(tools)}
      loading={make.isRunning}
      onClose={onClose}
      onClosed={shareOnceClosed}
      footer={
        <>
          <InlineError message={make.problem?.message} />
          <Button
            label={t("Make the PDF")}
            icon="print"
            loading={make.isRunning}
            onPress={() => void handleSubmit((job) => make.run(job))()}
          />
        </>
      }
    >
      <NeedsSignal text={t("Making labels needs a signal.")} />
      {tools === "blank" && (
        <FormTextField
          control={control}
          name="blankCount"
          label={t("How many labels")}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
      <LayoutFields control={control} labelCount={tools === "blank" ? blankCount : tools.length} />
    </Sheet>
  );
}
