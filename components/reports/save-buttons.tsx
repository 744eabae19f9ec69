import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useShareFile } from "@/components/ui/use-share-file";
import { t } from "@/domain/language/words";
import { PDF_CALL } from "@/domain/operations/pdf-reply";
import { fileSubjectOf, type OfficeReport, reportCsvOf } from "@/domain/reports/report";
import type { ReportRequest } from "@/domain/reports/request";
import { useCall } from "@/hooks/use-call";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

interface SaveButtonsProps {
  request: ReportRequest;
  report: OfficeReport;
}

export function SaveButtons({ request, report }: SaveButtonsProps): ReactElement {
  const call = useCall();
  const { isWide } = useLayout();
  const subject = fileSubjectOf(report);
  const csv = useShareFile("csv", subject, () => reportCsvOf(report));
  const pdf = useShareFile(
    "pdf",
    subject,
    async () => (await call("printReport", request, PDF_CALL)).pdf,
  );
  const look: Partial<ButtonProps> = isWide ? { size: "medium" } : { style: styles.half };

  return (
    <View style={styles.buttons}>
      <Button
        {...look}
        variant="tinted"
        label={t("Save CSV")}
        loading={csv.isRunning}
        onPress={() => void csv.run()}
      />
      <Button
        {...look}
        variant={isWide ? "tinted" : "primary"}
        label={t("Save PDF")}
        loading={pdf.isRunning}
        onPress={() => void pdf.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  half: { flex: 1 },
});
