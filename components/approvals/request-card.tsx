import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { formatMoment } from "@/domain/language/dates";
import { destinationOf, originOf, type Transfer } from "@/domain/records/kinds/transfer";
import { standingOf } from "@/domain/records/requests";
import { useHolderName, useTool } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { DeclineSheet } from "./decline-sheet";
import { RequestPhotos } from "./request-photos";
import { StandingBanner } from "./standing-banner";
import { useRequestAnswer } from "./use-request-answer";

interface RequestCardProps {
  request: Transfer;
  heading?: string;
  /** Puts the photo beside the words, so that a wide list shows several requests at once. */
  sideBySide?: boolean;
}

export function RequestCard(props: RequestCardProps): ReactElement {
  // Lists reuse their cells, and one request's typed reason must never pass to the next.
  return <AnswerableRequest key={props.request.id} {...props} />;
}

function AnswerableRequest({ request, heading, sideBySide }: RequestCardProps): ReactElement {
  const navigation = useNavigation();
  const tool = useTool(request.toolId);
  const nameOf = useHolderName();
  const when = formatMoment(request.orderedAt, useNow());
  const answer = useRequestAnswer(request, useToast());

  const toolName = tool?.name ?? "A tool";
  const requester = nameOf({ type: "member", id: request.byMemberId });
  const isAnswered = answer.stage === "answered";
  const standing = tool ? standingOf(request, tool) : "asAsked";
  const isOvertaken = standing === "overtaken";

  return (
    <Card style={sideBySide && styles.row}>
      {!!heading && (
        <Text role="heading" aria-level={2} variant="heading">
          {heading}
        </Text>
      )}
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
          <Text>{`${nameOf(originOf(request))} → ${nameOf(destinationOf(request))}`}</Text>
          <Text variant="label" tone="muted">{`${requester} · ${when}`}</Text>
        </Touchable>
        {!!request.comment && <Text tone="soft">{`“${request.comment}”`}</Text>}
        {tool && <StandingBanner standing={standing} tool={tool} />}
        <InlineError message={answer.confirm.problem?.message} />
        <ButtonRow shares={isOvertaken ? "byLabel" : "equal"}>
          <Button
            label="Decline"
            variant="neutral"
            size="medium"
            disabled={isAnswered || answer.confirm.isRunning}
            onPress={answer.askForReason}
          />
          <Button
            label={isOvertaken ? "Add to history" : "Confirm"}
            size="medium"
            loading={answer.confirm.isRunning}
            disabled={isAnswered || standing === "retired"}
            onPress={() => void answer.confirm.run()}
          />
        </ButtonRow>
      </View>
      <DeclineSheet
        visible={answer.stage === "givingReason"}
        transferId={request.id}
        requester={requester}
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
