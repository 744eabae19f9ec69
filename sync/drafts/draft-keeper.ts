import type { CompanyView } from "@/domain/mirror/company-view";
import {
  formDraftSchema,
  type FormRoute,
  type FormValues,
  isSameForm,
  isSpent,
  type PhotoSlot,
  type StoredDraft,
} from "@/domain/queue/form-draft";
import type { QueueStore } from "@/stores/queue-store";

import type { Drafts } from "./drafts";

/** The parts of the outbox that drafts need. */
export interface DraftStorage {
  drafts: Drafts;
  store: QueueStore;
  dropDraft: (name: string) => Promise<void>;
  releasePhotos: (keys: readonly string[]) => Promise<void>;
}

/** Returns the forms that were left half-filled, and deletes every other draft. */
export async function unfinishedDrafts(
  storage: DraftStorage,
  company: CompanyView,
): Promise<StoredDraft[]> {
  const unfinished: StoredDraft[] = [];
  for (const stored of await storage.drafts.all()) {
    const draft = formDraftSchema.safeParse(stored).data;
    const { items, unreadable } = storage.store.getState();
    if (draft && !isSpent(draft, items, company, unreadable)) unfinished.push(draft);
    else await storage.dropDraft(stored.name);
  }
  return unfinished;
}

/** Keeps one open form on disk, from its first change until it is saved or discarded. */
export class DraftKeeper {
  private readonly untouchedJson: string;
  private readonly photoKeys: string[] = [];
  private earlierNames: string[] = [];
  private awaiting: PhotoSlot | null = null;
  private isDropped = false;

  constructor(
    readonly id: string,
    private readonly storage: DraftStorage,
    private readonly route: FormRoute,
    private readonly getValues: () => FormValues,
    untouched: unknown,
  ) {
    this.untouchedJson = JSON.stringify(untouched);
  }

  /**
   * Loads an earlier draft of this form, and stores it again under this form's id. Another browser
   * tab may still have that draft open, and with the same id its save would count as a duplicate.
   */
  async resume(
    company: CompanyView,
    showValues: (values: FormValues, awaiting: PhotoSlot | null) => void,
  ): Promise<void> {
    const drafts = await unfinishedDrafts(this.storage, company);
    const earlier = drafts.filter(
      ({ name, form }) => name !== this.id && isSameForm(form.route, this.route),
    );
    const [draft] = earlier;
    if (!draft) return;

    this.earlierNames = earlier.map(({ name }) => name);
    this.holdPhotos(draft.photoKeys);
    showValues(draft.form.values, draft.form.awaiting);
    await this.awaitPhoto(null);
    await this.remove(this.earlierNames);
  }

  /** Says where the next photo belongs, or with null that none is on its way. */
  awaitPhoto(slot: PhotoSlot | null): Promise<void> {
    this.awaiting = slot;
    return this.write();
  }

  holdPhotos(keys: readonly string[]): void {
    this.photoKeys.push(...keys);
  }

  async write(): Promise<void> {
    if (this.isDropped) return;
    const { id: name, photoKeys, route, awaiting } = this;
    const { drafts } = this.storage;
    const values = this.getValues();
    // An untouched form closes without a question, so it must leave nothing to reopen.
    if (!awaiting && JSON.stringify(values) === this.untouchedJson) return drafts.remove(name);
    await drafts.save({ name, photoKeys, form: { route, values, awaiting } });
  }

  async drop(): Promise<void> {
    this.isDropped = true;
    await this.remove([...this.earlierNames, this.id]);
    await this.storage.releasePhotos(this.photoKeys);
  }

  private async remove(names: readonly string[]): Promise<void> {
    for (const name of names) await this.storage.drafts.remove(name);
  }
}
