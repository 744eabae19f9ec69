import { z } from "zod";

import { fileFormat } from "./file-format";
import { outboxFolder } from "./folders";
import type { Workspace } from "./workspace";

/** Something that this device remembers about one user in one company, also after a sign-out. */
export type DeviceFlag = "checklist-hidden" | "invite-sent";

const flagFile = fileFormat(1, z.boolean());

function pathOf({ owner }: Workspace, flag: DeviceFlag): string {
  return `${outboxFolder(owner)}/flags/${flag}.json`;
}

export async function readFlag(workspace: Workspace, flag: DeviceFlag): Promise<boolean> {
  return (await flagFile.read(workspace.services.files, pathOf(workspace, flag))) ?? false;
}

export function raiseFlag(workspace: Workspace, flag: DeviceFlag): Promise<void> {
  return flagFile.write(workspace.services.files, pathOf(workspace, flag), true);
}
