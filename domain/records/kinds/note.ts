import { z } from "zod";

import { textField } from "@/domain/fields";
import { t } from "@/domain/language/words";

import { APPLIED, entryBase, recordBase, type RecordRules } from "./record-kind";

export const noteEntrySchema = entryBase.extend({
  kind: z.literal("note"),
  text: textField.min(1, { error: () => t("Write the note first.") }),
});

export const capturedNoteSchema = recordBase.extend({ kind: z.literal("note"), text: z.string() });
export type CapturedNote = z.infer<typeof capturedNoteSchema>;

export const noteActivitySchema = z.object({ kind: z.literal("note") });

export const noteRules: RecordRules<
  z.infer<typeof noteEntrySchema>,
  CapturedNote,
  z.infer<typeof noteActivitySchema>
> = {
  collection: "notes",
  label: () => t("Note"),
  capture: (entry, stamp) => ({ ...entry, ...stamp }),
  photoKeysOf: () => [],
  textOf: (note) => note.text,
  destinationOf: () => null,
  holdersNamedBy: () => [],
  withHolders: (note) => note,
  judge: () => APPLIED,
  needsLogSince: () => null,
  apply: (tool) => tool,
  activityOf: ({ kind, state }) => (state === "applied" ? { kind } : null),
};
