import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { PhotoViewer } from "@/components/photos/photo-viewer";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import type { UnreadableItem } from "@/domain/queue/queue-item";
import { spacing } from "@/theme";

import { DiscardButton } from "./discard-button";

interface UnreadableCardProps {
  item: UnreadableItem;
  toolName?: string;
  onDiscard: () => Promise<void>;
  /** The way to do the work again. */
  children?: ReactNode;
}

export function UnreadableCard({
  item,
  toolName,
  onDiscard,
  children,
}: UnreadableCardProps): ReactElement {
  const [viewed, setViewed] = useState<number | null>(null);
  const title = item.isTransfer ? t("This transfer can't be read") : t("This item can't be read");

  return (
    <Card padding="tight">
      <View>
        <Text variant="strong">{title}</Text>
        {!!toolName && <Text>{toolName}</Text>}
        <Text variant="label" tone="muted">
          {t("Its file is damaged, so the office may not have it.")}
        </Text>
      </View>
      {item.photoKeys.length > 0 && (
        <View style={styles.photos}>
          {item.photoKeys.map((key, index) => (
            <Touchable
              key={key}
              aria-label={t("View saved photo {{number}}", { number: index + 1 })}
              onPress={() => setViewed(index)}
            >
              <Photo photoKey={key} size={56} />
            </Touchable>
          ))}
        </View>
      )}
      {children}
      <DiscardButton
        question={t("Discard this item?")}
        warning={t("It will be deleted from this device, with any photos. This can't be undone.")}
        onDiscard={onDiscard}
      />
      <PhotoViewer
        photoKeys={item.photoKeys}
        openAt={viewed}
        title={toolName ?? title}
        onClose={() => setViewed(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
