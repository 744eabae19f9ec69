import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import type { PlateSerial } from "@/domain/scanning/plate-text";
import { soleMatchOf } from "@/domain/scanning/tray";
import { useCodeLookup } from "@/hooks/use-code-lookup";

import { FoundToolRow, LoneCodeRow } from "./code-row";

interface PlateSheetProps {
  /** Null hides the sheet. */
  serials: PlateSerial[] | null;
  onPick: (text: string) => void;
  onType: () => void;
  onClose: () => void;
}

export function PlateSheet({ serials, onPick, onType, onClose }: PlateSheetProps): ReactElement {
  const lookUp = useCodeLookup();
  const rows = (serials ?? []).map(({ text, isHeaded }) => {
    const tool = soleMatchOf(lookUp(text));
    const row = { text, onPress: () => onPick(text) };
    if (tool) return <FoundToolRow key={text} tool={tool} {...row} />;
    return (
      <LoneCodeRow key={text} subtitle={isHeaded ? t("Marked as the serial") : null} {...row} />
    );
  });

  return (
    <Sheet
      visible={serials !== null}
      title={rows.length > 0 ? t("Pick the serial number") : t("No serial number found")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("Try again")} icon="photo-camera" variant="tinted" onPress={onClose} />
          <Button label={t("Type it instead")} variant="neutral" size="medium" onPress={onType} />
        </>
      }
    >
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text tone="soft">
          {t(
            "Wipe the plate, fill the frame with it and hold still. The torch helps with stamped numbers.",
          )}
        </Text>
      )}
    </Sheet>
  );
}
