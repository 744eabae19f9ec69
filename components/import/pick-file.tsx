import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useShareCsv } from "@/components/ui/use-share-csv";
import { inventoryCsv } from "@/domain/import/exports";
import { formatCount } from "@/domain/language/numbers";
import { MAX_IMPORT_ROWS } from "@/domain/limits";
import type { Action } from "@/hooks/use-action";
import { useReadView } from "@/hooks/use-company-view";

export function PickFile({ pick }: { pick: Action<[]> }): ReactElement {
  const readView = useReadView();
  const shareBlank = useShareCsv("blank tool list", () => inventoryCsv([], readView()));

  return (
    <Screen
      title="Import tools"
      short
      footer={
        <Button
          label="Pick a CSV file"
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
          title="That file wasn't read"
          text={pick.problem.message}
        />
      )}
      {/* Left alone it fills a tall window, and pushes the steps far below it. */}
      <View>
        <EmptyState
          illustration="import"
          title="Bring in your tool list"
          text="You see every row before anything is added."
        />
      </View>
      <RowGroup>
        <ListRow
          icon="table-chart"
          title="Save your spreadsheet as CSV"
          subtitle="From Excel, Google Sheets or another tracker"
        />
        <ListRow
          icon="view-week"
          title="Keep your own headings"
          subtitle={`Only a name is needed. Up to ${formatCount(MAX_IMPORT_ROWS, "row")} a file.`}
        />
        <ListRow
          icon="file-download"
          title="Get a blank list to fill in"
          titleTone="brand"
          onPress={() => void shareBlank.run()}
        />
      </RowGroup>
    </Screen>
  );
}
