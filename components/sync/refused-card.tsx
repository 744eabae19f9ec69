import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SendWithoutPhoto } from "@/components/problems/send-without-photo";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import type { Refusal } from "@/domain/queue/refusal";
import { useRefusalText } from "./use-refusal-text";
import { t } from "@/domain/language/words";
import {
  correctionFormOf,
  discardWarning,
  discardQuestionOf,
  typedTextOf,
} from "@/domain/queue/pending-work";
import type { QueueItem } from "@/domain/queue/queue-item";
import { useAction } from "@/hooks/use-action";
import { useTool } from "@/hooks/use-company-view";
import { useQueue, useQueueActions } from "@/hooks/use-outbox";

import { DiscardButton } from "./discard-button";
import { ExistingToolOffer } from "./existing-tool-offer";
import { QueuedCard } from "./queued-card";

interface RefusedCardProps {
  item: QueueItem;
  problem: Refusal;
}

export function RefusedCard({ item, problem }: RefusedCardProps): ReactElement {
  const actions = useQueueActions();
  const navigation = useNavigation();
  const existing = useTool(problem.toolId ?? null);
  const warning = useQueue(({ items }) => discardWarning(item, items));
  const retry = useAction(() => actions.retry(item));
  const form = correctionFormOf(item, problem);
  const reason = useRefusalText(item);
  const typed = typedTextOf(item);
  const check = item.type === "record" && item.record.kind === "check" ? item.record : null;

  return (
    <QueuedCard item={item}>
      {!!typed && <Text tone="soft" selectable>{`“${typed}”`}</Text>}
      {check && problem.code === "bad-photo" ? (
        <SendWithoutPhoto itemId={item.id} check={check} />
      ) : (
        <InlineError message={retry.problem?.message ?? reason} />
      )}
      {item.type === "newTool" && existing && <ExistingToolOffer item={item} existing={existing} />}
      {problem.code === "tool-limit" && (
        <Button
          label={t("See the plan")}
          size="medium"
          onPress={() => navigation.navigate("Plan", { blocked: "tool" })}
        />
      )}
      {form && (
        <Button
          label={problem.code === "code-taken" ? t("Change the code") : t("Correct")}
          variant={existing ? "tinted" : "primary"}
          size="medium"
          onPress={() => navigation.dispatch(StackActions.push(form.name, form.params))}
        />
      )}
      <ButtonRow>
        <DiscardButton
          question={discardQuestionOf(item)}
          warning={warning}
          onDiscard={() => actions.discard(item)}
        />
        <Button
          label={t("Try again")}
          variant="tinted"
          size="medium"
          loading={retry.isRunning}
          onPress={() => void retry.run()}
        />
      </ButtonRow>
    </QueuedCard>
  );
}
