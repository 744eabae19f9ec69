import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { HandOverCamera } from "@/components/transfer/take-or-return";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { MapLink } from "@/components/ui/map-link";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { isAdmin } from "@/domain/company/permissions";
import { holderName, toHolder } from "@/domain/holders/holder";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { describeRoute } from "@/domain/records/transfer-timeline";
import { describeDispute } from "@/domain/to-do/kinds/problems";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import { disputeOf } from "@/domain/tools/problems";
import { type HandedTool, wasHandedOver } from "@/domain/tools/receipt";
import { holderOf, type Tool } from "@/domain/tools/tool";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { useAnswer } from "./use-answer";

/** The photo, people, time and place of the tool's last hand-over. */
export function HandOverProof({ tool }: { tool: HandedTool }): ReactElement {
  const directory = useDirectory();
  const me = useMe();
  const [isViewing, setViewing] = useState(false);
  const { photoKey, orderedAt, byMemberId, location } = tool.lastTransfer;
  const route = describeRoute(
    { from: toHolder("member", byMemberId), to: holderOf(tool) },
    directory,
    me.id,
  );
  const when = formatMoment(orderedAt, useNow());

  return (
    <View style={styles.proof}>
      <Touchable aria-label={t("View the hand-over photo")} onPress={() => setViewing(true)}>
        <Photo photoKey={photoKey} recordedAt={orderedAt} size={96} />
      </Touchable>
      <View style={styles.facts}>
        <Text variant="strong">{route}</Text>
        <Text variant="label" tone="muted">
          {sideBySide(when, tool.atId && holderName(toHolder("project", tool.atId), directory))}
        </Text>
        {location ? (
          <MapLink place={`${location.lat},${location.lng}`} />
        ) : (
          <Text variant="label" tone="muted">
            {t("The phone noted no place.")}
          </Text>
        )}
      </View>
      <PhotoViewer
        photoKeys={photoKey ? [photoKey] : []}
        recordedAt={orderedAt}
        openAt={isViewing ? 0 : null}
        title={route}
        caption={when}
        onClose={() => setViewing(false)}
      />
    </View>
  );
}

export function CorrectButton({ tools }: { tools: readonly Tool[] }): ReactElement {
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate("CorrectHolder", { toolIds: tools.map(({ id }) => id) });
  return <Button label={t("Correct")} variant="tinted" size="medium" onPress={open} />;
}

/** The receiver finds it after all, the giver takes it back, or the office corrects its holder. */
export function SettleButtons({ tool }: { tool: HandedTool }): ReactElement {
  const me = useMe();
  const answer = useAnswer();
  const [isTakingBack, setTakingBack] = useState(false);
  const look = { variant: "tinted", size: "medium" } as const;
  return (
    <>
      <InlineError message={answer.problem?.message} />
      {tool.holderId === me.id && (
        <Button
          {...look}
          label={t("I have it")}
          loading={answer.isRunning}
          onPress={() => void answer.run([{ tool, result: "here" }])}
        />
      )}
      {tool.lastTransfer.byMemberId === me.id && (
        <Button {...look} label={t("Take it back")} onPress={() => setTakingBack(true)} />
      )}
      {isAdmin(me) && <CorrectButton tools={[tool]} />}
      {isTakingBack && (
        <HandOverCamera
          tool={tool}
          from={holderOf(tool)}
          to={toHolder("member", me.id)}
          onClose={() => setTakingBack(false)}
        />
      )}
    </>
  );
}

/** For a tool's page. It is empty unless the last hand-over is disputed. */
export function DisputeCard({ tool }: { tool: Tool }): ReactElement | null {
  const directory = useDirectory();
  const me = useMe();
  const now = useNow();
  const dispute = disputeOf(tool);
  if (!dispute || !wasHandedOver(tool) || tool.status === "retired") return null;
  return (
    <Card padding="tight">
      <Banner
        tone="red"
        icon="help-outline"
        title={describeDispute(dispute, { ...directory, me })}
        text={formatMoment(dispute.at, now)}
      />
      <HandOverProof tool={tool} />
      <SettleButtons tool={tool} />
    </Card>
  );
}

const styles = StyleSheet.create({
  proof: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  facts: { flex: 1, alignItems: "flex-start" },
});
