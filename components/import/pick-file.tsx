import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useShareFile } from "@/components/ui/use-share-file";
import { inventoryCsv } from "@/domain/import/exports";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_ROWS } from "@/domain/limits";
import type { Action } from "@/hooks/use-action";
import { useReadView } from "@/hooks/use-company-view";

import { RecentImports } from "./recent-imports";

export function PickFile({ pick }: { pick: Action<[]> }): ReactElement {
  const readView = useReadView();
  const shareBlank = useShareFile("csv", t("blank tool list"), () => inventoryCsv([], readView()));

  return (
    <Screen
      title={t("Import tools")}
      short
      footer={
        <Button
          label={t("Pick a file")}
          icon="upload-file"
          loading={pick.isRunning}
          onPress={() => void pick.run()}
        />
      }
    >
      {pick.problem && (
        <Banner
          tone="red"
          icon="error-outline"
          title={t("That file wasn't read")}
          text={pick.problem.message}
        />
      )}
      {/* Left alone it fills a tall window, and pushes the steps far below it. */}
      <View>
        <EmptyState
          illustration="import"
          title={t("Bring in your tool list")}
          text={t("You see every row before anything is added.")}
        />
      </View>
      <RowGroup>
        <ListRow
          icon="table-chart"
          title={t("An Excel workbook or a CSV file")}
          subtitle={t("From Excel, Google Sheets or another tracker")}
        />
        <ListRow
          icon="view-week"
          title={t("Keep your own headings")}
          subtitle={t("Only a name is needed. Up to {{count}} rows a file.", {
            count: MAX_IMPORT_ROWS,
            defaultValue_one: "Only a name is needed. Up to {{count}} row a file.",
          })}
        />
        <ListRow
          icon="file-download"
          title={t("Get a blank list to fill in")}
          titleTone="brand"
          onPress={() => void shareBlank.run()}
        />
      </RowGroup>
      <RecentImports />
    </Screen>
  );
}
