import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ToolStack } from "@/components/holders/tool-stack";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { RowContent } from "@/components/ui/row-content";
import { describeHolding } from "@/domain/holders/holdings";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useIsSynced } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing } from "@/theme";

import { ProjectTile } from "./project-tile";

interface ProjectRowProps {
  project: Project;
  tools: readonly Tool[];
}

export function ProjectRow({ project, tools }: ProjectRowProps): ReactElement {
  const navigation = useNavigation();
  const { isCompact, isTablet } = useLayout();
  const holding = describeHolding(tools);
  const remark = useIsSynced("projects", project.id) ? project.address : t("Pending sync");

  const glimpse = (
    <View style={[styles.row, styles.wrapping]}>
      <ToolStack tools={tools} max={isCompact ? 3 : 4} size={52} />
      <Pill label={holding} tone={tools.length > 0 ? "blue" : "grey"} dot={false} />
    </View>
  );
  return (
    <Card
      padding="tight"
      aria-label={[project.name, holding, remark].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Project", { projectId: project.id })}
    >
      <View style={styles.row}>
        <RowContent
          title={project.name}
          subtitle={remark}
          leading={<ProjectTile project={project} />}
        />
        {isTablet && glimpse}
        <Icon name="chevron-right" color={colors.control} />
      </View>
      {!isTablet && glimpse}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wrapping: { flexWrap: "wrap", rowGap: spacing.sm },
});
