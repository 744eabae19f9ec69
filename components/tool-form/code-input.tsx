import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { CodeScannerModal } from "@/components/scan/code-scanner-modal";
import { ToolRow } from "@/components/tool/tool-row";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { IconButton } from "@/components/ui/icon-button";
import { isRetailBarcode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { CODE_LABELS, type CodeField } from "@/domain/tools/codes";
import { holderOf, STATUS_LABELS, type Tool } from "@/domain/tools/tool";
import { useHolderName } from "@/hooks/use-company-view";

import type { ToolForm } from "./use-tool-form";

export function retailBarcodeHint(): string {
  return t(
    "This is a shop's barcode, and every such tool carries the same one. A serial number tells them apart.",
  );
}

const WORDS: Record<CodeField, () => { placeholder: string; scan: string; taken: string }> = {
  serialNumber: () => ({
    placeholder: t("From the maker's plate"),
    scan: t("Scan serial number"),
    taken: t("Another tool already has this serial number."),
  }),
  internalNumber: () => ({
    placeholder: t("Your own number for it"),
    scan: t("Scan internal number"),
    taken: t("Another tool already has this internal number."),
  }),
  tagCode: () => ({
    placeholder: t("Any barcode or QR label"),
    scan: t("Scan tag code"),
    taken: t("Another tool already has this tag code."),
  }),
};

interface CodeInputProps extends Pick<ToolForm, "form" | "draft" | "ownerOf" | "lookalikeOf"> {
  field: CodeField;
}

export function CodeInput({
  field,
  form,
  draft,
  ownerOf,
  lookalikeOf,
}: CodeInputProps): ReactElement {
  const [isScanning, setScanning] = useState(false);
  const code = useWatch({ control: form.control, name: field }) ?? "";
  const owner = ownerOf({ field, code });
  const otherTool = owner ?? lookalikeOf({ field, code });
  const retailHint = isRetailBarcode(code) ? retailBarcodeHint() : undefined;
  const words = WORDS[field]();

  function scan(): void {
    // iOS ends the app if the camera has to be allowed in Settings.
    void draft.keep();
    setScanning(true);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name={field}
        label={CODE_LABELS[field]()}
        placeholder={words.placeholder}
        hint={
          otherTool && !owner ? t("A scan of this code also finds the tool below.") : retailHint
        }
        error={owner && words.taken}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<IconButton icon="qr-code-scanner" label={words.scan} onPress={scan} />}
      />
      {otherTool && <OtherToolCard tool={otherTool} />}
      <CodeScannerModal
        visible={isScanning}
        field={field}
        onScanned={(scanned) =>
          form.setValue(field, scanned, { shouldDirty: true, shouldValidate: true })
        }
        onClose={() => setScanning(false)}
      />
    </>
  );
}

function OtherToolCard({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const holderName = useHolderName();
  return (
    <Card padding="none">
      <ToolRow
        tool={tool}
        subtitle={tool.status === "retired" ? STATUS_LABELS.retired() : holderName(holderOf(tool))}
        onPress={() => navigation.navigate("ToolDetail", { toolId: tool.id })}
      />
    </Card>
  );
}
