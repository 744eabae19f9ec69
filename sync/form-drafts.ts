import { formDraftSchema, isSpent, type StoredDraft } from "@/domain/queue/form-draft";
import { loaded } from "@/stores/view-store";

import type { Workspace } from "./workspace";

/** The forms that were left half-filled. Any other draft is cleared away. */
export async function unfinishedDrafts({ outbox, view }: Workspace): Promise<StoredDraft[]> {
  const company = loaded(view.getState());
  const unfinished: StoredDraft[] = [];
  for (const stored of await outbox.drafts.all()) {
    const draft = formDraftSchema.safeParse(stored).data;
    if (draft && !isSpent(draft, outbox.queue.items, company)) unfinished.push(draft);
    else await outbox.dropDraft(stored.name);
  }
  return unfinished;
}
