import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { isAdmin } from "@/domain/company/permissions";
import { type Counting, countOwedSince } from "@/domain/counts/count-ask";
import { type CountedHolder, countingOf } from "@/domain/counts/saved-count";
import {
  type Directory,
  HOLDER_RULES,
  holderName,
  isGone,
  toHolder,
} from "@/domain/holders/holder";
import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useCompany, useDirectory, useIsSynced, useMe } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

import { AskForCountSheet, REPEAT_LABELS } from "./ask-for-count-sheet";
import { useIsCountOpen } from "./use-count";

function describeLastCount({ lastCount }: Counting, directory: Directory, now: number): string {
  if (!lastCount) return t("Not counted yet");
  return t("Last counted {{day}} by {{name}}", {
    day: formatDayInSentence(lastCount.at, now),
    name: holderName(toHolder("member", lastCount.byMemberId), directory),
  });
}

/** On a holder's page: starts or resumes a count, and says when the last was and who is to do the next. */
export function CountCard({ holder }: { holder: CountedHolder }): ReactElement {
  const navigation = useNavigation();
  const directory = useDirectory();
  const me = useMe();
  const { timeZone } = useCompany();
  const now = useNow();
  const isOpen = useIsCountOpen(holder);
  const isSynced = useIsSynced(HOLDER_RULES[holder.type].collection, holder.id);
  const [isAsking, setAsking] = useState(false);

  const counting = countingOf(holder, directory);
  const isActive = !isGone(holder, directory);
  const isOver =
    counting.countAsk?.repeat === "once" && countOwedSince(counting, now, timeZone) === null;
  const ask = (isActive && !isOver && counting.countAsk) || null;
  const asked = toHolder("member", ask?.memberId ?? null);
  const openAsk = isAdmin(me) && isSynced && isActive ? () => setAsking(true) : undefined;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="checklist"
          tone={isOpen ? "amber" : "blue"}
          title={isOpen ? t("Resume count") : t("Count")}
          subtitle={describeLastCount(counting, directory, now)}
          onPress={() => navigation.navigate("Count", { holderId: holder.id })}
          action={
            openAsk &&
            !ask && (
              <Button
                label={t("Ask")}
                aria-label={t("Ask for a count")}
                variant="tinted"
                size="medium"
                onPress={openAsk}
              />
            )
          }
        />
        {ask && (
          <ListRow
            icon="event-repeat"
            tone="grey"
            title={t("{{name}} is asked to count", { name: holderName(asked, directory) })}
            subtitle={
              isGone(asked, directory) ? t("No longer in the crew") : REPEAT_LABELS[ask.repeat]()
            }
            onPress={openAsk}
          />
        )}
      </RowGroup>
      <AskForCountSheet
        visible={isAsking}
        holder={holder}
        ask={ask}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
