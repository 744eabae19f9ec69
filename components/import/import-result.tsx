import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import type { RowError, Sheet } from "@/domain/import/sheet";
import { formatCount } from "@/domain/language/numbers";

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
      ? `${formatCount(errors.length, "row was", "rows were")} skipped. Save the skipped rows, correct them and import that file.`
      : "Each tool gets a photo at its first hand-over, or when you edit it.";

  return (
    <Screen
      title="Import tools"
      body="list"
      footer={
        <>
          <Button
            label="See the inventory"
            onPress={() => navigation.navigate("Tabs", { screen: "Inventory" }, { pop: true })}
          />
          <Button
            label="Import another file"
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
              title={`${formatCount(toolCount, "tool")} imported`}
              text={text}
            />
            <SaveSkippedButton sheet={sheet} errors={errors} />
          </>
        }
      />
    </Screen>
  );
}
