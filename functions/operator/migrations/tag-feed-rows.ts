import { activitySchema } from "@/domain/activity/activity";
import { holderTagsOf } from "@/domain/activity/holder-tags";

import type { MigrationStep } from "./step";

/** The first release's feed could not be filtered by a person or a place. */
export const tagFeedRows: MigrationStep = {
  name: "tag-feed-rows",
  documentsOf: (data) => data.activity,
  mayNeedChange: (row) => !row.holderTags,
  migrate(transaction, _data, document) {
    if (document.get("holderTags")) return false;
    const holderTags = holderTagsOf(activitySchema.parse(document.data()));
    transaction.update(document.ref, { holderTags });
    return true;
  },
};
