import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import type { RowError, Sheet } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

import { SkippedRowCard } from "./row-cards";
import { SaveSkippedButton } from "./save-skipped-button";

interface ImportResultProps {
  sheet: Sheet;
  toolCount: number;
  errors: readonly RowError[];
  onPickAnother: () => void;
}

export function ImportResult({
  sheet,
  toolCount,
  errors,
  onPickAnother,
}: ImportResultProps): ReactElement {
  const navigation = useNavigation();
  const text =
    errors.length > 0
      ? t(
          "{{count}} rows were skipped. Save the skipped rows, correct them and import that file.",
          {
            count: errors.length,
            defaultValue_one:
              "{{count}} row was skipped. Save the skipped rows, correct them and import that file.",
          },
        )
      : t("Each tool gets a photo at its first hand-over, or when you edit it.");

  return (
    <Screen
      title={t("Import tools")}
      body="list"
      footer={
        <>
          <Button
            label={t("See the inventory")}
            onPress={() => navigation.navigate("Tabs", { screen: "Inventory" }, { pop: true })}
          />
          <Button
            label={t("Import another file")}
            variant="link"
            size="medium"
            onPress={onPickAnother}
          />
        </>
      }
    >
      <ScreenList
        data={errors}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <SkippedRowCard error={item} />}
        ListHeaderComponent={
          <>
            <EmptyState
              illustration="allDone"
              compact={errors.length > 0}
              title={t("{{count}} tools imported", {
                count: toolCount,
                defaultValue_one: "{{count}} tool imported",
              })}
              text={text}
            />
            <SaveSkippedButton sheet={sheet} errors={errors} />
          </>
        }
      />
    </Screen>
  );
}
