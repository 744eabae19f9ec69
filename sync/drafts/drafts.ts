import pLimit from "p-limit";
import { z } from "zod";

import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";

const draftSchema = z.object({
  /** The form's id. What the form saves has that id, or that id followed by "_" and more. */
  name: z.string(),
  /** Photos that a draft names stay on the phone. */
  photoKeys: z.array(z.string()),
  /** The form's own state, which the form parses. */
  form: z.unknown(),
});
export type Draft = z.infer<typeof draftSchema>;

const draftFile = fileFormat(1, draftSchema);

/** Half-filled forms, kept so that they survive Android ending the app behind the camera. */
export class Drafts {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly files: FileStore,
    private readonly folder: string,
  ) {}

  save(draft: Draft): Promise<void> {
    return this.inTurn(() => draftFile.write(this.files, this.pathOf(draft.name), draft));
  }

  read(name: string): Promise<Draft | null> {
    return this.inTurn(() => draftFile.read(this.files, this.pathOf(name)));
  }

  all(): Promise<Draft[]> {
    return this.inTurn(async () => {
      const names = await this.files.list(this.folder);
      const drafts = await Promise.all(
        names.map((name) => draftFile.read(this.files, `${this.folder}/${name}`)),
      );
      return drafts.filter((draft) => draft !== null);
    });
  }

  remove(name: string): Promise<void> {
    return this.inTurn(() => this.files.remove(this.pathOf(name)));
  }

  private pathOf(name: string): string {
    return `${this.folder}/${name}.json`;
  }
}
