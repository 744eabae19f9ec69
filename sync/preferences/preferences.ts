import { z } from "zod";

import { withLatest } from "@/domain/holders/destinations";
import { type Holder, holderSchema } from "@/domain/holders/holder";
import type { Owner } from "@/domain/photos/photo-keys";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";
import { outboxFolder } from "@/sync/folders";

export type DeviceFlag = "checklist-hidden" | "invite-sent";

const flagFile = fileFormat(1, z.boolean());
const destinationsFile = fileFormat(1, z.array(holderSchema));

/** What this device remembers about one user in one company, also after a sign-out. */
export class Preferences {
  private readonly folder: string;

  constructor(
    private readonly files: FileStore,
    owner: Owner,
  ) {
    this.folder = outboxFolder(owner);
  }

  async readFlag(flag: DeviceFlag): Promise<boolean> {
    return (await flagFile.read(this.files, this.pathOf(`flags/${flag}`))) ?? false;
  }

  raiseFlag(flag: DeviceFlag): Promise<void> {
    return flagFile.write(this.files, this.pathOf(`flags/${flag}`), true);
  }

  /** Where this user has handed tools from this device, latest first. */
  async readRecentDestinations(): Promise<Holder[]> {
    return (await destinationsFile.read(this.files, this.pathOf("recent-destinations"))) ?? [];
  }

  async rememberDestination(used: Holder): Promise<void> {
    const recent = withLatest(await this.readRecentDestinations(), used);
    await destinationsFile.write(this.files, this.pathOf("recent-destinations"), recent);
  }

  private pathOf(name: string): string {
    return `${this.folder}/${name}.json`;
  }
}
