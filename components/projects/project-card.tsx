import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Identity, IDENTITY_PICTURE_SIZE } from "@/components/holders/identity";
import { IdentityCard } from "@/components/holders/identity-card";
import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { MergeHolderButton } from "@/components/merging/merge-holder-button";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { MapLink } from "@/components/ui/map-link";
import { Pill } from "@/components/ui/pill";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { withoutPeoplesTools } from "@/domain/holders/holdings";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { useIsSynced, useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

import { ArchiveButton } from "./archive-button";
import { ProjectTile } from "./project-tile";
import { RestoreButton } from "./restore-button";

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const isSynced = useIsSynced("projects", project.id);
  const isChangeable = mayChange(useMe(), project) && isSynced;
  return (
    <IdentityCard
      identity={
        <Identity
          picture={<ProjectTile project={project} size={IDENTITY_PICTURE_SIZE} />}
          name={project.name}
          detail={project.address}
        >
          <StatusPill project={project} />
          {!!project.address && <MapLink place={project.address} />}
        </Identity>
      }
      actions={isChangeable && <ProjectActions project={project} />}
    />
  );
}

function ProjectActions({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const tools = withoutPeoplesTools(useHoldings("project").get(project.id) ?? []);
  const me = useMe();
  const isArchived = project.status === "archived";
  return (
    <>
      {isArchived && tools.length > 0 && <TransferAllButton tools={tools} fromId={project.id} />}
      <ButtonRow>
        <Button
          label={t("Edit")}
          variant="tinted"
          size="medium"
          onPress={() => navigation.navigate("ProjectForm", { projectId: project.id })}
        />
        {isAdmin(me) && <MergeHolderButton type="project" merged={project} />}
        {isArchived ? (
          <RestoreButton project={project} />
        ) : (
          <ArchiveButton project={project} tools={tools} />
        )}
      </ButtonRow>
    </>
  );
}

function StatusPill({ project }: { project: Project }): ReactElement {
  const isSynced = useIsSynced("projects", project.id);
  if (!isSynced) return <Pill label={t("Pending sync")} tone="amber" icon="cloud-upload" />;
  if (project.status === "archived")
    return <Pill label={t("Archived", { context: "project" })} tone="grey" />;
  return <Pill label={t("Active", { context: "project" })} tone="green" />;
}
