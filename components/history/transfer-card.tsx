import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { MapLink } from "@/components/ui/map-link";
import { Text } from "@/components/ui/text";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { quantityOf } from "@/domain/records/kinds/transfer";
import type { TimelineEntry } from "@/domain/records/transfer-timeline";
import { describeStock } from "@/domain/stock/stock";
import { useMe, useTool } from "@/hooks/use-company-view";
import { colors, spacing } from "@/theme";

import { EntryHeading } from "./entry-heading";
import { type Album, EntryPhoto } from "./entry-photo";
import { TransferRemarks } from "./transfer-remarks";
import { useTransferWords } from "./use-transfer-words";

interface TransferCardProps {
  handOver: TimelineEntry;
  now: number;
  onView: (album: Album) => void;
  /** Left out when there are no earlier photos to compare with. */
  onCompare?: () => void;
}

export function TransferCard({
  handOver,
  now,
  onView,
  onCompare,
}: TransferCardProps): ReactElement {
  const navigation = useNavigation();
  const { photoKeys, comment, importedFrom, lat, lng, state, orderedAt } = handOver.transfer;
  const { route, workplace, when, who } = useTransferWords(now)(handOver);
  const quantity = quantityOf(handOver.transfer, useTool(handOver.transfer.toolId));
  const caption = [`${when} · ${who}`, comment].filter(Boolean).join("\n");
  const hasPlace = lat !== null && lng !== null;
  const mayAnswer = isAdmin(useMe()) && state === "pending";

  return (
    <>
      <EntryHeading
        title={route}
        lines={[quantity && describeStock(quantity), workplace, when, who].filter(
          (line) => line !== null,
        )}
        state={state}
      >
        <EntryPhoto
          album={{ photoKeys, recordedAt: orderedAt, title: route, caption }}
          label={t("Condition photo 1")}
          onView={onView}
        />
      </EntryHeading>
      {!!comment && (
        <Text tone="soft" selectable>
          {comment}
        </Text>
      )}
      {!!importedFrom && (
        <Text tone="soft">{t("Imported from {{fileName}}", { fileName: importedFrom })}</Text>
      )}
      <TransferRemarks handOver={handOver} now={now} />
      {mayAnswer && (
        <Button
          label={t("Answer the request")}
          variant="tinted"
          size="medium"
          onPress={() => navigation.navigate("Approvals")}
        />
      )}
      {(onCompare || hasPlace) && (
        <View style={styles.links}>
          {onCompare && (
            <Button
              label={t("Compare photos")}
              icon="compare"
              variant="link"
              size="medium"
              onPress={onCompare}
            />
          )}
          {hasPlace && <MapLink place={`${lat.toFixed(6)},${lng.toFixed(6)}`} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xxl,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
