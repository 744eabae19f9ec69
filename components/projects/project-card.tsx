import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Identity, IDENTITY_PICTURE_SIZE } from "@/components/holders/identity";
import { TransferAllButton } from "@/components/holders/transfer-all-button";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { MapLink } from "@/components/ui/map-link";
import { Pill } from "@/components/ui/pill";
import { mayChange } from "@/domain/permissions";
import type { Project } from "@/domain/project";
import { isUnsynced } from "@/domain/unsynced";
import { useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

import { ArchiveButton } from "./archive-button";
import { ProjectTile } from "./project-tile";
import { RestoreButton } from "./restore-button";

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const tools = useHoldings("project").get(project.id) ?? [];
  const isArchived = project.status === "archived";

  return (
    <Card>
      <Identity
        picture={<ProjectTile project={project} size={IDENTITY_PICTURE_SIZE} />}
        name={project.name}
        detail={project.address}
      >
        <StatusPill project={project} />
        {!!project.address && <MapLink place={project.address} />}
      </Identity>
      {isArchived && tools.length > 0 && <TransferAllButton tools={tools} />}
      {mayChange(me, project) && !isUnsynced(project.id) && (
        <ButtonRow>
          <Button
            label="Edit"
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate("ProjectForm", { projectId: project.id })}
          />
          {isArchived ? (
            <RestoreButton project={project} />
          ) : (
            <ArchiveButton project={project} tools={tools} />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

function StatusPill({ project }: { project: Project }): ReactElement {
  if (isUnsynced(project.id)) return <Pill label="Pending sync" tone="amber" icon="cloud-upload" />;
  if (project.status === "archived") return <Pill label="Archived" tone="grey" />;
  return <Pill label="Active" tone="green" />;
}
