import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatDateInSentence, formatMoment, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { destinationOf } from "@/domain/records/kinds/transfer";
import { type TimelineEntry, lateArrivalOf } from "@/domain/records/transfer-timeline";
import { useHolderName, useMe } from "@/hooks/use-company-view";
import { radius, spacing, type Tone, tones } from "@/theme";

import { useByline } from "./use-byline";

/** What became of a transfer on its way to the office. An ordinary one has no remarks. */
export function TransferRemarks({
  handOver,
  now,
}: {
  handOver: TimelineEntry;
  now: number;
}): ReactElement {
  const { transfer, crossed } = handOver;
  const { decidedBy } = transfer;
  const bylineOf = useByline();
  const arrivedAt = lateArrivalOf(transfer);

  return (
    <>
      {transfer.state === "applied" && decidedBy !== null && (
        <Remark tone="green" icon="check-circle" title={bylineOf("confirmed", decidedBy)} />
      )}
      {transfer.state === "declined" && (
        <Remark
          tone="red"
          icon="block"
          title={decidedBy ? bylineOf("declined", decidedBy) : t("Declined by the office")}
          text={transfer.reason}
        />
      )}
      {transfer.state === "withdrawn" && <Remark tone="grey" icon="undo" title={t("Withdrawn")} />}
      {transfer.isCorrection && (
        <Remark
          tone="grey"
          icon="edit-location-alt"
          title={t("Correction")}
          text={t("The office changed the record. It was not a hand-over.")}
        />
      )}
      {transfer.backBy !== null && (
        <Remark
          tone="blue"
          icon="event"
          title={t("Lent until {{day}}", { day: formatDateInSentence(startOf(transfer.backBy)) })}
        />
      )}
      {crossed && <Crossing {...crossed} />}
      {arrivedAt !== null && (
        <Remark
          tone="grey"
          icon="cloud-done"
          title={t("Synced late")}
          text={t("Reached the office: {{moment}}", { moment: formatMoment(arrivedAt, now) })}
        />
      )}
    </>
  );
}

function Crossing({ other, otherWas }: NonNullable<TimelineEntry["crossed"]>): ReactElement {
  const me = useMe();
  const nameOf = useHolderName();

  function explain(): string {
    if (otherWas !== "earlier") {
      return other.byMemberId === me.id
        ? t(
            "The next hand-over was logged by you before word of this one got through. The later one counts.",
          )
        : t(
            "The next hand-over was logged by {{name}} before word of this one got through. The later one counts.",
            { name: nameOf({ type: "member", id: other.byMemberId }) },
          );
    }
    const to = destinationOf(other);
    if (to.type === "none") {
      return t(
        "The tool had already been returned, but the phone that logged this hadn't heard. The later one counts.",
      );
    }
    return to.id === me.id
      ? t(
          "The tool had already gone to you, but the phone that logged this hadn't heard. The later one counts.",
        )
      : t(
          "The tool had already gone to {{name}}, but the phone that logged this hadn't heard. The later one counts.",
          { name: nameOf(to) },
        );
  }

  return <Remark tone="amber" icon="shuffle" title={t("Crossed")} text={explain()} />;
}

interface RemarkProps {
  tone: Tone;
  icon: IconName;
  title: string;
  text?: string | null;
}

function Remark({ tone, icon, title, text }: RemarkProps): ReactElement {
  const { text: ink, fill } = tones[tone];
  return (
    <View style={[styles.remark, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={ink} />
      <View style={styles.words}>
        <Text variant="label" weight="semibold" color={ink}>
          {title}
        </Text>
        {!!text && (
          <Text variant="label" color={ink}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.small,
  },
  words: { flex: 1 },
});
