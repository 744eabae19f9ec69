import { composeCodeClaims } from "./compose-code-claims";
import { dateServiceRows } from "./date-service-rows";
import { markGroupPhotos } from "./mark-group-photos";
import { noteLastPasses } from "./note-last-passes";
import { placeLateRecounts } from "./place-late-recounts";
import type { MigrationStep } from "./step";
import { tagFeedRows } from "./tag-feed-rows";
import { tidyNames } from "./tidy-names";

/** They run in this order. */
export const MIGRATION_STEPS: MigrationStep[] = [
  placeLateRecounts,
  composeCodeClaims,
  ...tidyNames,
  dateServiceRows,
  noteLastPasses,
  markGroupPhotos,
  // Last, because a step that rewrites a row of the feed drops its tags.
  tagFeedRows,
];
