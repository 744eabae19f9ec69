import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import type { FormDraft } from "@/components/drafts/use-draft";
import { PhotoField } from "@/components/photos/photo-field";
import { ToolRow } from "@/components/tool/tool-row";
import { StatusPill } from "@/components/tool/tool-status-pill";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { tidyCode } from "@/domain/code-lookup";
import { needsApproval } from "@/domain/company/permissions";
import type { Mends } from "@/domain/counts/count-items";
import { describeLastSeen } from "@/domain/counts/last-seen";
import { holderName, isGone } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import { disputeOf, missingReportOf } from "@/domain/tools/problems";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { useCompanyView, useDirectory, useWhereabouts } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

import { ToolCheckbox } from "./tool-checkbox";
import { ToolSection } from "./tool-section";
import type { CountState } from "./use-count";
import type { Ticking } from "./use-ticking";

interface Picks {
  hasAny: boolean;
  checkboxOf: (tool: Tool) => { checked: boolean; onPress: () => void };
  /** Null where there are too few tools to need it. */
  allButton: ReactElement | null;
}

function usePicks(
  control: Control<Mends>,
  name: "missingIds" | "moveIds",
  tools: readonly Tool[],
): Picks {
  const { value, onChange } = useController({ control, name }).field;
  const picked = new Set(value);
  const ids = tools.map(({ id }) => id);
  const hasAll = ids.every((id) => picked.has(id));

  return {
    hasAny: ids.some((id) => picked.has(id)),
    checkboxOf: ({ id }) => ({
      checked: picked.has(id),
      onPress: () =>
        onChange(picked.has(id) ? value.filter((other) => other !== id) : [...value, id]),
    }),
    allButton:
      ids.length > 2 ? (
        <Button
          label={hasAll ? t("Select none") : t("Select all")}
          variant="link"
          size="medium"
          onPress={() => onChange(hasAll ? [] : ids)}
        />
      ) : null,
  };
}

interface DifferenceProps {
  count: CountState;
  control: Control<Mends>;
}

function whyAway(tool: Tool, now: number): string {
  if (disputeOf(tool)) return t("Disputed");
  return tool.status === "in_service" ? t("In repair") : describeLastSeen(tool, now);
}

export function NotSeenTools({ count, control }: DifferenceProps): ReactElement {
  const now = useNow();
  const tools = count.notSeen.filter(({ stock }) => !stock);
  const picks = usePicks(
    control,
    "missingIds",
    tools.filter((tool) => !missingReportOf(tool)),
  );

  function renderTool(tool: Tool): ReactElement {
    const subtitle = sideBySide(toolNumberOf(tool), whyAway(tool, now));
    return missingReportOf(tool) ? (
      <ToolRow tool={tool} subtitle={subtitle} pill={<StatusPill status="missing" />} />
    ) : (
      <ToolCheckbox tool={tool} subtitle={subtitle} {...picks.checkboxOf(tool)} />
    );
  }

  return (
    <ToolSection label={t("Not seen · Mark as missing")} tools={tools} renderTool={renderTool}>
      {picks.allButton}
    </ToolSection>
  );
}

export function ExtraTools({
  count,
  control,
  draft,
}: DifferenceProps & { draft: FormDraft }): ReactElement {
  const directory = useDirectory();
  const whereabouts = useWhereabouts();
  const isRequest = useCompanyView(({ me, company }) => needsApproval(me, company));
  const tools = count.extra;
  const picks = usePicks(control, "moveIds", tools);
  const subtitleOf = (tool: Tool): string =>
    sideBySide(toolNumberOf(tool), t("Listed: {{where}}", { where: whereabouts(holderOf(tool)) }));

  if (isGone(count.holder, directory)) {
    return (
      <ToolSection
        label={t("Extra")}
        tools={tools}
        renderTool={(tool) => <ToolRow tool={tool} subtitle={subtitleOf(tool)} />}
      />
    );
  }
  return (
    <ToolSection
      label={t("Extra · Move to {{name}}", { name: holderName(count.holder, directory) })}
      tools={tools}
      renderTool={(tool) => (
        <ToolCheckbox tool={tool} subtitle={subtitleOf(tool)} {...picks.checkboxOf(tool)} />
      )}
    >
      {picks.allButton}
      {picks.hasAny && isRequest && (
        <Banner
          tone="amber"
          icon="hourglass-top"
          text={t("The holder changes once an admin confirms your request.")}
        />
      )}
      {picks.hasAny && (
        <PhotoField
          control={control}
          name="photoKeys"
          draft={draft}
          label={t("One photo for the move")}
          max={1}
        />
      )}
    </ToolSection>
  );
}

export function FoundTools({ count }: { count: CountState }): ReactElement {
  return (
    <ToolSection
      label={t("No longer missing")}
      tools={[...count.seen, ...count.extra].filter((tool) => !tool.stock && missingReportOf(tool))}
      renderTool={(tool) => <ToolRow tool={tool} />}
    />
  );
}

export function UnknownCodes({
  count,
  ticking,
}: {
  count: CountState;
  ticking: Ticking;
}): ReactElement | null {
  if (count.unknownCodes.length === 0) return null;
  return (
    <Section label={t("Unknown codes")}>
      <RowGroup>
        {count.unknownCodes.map(({ code }) => (
          <ListRow
            key={code.text}
            icon="qr-code"
            tone="amber"
            title={tidyCode(code.text)}
            subtitle={t("Add or attach it, or it is left out of the count")}
            onPress={() => ticking.ask({ about: "code", code })}
            action={
              <IconButton
                icon="close"
                label={t("Remove {{name}}", { name: tidyCode(code.text) })}
                onPress={() => ticking.forgetCode(code)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
