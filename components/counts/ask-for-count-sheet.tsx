import { type ReactElement, useState } from "react";

import { NeedsSignal } from "@/components/sync/needs-signal";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { Sheet } from "@/components/ui/sheets/sheet";
import { AppError } from "@/domain/app-error";
import { type CountAsk, type Repeat, repeatSchema } from "@/domain/counts/count-ask";
import type { CountedHolder } from "@/domain/counts/saved-count";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useDirectory } from "@/hooks/use-company-view";

export const REPEAT_LABELS: Record<Repeat, () => string> = {
  once: () => t("Once"),
  weekly: () => t("Every week"),
  monthly: () => t("Every month"),
};

interface AskForCountSheetProps {
  visible: boolean;
  holder: CountedHolder;
  /** The ask that stands now. */
  ask: CountAsk | null;
  onClose: () => void;
}

export function AskForCountSheet({
  visible,
  holder,
  ask,
  onClose,
}: AskForCountSheetProps): ReactElement {
  const call = useCall();
  const { members } = useDirectory();
  const [chosen, setChosen] = useState<Partial<CountAsk>>({});

  const crew = [...members.values()]
    .filter(({ active }) => active)
    .sort((a, b) => a.name.localeCompare(b.name));
  const repeat = chosen.repeat ?? ask?.repeat ?? "once";
  // A member is the likeliest to count their own tools.
  const member = crew.find(({ id }) => id === (chosen.memberId ?? ask?.memberId ?? holder.id));

  const send = useAction(async () => {
    if (!member) throw new AppError("invalid", t("Choose who should count."));
    await call("askForCount", { holder, ask: { memberId: member.id, repeat } });
    onClose();
  });
  const stop = useAction(async () => {
    await call("askForCount", { holder, ask: null });
    onClose();
  });

  function reset(): void {
    setChosen({});
    send.clearProblem();
    stop.clearProblem();
  }

  return (
    <Sheet
      visible={visible}
      title={t("Ask for a count")}
      loading={send.isRunning || stop.isRunning}
      onClose={onClose}
      onClosed={reset}
      footer={
        <>
          <InlineError message={(send.problem ?? stop.problem)?.message} />
          <Button
            label={t("Put it on their To do")}
            loading={send.isRunning}
            onPress={() => void send.run()}
          />
          {ask && (
            <Button
              label={t("Stop asking")}
              variant="dangerQuiet"
              size="medium"
              loading={stop.isRunning}
              onPress={() => void stop.run()}
            />
          )}
        </>
      }
    >
      <NeedsSignal text={t("You need a signal to ask for a count.")} />
      <SegmentedTabs
        options={repeatSchema.options.map((value) => ({ value, label: REPEAT_LABELS[value]() }))}
        value={repeat}
        onChange={(next) => setChosen({ ...chosen, repeat: next })}
      />
      <Section label={t("Who counts")}>
        <RowGroup>
          {crew.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              checked={id === member?.id}
              onPress={() => setChosen({ ...chosen, memberId: id })}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
