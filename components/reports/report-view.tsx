import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { barsOf, type ReportRow } from "@/domain/reports/report";
import {
  REPORT_TITLES,
  type ReportAddress,
  type ReportKind,
  requestAt,
} from "@/domain/reports/request";
import { useToday } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { spacing, touch } from "@/theme";

import { CostTotals } from "./cost-totals";
import { FiguresCard } from "./figures-card";
import { NoRows } from "./no-rows";
import { ReportCards } from "./report-cards";
import { ReportChips } from "./report-chips";
import { ReportEnd, ReportHeadings, ReportLine } from "./report-rows";
import { SaveButtons } from "./save-buttons";
import { useReport } from "./use-report";

interface ReportViewProps {
  kind: ReportKind;
  address: ReportAddress;
  onChange: (address: ReportAddress) => void;
  /** Opens a holder's or a job's own report. */
  onOpen: (address: ReportAddress) => void;
}

export function ReportView({ kind, address, onChange, onOpen }: ReportViewProps): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const request = requestAt(kind, address, useToday());
  const answer = useReport(request);
  const report = answer.value?.rows.length ? answer.value : undefined;
  const bars = report ? barsOf(report) : null;
  const chips = <ReportChips kind={kind} address={address} onChange={onChange} />;
  const figures = !!report?.figures.length && <FiguresCard figures={report.figures} />;
  const saveButtons = report && <SaveButtons request={request} report={report} />;

  function openerOf({ toolId, holderId }: ReportRow): (() => void) | undefined {
    if (toolId) return () => navigation.navigate("ToolDetail", { toolId });
    return holderId ? () => onOpen({ ...address, holder: holderId }) : undefined;
  }

  const header = (
    <>
      {isWide && <CostTotals />}
      <SyncBanner />
      {isWide && <ReportCards current={kind} onPick={(picked) => onChange({ report: picked })} />}
      {isWide ? (
        <View style={styles.controls}>
          <View style={styles.chips}>{chips}</View>
          {figures}
          {saveButtons}
        </View>
      ) : (
        chips
      )}
      {!isWide && figures}
      {report && <ReportHeadings report={report} />}
    </>
  );

  return (
    <Screen
      body="list"
      width="grid"
      {...(isWide ? { hero: true } : { title: REPORT_TITLES[kind](), footer: saveButtons })}
    >
      <ScreenList
        data={report?.rows}
        renderItem={({ item, index }) =>
          report ? (
            <ReportLine
              report={report}
              row={item}
              bar={bars?.[index] ?? null}
              onOpen={openerOf(item)}
            />
          ) : null
        }
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <View style={styles.noRows}>
            <NoRows kind={kind} answer={answer} />
          </View>
        }
        ListFooterComponent={report && <ReportEnd report={report} hasBars={bars !== null} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  controls: {
    minHeight: touch.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  chips: { flex: 1 },
  noRows: { paddingTop: spacing.md },
});
