import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EntryHeading } from "@/components/history/entry-heading";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { EntryOf } from "@/domain/records/history";
import { useHolderName, useMe } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

interface NoteCardProps {
  note: EntryOf<"note">;
  now: number;
  onDelete: () => void;
}

export function NoteCard({ note, now, onDelete }: NoteCardProps): ReactElement {
  const nameOf = useHolderName();
  const isMine = note.byMemberId === useMe().id;
  return (
    <>
      <EntryHeading
        title={nameOf({ type: "member", id: note.byMemberId })}
        lines={[formatMoment(note.orderedAt, now)]}
        state={note.state}
      >
        {isMine && (
          <IconButton
            icon="delete-outline"
            label={t("Delete note")}
            onPress={onDelete}
            style={styles.delete}
          />
        )}
      </EntryHeading>
      <Text selectable>{note.text}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  delete: { margin: -spacing.sm },
});
