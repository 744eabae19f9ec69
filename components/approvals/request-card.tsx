import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { WarningPills } from "@/components/problems/hand-over-warnings";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { describeDueBack } from "@/domain/due/due-words";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import {
  destinationOf,
  originOf,
  quantityOf,
  type Transfer,
} from "@/domain/records/kinds/transfer";
import { stepOf, warningsOf } from "@/domain/records/requests";
import { describeRoute } from "@/domain/records/transfer-timeline";
import { describeStock } from "@/domain/stock/stock";
import { toolNumberOf } from "@/domain/tools/tool-number";
import {
  useCompanyView,
  useDirectory,
  useHolderName,
  useMe,
  useToday,
  useTool,
} from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { DeclineSheet } from "./decline-sheet";
import { RequestPhotos } from "./request-photos";
import { useRequestAnswer } from "./use-request-answer";
import { WarningBanner } from "./warning-banner";

interface RequestCardProps {
  request: Transfer;
  /** Puts the photo beside the words, so that a wide list shows several requests at once. */
  sideBySide?: boolean;
}

export function RequestCard(props: RequestCardProps): ReactElement {
  // Lists reuse their cells, and one request's typed reason must never pass to the next.
  return <AnswerableRequest key={props.request.id} {...props} />;
}

function AnswerableRequest({ request, sideBySide }: RequestCardProps): ReactElement {
  const navigation = useNavigation();
  const tool = useTool(request.toolId);
  const openRequests = useCompanyView((view) => view.requests);
  const directory = useDirectory();
  const me = useMe();
  const today = useToday();
  const nameOf = useHolderName();
  const when = formatMoment(request.orderedAt, useNow());
  const answer = useRequestAnswer(request, useToast());

  const toolName = tool?.name ?? t("A tool");
  const requester = nameOf({ type: "member", id: request.byMemberId });
  const isAnswered = answer.stage === "answered";
  const toolNumber = tool && toolNumberOf(tool);
  const quantity = quantityOf(request, tool);
  const warnings = tool ? warningsOf(request, tool, directory) : [];
  const isOvertaken = warnings.includes("overtaken");
  const step = tool && stepOf(request, tool, openRequests);
  const route = { from: step?.from ?? originOf(request), to: destinationOf(request) };

  return (
    <Card style={sideBySide && styles.row}>
      <View style={sideBySide && styles.sidePhoto}>
        <RequestPhotos
          photoKeys={request.photoKeys}
          recordedAt={request.orderedAt}
          title={toolName}
          caption={when}
        />
      </View>
      <View style={[styles.details, sideBySide && styles.fill]}>
        <Touchable
          role="link"
          pressedScale={0.99}
          style={styles.words}
          onPress={() => navigation.navigate("ToolDetail", { toolId: request.toolId })}
        >
          <Text variant="strong">{toolName}</Text>
          {!!toolNumber && (
            <Text variant="label" tone="muted">
              {toolNumber}
            </Text>
          )}
          {quantity && <Text weight="semibold">{describeStock(quantity)}</Text>}
          <Text>{describeRoute(route, directory, me.id)}</Text>
          <Text variant="label" tone="muted">{`${requester} · ${when}`}</Text>
          {request.backBy !== null && (
            <Text variant="label" tone="muted">
              {describeDueBack(request.backBy, today)}
            </Text>
          )}
        </Touchable>
        {step && step.count > 1 && (
          <Pill
            label={t("Step {{position}} of {{total}}", {
              position: step.position,
              total: step.count,
            })}
            tone="blue"
            dot={false}
          />
        )}
        {tool && <WarningPills tool={tool} />}
        {!!request.comment && <Text tone="soft">{`“${request.comment}”`}</Text>}
        {tool &&
          warnings.map((warning) => <WarningBanner key={warning} warning={warning} tool={tool} />)}
        <InlineError message={answer.confirm.problem?.message} />
        <ButtonRow shares={isOvertaken ? "byLabel" : "equal"}>
          <Button
            label={t("Decline")}
            variant="neutral"
            size="medium"
            disabled={isAnswered || answer.confirm.isRunning}
            onPress={answer.askForReason}
          />
          <Button
            label={isOvertaken ? t("Add to history") : t("Confirm")}
            size="medium"
            loading={answer.confirm.isRunning}
            disabled={isAnswered || warnings.includes("retired")}
            onPress={() => void answer.confirm.run()}
          />
        </ButtonRow>
      </View>
      <DeclineSheet
        visible={answer.stage === "givingReason"}
        transferId={request.id}
        requester={request.byMemberId === me.id ? null : requester}
        decline={answer.decline}
        onClose={answer.cancelDecline}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  sidePhoto: { width: 280 },
  details: { gap: spacing.md, justifyContent: "space-between" },
  fill: { flex: 1 },
  words: { gap: spacing.xxs },
});
