import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatMoment } from "@/domain/language/dates";
import { destinationOf } from "@/domain/records/kinds/transfer";
import { type TimelineEntry, lateArrivalOf } from "@/domain/records/transfer-timeline";
import { useHolderName } from "@/hooks/use-company-view";
import { useMemberName } from "@/hooks/use-member-name";
import { radius, spacing, type Tone, tones } from "@/theme";

/** What became of a transfer on its way to the office. An ordinary one has no remarks. */
export function TransferRemarks({
  handOver,
  now,
}: {
  handOver: TimelineEntry;
  now: number;
}): ReactElement {
  const { transfer, crossed } = handOver;
  const memberName = useMemberName();
  const decider = transfer.decidedBy ? memberName(transfer.decidedBy) : "the office";
  const arrivedAt = lateArrivalOf(transfer);

  return (
    <>
      {transfer.state === "applied" && transfer.decidedBy !== null && (
        <Remark tone="green" icon="check-circle" title={`Confirmed by ${decider}`} />
      )}
      {transfer.state === "declined" && (
        <Remark tone="red" icon="block" title={`Declined by ${decider}`} text={transfer.reason} />
      )}
      {transfer.state === "withdrawn" && <Remark tone="grey" icon="undo" title="Withdrawn" />}
      {crossed && <Crossing {...crossed} />}
      {arrivedAt !== null && (
        <Remark
          tone="grey"
          icon="cloud-done"
          title="Synced late"
          text={`Reached the office: ${formatMoment(arrivedAt, now)}`}
        />
      )}
    </>
  );
}

function Crossing({ other, otherWas }: NonNullable<TimelineEntry["crossed"]>): ReactElement {
  const memberName = useMemberName();
  const nameOf = useHolderName();
  const to = destinationOf(other);
  const where = {
    member: `gone to ${memberName(to.id ?? "")}`,
    project: `gone to ${nameOf(to)}`,
    none: "been returned",
  }[to.type];
  const story =
    otherWas === "earlier"
      ? `The tool had already ${where}, but the phone that logged this hadn't heard.`
      : `The next hand-over was logged by ${memberName(other.byMemberId)} before word of this one got through.`;

  return (
    <Remark tone="amber" icon="shuffle" title="Crossed" text={`${story} The later one counts.`} />
  );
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
