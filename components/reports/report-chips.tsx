import { type ReactElement, useState } from "react";

import { DateRangeSheet } from "@/components/activity/date-range-sheet";
import { ChoiceChip } from "@/components/inventory/choice-chip";
import { HolderChips } from "@/components/inventory/holder-chips";
import { projectOptions } from "@/components/tool/picker-options";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { findHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import {
  daysAt,
  describeDayRange,
  type Period,
  periodAt,
  periodSchema,
  REPORT_TITLES,
  type ReportAddress,
  type ReportKind,
  type ServiceGrouping,
  serviceGroupingSchema,
} from "@/domain/reports/request";
import { groupedBy } from "@/domain/reports/table";
import { toolCountText } from "@/domain/tools/tool";
import { useCompanyView, useDirectory, useToday } from "@/hooks/use-company-view";

const PERIOD_LABELS: Record<Period, () => string> = {
  "this-month": () => t("This month"),
  "last-month": () => t("Last month"),
  "this-year": () => t("This year"),
};

const GROUPING_LABELS: Record<ServiceGrouping, () => string> = {
  tool: () => t("By tool"),
  category: () => t("By category"),
  month: () => t("By month"),
};

interface ChipsProps {
  address: ReportAddress;
  onChange: (address: ReportAddress) => void;
}

/** What there is to choose about a report. */
export function ReportChips({
  kind,
  ...props
}: ChipsProps & { kind: ReportKind }): ReactElement | null {
  if (kind === "inspections") return null;
  return (
    <ChipRow>
      {kind === "holders" && <SheetChips {...props} />}
      {kind === "jobs" && <JobChip {...props} />}
      {kind === "service" && <GroupingChip {...props} />}
      {(kind === "jobs" || kind === "service") && <PeriodChips {...props} />}
      {kind === "loss" && <CaseChip {...props} />}
    </ChipRow>
  );
}

function SheetChips({ address, onChange }: ChipsProps): ReactElement {
  const directory = useDirectory();
  return (
    <HolderChips
      value={(address.holder && findHolder(address.holder, directory)) || null}
      onChange={(holder) => onChange({ ...address, holder: holder?.id ?? undefined })}
    />
  );
}

function JobChip({ address, onChange }: ChipsProps): ReactElement {
  const { projects } = useDirectory();
  return (
    <ChoiceChip
      label={t("Job")}
      any={{ label: t("Every job"), icon: "apartment", tone: "grey" }}
      options={projectOptions([...projects.values()].filter(({ kind }) => kind === "job"))}
      value={address.holder ?? null}
      onChange={(id) => onChange({ ...address, holder: id ?? undefined })}
    />
  );
}

function GroupingChip({ address, onChange }: ChipsProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { by = "tool" } = address;
  return (
    <>
      <Chip dropdown label={GROUPING_LABELS[by]()} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={REPORT_TITLES.service()}
        options={serviceGroupingSchema.options.map((value) => ({
          value,
          label: GROUPING_LABELS[value](),
        }))}
        value={by}
        onSelect={(picked) => onChange({ ...address, by: picked })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function PeriodChips({ address, onChange }: ChipsProps): ReactElement {
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const { report, holder, by } = address;
  const current = periodAt(address);
  const days = daysAt(address, today);
  return (
    <>
      {periodSchema.options.map((period) => (
        <Chip
          key={period}
          label={PERIOD_LABELS[period]()}
          selected={period === current}
          onPress={() => onChange({ report, holder, by, period })}
        />
      ))}
      <Chip
        dropdown
        label={current ? t("Dates") : describeDayRange(days)}
        selected={!current}
        onPress={() => setPicking(true)}
      />
      <DateRangeSheet
        visible={isPicking}
        range={days}
        today={today}
        onPick={(range) => onChange({ report, holder, by, ...range })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function CaseChip({ address, onChange }: ChipsProps): ReactElement {
  const tools = useCompanyView((view) => view.tools);
  const cases = [...groupedBy(tools, ({ retirement }) => retirement?.loss?.caseNumber)];
  return (
    <ChoiceChip
      label={address.toolIds ? t("Selected tools") : t("Case")}
      any={{ label: t("Everything lost or stolen") }}
      options={cases.flatMap(([caseNumber, lost]) =>
        caseNumber
          ? {
              value: caseNumber,
              label: t("Case {{caseNumber}}", { caseNumber }),
              subtitle: toolCountText(lost.length),
            }
          : [],
      )}
      value={address.case ?? null}
      onChange={(caseNumber) => onChange({ report: "loss", case: caseNumber ?? undefined })}
    />
  );
}
