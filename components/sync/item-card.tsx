import { t } from "@/domain/language/words";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HOLDER_ICONS, PROJECT_ICONS } from "@/components/holders/holder-looks";
import { Photo } from "@/components/photos/photo";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatMoment } from "@/domain/language/dates";
import { subjectNameOf } from "@/domain/queue/pending-work";
import { photosOf, type QueueItem } from "@/domain/queue/queue-item";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

/** For the items that are not about a tool. */
const ICONS: Partial<Record<QueueItem["type"], IconName>> = {
  newPerson: HOLDER_ICONS.person,
  newCategory: "sell",
  count: "checklist",
};

interface ItemCardProps {
  item: QueueItem;
  title: string;
  /** Takes the place of the time and the count of photos. */
  status?: string;
  /** For an item with no photo of its own. */
  coverKey?: string | null;
  children?: ReactNode;
}

export function ItemCard({
  item,
  title,
  status,
  coverKey = null,
  children,
}: ItemCardProps): ReactElement {
  const [viewedItemId, setViewedItemId] = useState<string | null>(null);
  const when = formatMoment(item.capturedAt, useNow());
  const photoKeys = photosOf(item);
  const [firstPhoto] = photoKeys;
  const photoCount = t("{{count}} photos", {
    count: photoKeys.length,
    defaultValue_one: "{{count}} photo",
  });
  const icon = item.type === "newProject" ? PROJECT_ICONS[item.project.kind] : ICONS[item.type];
  const standIn = icon ? (
    <IconTile icon={icon} size={56} />
  ) : (
    <Photo photoKey={coverKey} size={56} />
  );

  return (
    <Card padding="tight">
      <View style={styles.summary}>
        {firstPhoto ? (
          <Touchable
            aria-label={t("View {{count}} photos of {{name}}", {
              count: photoKeys.length,
              name: subjectNameOf(item),
              defaultValue_one: "View {{count}} photo of {{name}}",
            })}
            onPress={() => setViewedItemId(item.id)}
          >
            <Photo photoKey={firstPhoto} size={56} />
          </Touchable>
        ) : (
          standIn
        )}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="label" tone="muted">
            {status ?? (firstPhoto ? `${when} · ${photoCount}` : when)}
          </Text>
        </View>
      </View>
      {children}
      <PhotoViewer
        photoKeys={photoKeys}
        openAt={viewedItemId === item.id ? 0 : null}
        title={subjectNameOf(item)}
        caption={when}
        onClose={() => setViewedItemId(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
