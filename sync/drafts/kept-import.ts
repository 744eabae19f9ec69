import pLimit from "p-limit";

import {
  type ImportFile,
  importFileSchema,
  type OpenImport,
  type Review,
  reviewSchema,
} from "@/domain/import/review";
import type { Owner } from "@/domain/photos/photo-keys";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";
import { mirrorFolder } from "@/sync/folders";

const tablesFile = fileFormat(1, importFileSchema);
const reviewFile = fileFormat(1, reviewSchema);

/** The list that an admin is reviewing. Its rows are written once, and the review at each change. */
export class KeptImport {
  private readonly inTurn = pLimit(1);
  private readonly folder: string;

  constructor(
    private readonly files: FileStore,
    owner: Owner,
  ) {
    // A list may hold costs, so it is kept where a sign-out deletes it.
    this.folder = `${mirrorFolder(owner)}/import`;
  }

  read(): Promise<OpenImport | null> {
    return this.inTurn(async () => {
      const file = await tablesFile.read(this.files, `${this.folder}/tables.json`);
      const review = await reviewFile.read(this.files, `${this.folder}/review.json`);
      return file && review?.fileId === file.id ? { file, review } : null;
    });
  }

  keepFile(file: ImportFile): Promise<void> {
    return this.inTurn(() => tablesFile.write(this.files, `${this.folder}/tables.json`, file));
  }

  keepReview(review: Review): Promise<void> {
    return this.inTurn(() => reviewFile.write(this.files, `${this.folder}/review.json`, review));
  }

  forget(): Promise<void> {
    return this.inTurn(() => this.files.removeFolder(this.folder));
  }
}
