import { z } from "zod";

import { withLatest } from "@/domain/holders/destinations";
import { type Holder, holderSchema } from "@/domain/holders/holder";

import { fileFormat } from "./file-format";
import { outboxFolder } from "./folders";
import type { Workspace } from "./workspace";

const recentFile = fileFormat(1, z.array(holderSchema));

function pathIn({ owner }: Workspace): string {
  return `${outboxFolder(owner)}/recent-destinations.json`;
}

/** Where this user has handed tools from this device, latest first. */
export async function readRecentDestinations(workspace: Workspace): Promise<Holder[]> {
  return (await recentFile.read(workspace.services.files, pathIn(workspace))) ?? [];
}

export async function rememberDestination(workspace: Workspace, used: Holder): Promise<void> {
  const recent = withLatest(await readRecentDestinations(workspace), used);
  await recentFile.write(workspace.services.files, pathIn(workspace), recent);
}
