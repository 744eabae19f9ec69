import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { WarningPills } from "@/components/problems/hand-over-warnings";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconButton } from "@/components/ui/icon-button";
import { centredColumn } from "@/components/ui/layout/screen-column";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { TrayRow } from "@/domain/scanning/tray";
import { colors, radius, spacing } from "@/theme";

import { FoundToolRow, LoneCodeRow } from "./code-row";
import type { ScanTrayState } from "./use-scan-tray";

interface ScanTrayProps {
  tray: ScanTrayState;
  /** For a row that was set aside. */
  onSortOut: (row: TrayRow) => void;
}

export function ScanTray({ tray, onSortOut }: ScanTrayProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { ready, setAside } = tray;
  const count = ready.length;
  const toolIds = ready.slice(0, MAX_TOOLS_A_TRANSFER).map(({ tool }) => tool.id);
  const titleWithNoTools = tray.isEmpty ? t("Scan the first tool") : t("Left to sort out");

  function renderRow({ item }: { item: TrayRow }): ReactElement {
    const { code, tool } = item;
    const name = tool?.name ?? tidyCode(code.text);
    const action = (
      <IconButton
        icon="close"
        label={t("Remove {{name}}", { name })}
        onPress={() => tray.remove(item)}
      />
    );
    const row = { text: code.text, action };
    const onPress = (): void => onSortOut(item);

    if (!tool)
      return (
        <LoneCodeRow {...row} tone="amber" subtitle={t("Tap to sort it out")} onPress={onPress} />
      );
    if (tool.status !== "retired") {
      return <FoundToolRow {...row} tool={tool} pill={<WarningPills tool={tool} />} />;
    }
    return (
      <FoundToolRow
        {...row}
        tool={tool}
        titleTone="muted"
        subtitle={t("Retired, so it can't be transferred")}
        onPress={onPress}
      />
    );
  }

  return (
    <View style={[styles.tray, { paddingBottom: bottom + spacing.md }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {ready.length > 0
              ? t("{{count}} tools scanned", { count, defaultValue_one: "{{count}} tool scanned" })
              : titleWithNoTools}
          </Text>
          {setAside.length > 0 && (
            <Pill
              tone="amber"
              label={t("{{count}} set aside", {
                count: setAside.length,
                defaultValue_one: "{{count}} set aside",
              })}
            />
          )}
        </View>
        <FlatList
          data={[...ready, ...setAside]}
          keyExtractor={({ code, tool }) => tool?.id ?? code.text}
          renderItem={renderRow}
          style={styles.rows}
          ListEmptyComponent={
            <Text tone="muted" style={styles.empty}>
              {t("The camera stays on. Scan one after another, then hand them all over at once.")}
            </Text>
          }
        />
        {ready.length > 0 && (
          <View style={styles.transfer}>
            <ButtonRow shares="byLabel">
              <Button
                label={t("Inspect")}
                variant="tinted"
                onPress={() => navigation.navigate("Inspect", { toolIds })}
              />
              <TransferAllButton tools={ready.map(({ tool }) => tool)} />
            </ButtonRow>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    maxHeight: "42%",
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  column: { ...centredColumn("form", 0), flexShrink: 1, gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
  rows: { flexGrow: 0, paddingLeft: spacing.xs },
  empty: { paddingHorizontal: spacing.md },
  transfer: { marginHorizontal: spacing.lg },
});
