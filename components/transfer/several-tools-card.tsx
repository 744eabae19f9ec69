import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { FlatList, StyleSheet, View } from "react-native";

import type { FormDraft } from "@/components/drafts/use-draft";
import { Photo } from "@/components/photos/photo";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { colors, spacing } from "@/theme";

import { ToolPhotoRow } from "./tool-photo-row";
import type { HandOverForm } from "./use-transfer-form";

const COVERS_SHOWN = 3;

interface SeveralToolsCardProps {
  tools: readonly Tool[];
  form: HandOverForm;
  draft: FormDraft;
}

/** Stays one row tall for hundreds of tools. The list opens over the form. */
export function SeveralToolsCard({ tools, form, draft }: SeveralToolsCardProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const toolPhotos = useWatch({ control: form.control, name: "toolPhotos" });
  const closeUps = tools.filter(({ id }) => toolPhotos[id]?.length).length;
  const title = t("{{count}} tools", { count: tools.length, defaultValue_one: "{{count}} tool" });

  return (
    <Card padding="none">
      <ListRow
        title={title}
        subtitle={
          closeUps > 0
            ? t("{{count}} close-ups", { count: closeUps, defaultValue_one: "{{count}} close-up" })
            : t("See all or add a photo of one")
        }
        leading={
          <View style={styles.covers}>
            {tools.slice(0, COVERS_SHOWN).map((tool, index) => (
              <Photo
                key={tool.id}
                photoKey={coverKeyOf(tool)}
                size={56}
                style={[styles.cover, index > 0 && styles.tucked, { zIndex: COVERS_SHOWN - index }]}
              />
            ))}
          </View>
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        scroll={false}
        footer={<Button label={t("Done")} onPress={() => setOpen(false)} />}
        onClose={() => setOpen(false)}
      >
        <Text tone="soft" style={styles.advice}>
          {t("Each tool gets the group photo. Add a close-up of any that is damaged.")}
        </Text>
        <FlatList
          data={tools}
          extraData={toolPhotos}
          keyExtractor={({ id }) => id}
          style={styles.list}
          contentContainerStyle={styles.rows}
          renderItem={({ item: tool }) => (
            <ToolPhotoRow
              tool={tool}
              draft={draft}
              photos={{
                name: `toolPhotos.${tool.id}`,
                value: toolPhotos[tool.id] ?? [],
                onChange: (keys) =>
                  form.setValue(`toolPhotos.${tool.id}`, keys, { shouldDirty: true }),
              }}
            />
          )}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: "row" },
  cover: { borderWidth: 2, borderColor: colors.card },
  tucked: { marginLeft: -spacing.xxxl },
  advice: { paddingHorizontal: spacing.xl },
  list: { marginVertical: spacing.sm },
  rows: { paddingHorizontal: spacing.sm },
});
