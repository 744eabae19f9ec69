import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { withLatest } from "@/domain/holders/destinations";
import { type Holder, holderSchema, isPerson } from "@/domain/holders/holder";
import type { Owner } from "@/domain/photos/photo-keys";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";
import { outboxFolder } from "@/sync/folders";

export type DeviceFlag = "checklist-hidden" | "invite-sent";

const flagFile = fileFormat(1, z.boolean());
const destinationsFile = fileFormat(1, z.array(holderSchema));
const dismissedFile = fileFormat(1, z.array(z.string()));

/** What was dismissed leaves To do by itself within days, so only the latest need keeping. */
const MOST_DISMISSED_KEPT = 2000;

/** By a person's id: the project where they were working at this device's last hand-over to them. */
export type Workplaces = Record<string, string | null>;
const workplacesFile = fileFormat(1, z.record(z.string(), z.string().nullable()));

/** What this device remembers about one user in one company, also after a sign-out. */
export class Preferences {
  /** The ids of what the user has dismissed from To do. */
  readonly dismissed = createStore<ReadonlySet<string>>(() => new Set());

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

  async loadDismissed(): Promise<void> {
    const ids = await dismissedFile.read(this.files, this.pathOf("dismissed"));
    this.dismissed.setState(new Set(ids), true);
  }

  dismiss(ids: readonly string[]): Promise<void> {
    const kept = [...this.dismissed.getState(), ...ids].slice(-MOST_DISMISSED_KEPT);
    this.dismissed.setState(new Set(kept), true);
    return dismissedFile.write(this.files, this.pathOf("dismissed"), kept);
  }

  async readWorkplaces(): Promise<Workplaces> {
    return (await workplacesFile.read(this.files, this.pathOf("workplaces"))) ?? {};
  }

  async rememberWorkplace(holder: Holder, projectId: string | null): Promise<void> {
    if (holder.id === null || !isPerson(holder)) return;
    const workplaces = { ...(await this.readWorkplaces()), [holder.id]: projectId };
    await workplacesFile.write(this.files, this.pathOf("workplaces"), workplaces);
  }

  private pathOf(name: string): string {
    return `${this.folder}/${name}.json`;
  }
}
