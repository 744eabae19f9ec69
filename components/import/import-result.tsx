import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import type { ImportRun, UndoTally } from "@/domain/import/import-run";
import { describeRun, describeUndo } from "@/domain/import/merge/run-words";
import type { RowError, Sheet } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";

import { SkippedRowCard } from "./row-cards";
import { SaveSkippedButton } from "./save-skipped-button";
import { UndoImportSheet } from "./undo-import-sheet";

interface ImportResultProps {
  sheet: Sheet;
  run: ImportRun;
  errors: readonly RowError[];
  onPickAnother: () => void;
}

export function ImportResult({
  sheet,
  run,
  errors,
  onPickAnother,
}: ImportResultProps): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const [undone, setUndone] = useState<UndoTally | null>(null);
  const nextStep =
    run.toolCount > 0
      ? t("Each tool gets a photo at its first hand-over, or when you edit it.")
      : t("Everything else is as it was.");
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
      : nextStep;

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
        data={undone ? [] : errors}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <SkippedRowCard error={item} />}
        ListHeaderComponent={
          <>
            <EmptyState
              illustration="allDone"
              compact={errors.length > 0}
              title={undone ? t("Import undone") : describeRun(run)}
              text={undone ? describeUndo(undone) : text}
            />
            {!undone && <SaveSkippedButton sheet={sheet} errors={errors} />}
            {!undone && run.partCount > 0 && (
              <Button
                label={t("Undo")}
                icon="undo"
                variant="link"
                size="medium"
                onPress={() => setAsking(true)}
              />
            )}
            <UndoImportSheet
              runId={isAsking ? run.id : null}
              onUndone={setUndone}
              onClose={() => setAsking(false)}
            />
          </>
        }
      />
    </Screen>
  );
}
