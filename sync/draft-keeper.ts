import {
  fieldsToKeep,
  type FormRoute,
  type FormValues,
  isSameForm,
  type PhotoSlot,
} from "@/domain/queue/form-draft";

import { unfinishedDrafts } from "./form-drafts";
import type { Workspace } from "./workspace";

/** Keeps one open form on disk, from the moment that it first asks for the camera. */
export class DraftKeeper {
  readonly id: string;
  private readonly untouched: FormValues;
  private readonly photoKeys: string[] = [];
  private earlierNames: string[] = [];
  private awaiting: PhotoSlot | null = null;
  private stage: "unused" | "kept" | "dropped" = "unused";

  constructor(
    private readonly workspace: Workspace,
    private readonly route: FormRoute,
    private readonly getValues: () => FormValues,
  ) {
    this.id = workspace.services.newId();
    // A copy, because the form changes its nested values in place.
    this.untouched = JSON.parse(JSON.stringify(getValues()));
  }

  /**
   * Takes over what an earlier run left of this form. It goes on under this form's own id, so a
   * browser tab that still has the first one open can't have its save taken for a repeat.
   */
  async resume(showValues: (values: FormValues) => void): Promise<void> {
    const drafts = await unfinishedDrafts(this.workspace);
    const earlier = drafts.filter(
      ({ name, form }) => name !== this.id && isSameForm(form.route, this.route),
    );
    const [draft] = earlier;
    if (!draft) return;

    this.earlierNames = earlier.map(({ name }) => name);
    this.holdPhotos(draft.photoKeys);
    showValues(draft.form.values);
    await this.awaitPhoto(null);
    await this.remove(this.earlierNames);
  }

  /** Says where the next photo belongs, or with null that none is on its way. */
  awaitPhoto(slot: PhotoSlot | null): Promise<void> {
    this.awaiting = slot;
    if (this.stage === "unused") this.stage = "kept";
    return this.write();
  }

  holdPhotos(keys: readonly string[]): void {
    this.photoKeys.push(...keys);
  }

  async write(): Promise<void> {
    if (this.stage !== "kept") return;
    const { id: name, photoKeys, route, awaiting } = this;
    const { drafts } = this.workspace.outbox;
    const values = fieldsToKeep(this.getValues(), this.untouched, awaiting);
    // An untouched form closes without a question, so it must leave nothing to reopen.
    if (!awaiting && Object.keys(values).length === 0) return drafts.remove(name);
    await drafts.save({ name, photoKeys, form: { route, values, awaiting } });
  }

  async drop(): Promise<void> {
    this.stage = "dropped";
    await this.remove([...this.earlierNames, this.id]);
    await this.workspace.outbox.releasePhotos(this.photoKeys);
  }

  private async remove(names: readonly string[]): Promise<void> {
    for (const name of names) await this.workspace.outbox.drafts.remove(name);
  }
}
