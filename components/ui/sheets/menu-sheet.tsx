import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/theme";

import { Sheet, type SheetProps } from "./sheet";

export interface MenuAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Runs once the menu has gone, so it may open another sheet or a system picker. */
  onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, "visible" | "title" | "onClose"> {
  actions: readonly MenuAction[];
}

export function MenuSheet({ actions, ...sheet }: MenuSheetProps): ReactElement {
  const chosen = useRef<MenuAction | null>(null);

  function choose(action: MenuAction): void {
    chosen.current = action;
    sheet.onClose();
  }

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      <View style={styles.rows}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.destructive ? "red" : "blue"}
            titleTone={action.destructive ? "danger" : "default"}
            chevron={false}
            disabled={action.disabled}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
