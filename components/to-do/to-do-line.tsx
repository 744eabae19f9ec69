import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Button, type ButtonProps } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { describeRow, type ToDoRow } from "@/domain/to-do/to-do";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { useToDoContext } from "@/hooks/use-to-do";
import { spacing, type Tone } from "@/theme";

const PICTURE_SIZE = 52;
/** With less room than this for the picture and words, the buttons go under them. */
const LEAST_WORDS_WIDTH = 230;

interface ToDoLineProps {
  row: ToDoRow;
  /** A tool's photo, or an icon. */
  picture: Tool | { icon: IconName; tone: Tone };
  pill?: ReactNode;
  onPress: () => void;
  /** The `LineButton`s that end the row. */
  children?: ReactNode;
}

/** A space that doesn't break keeps a tool's number on the line of its "No.". */
function withNumberKeptWhole(title: string): string {
  return title.replace(/ (?=\d+$)/, "\u00A0");
}

/** How most kinds of row are drawn. */
export function ToDoLine({ row, picture, pill, onPress, children }: ToDoLineProps): ReactElement {
  const { title, detail } = describeRow(row, useToDoContext());
  const leading =
    "icon" in picture ? (
      <IconTile {...picture} size={PICTURE_SIZE} />
    ) : (
      <Photo photoKey={coverKeyOf(picture)} size={PICTURE_SIZE} />
    );
  return (
    <View role="group" aria-label={title} style={styles.line}>
      <View style={styles.words}>
        <ListRow
          leading={leading}
          title={withNumberKeptWhole(title)}
          subtitle={detail}
          pill={pill}
          chevron={!children && !pill}
          onPress={onPress}
        />
      </View>
      {!!children && <View style={styles.side}>{children}</View>}
    </View>
  );
}

export function LineButton(props: ButtonProps): ReactElement {
  return <Button variant="tinted" size="medium" {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WORDS_WIDTH },
  side: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
});
