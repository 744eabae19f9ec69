import { z } from "zod";

import type { ImportedStatus } from "@/domain/import/imported-tool";
import { t } from "@/domain/language/words";
import { fold } from "@/domain/tool-search";
import { SHOWN_STATUS_LABELS } from "@/domain/tools/standing";
import { RETIRE_REASON_LABELS, retireReasonSchema, STATUS_LABELS } from "@/domain/tools/tool";

/** What a word in another list's status column can mean. */
export const statusMeaningSchema = z.enum([
  "fine",
  "broken",
  "inRepair",
  "missing",
  ...retireReasonSchema.options,
]);
export type StatusMeaning = z.infer<typeof statusMeaningSchema>;

export function describeMeaning(meaning: StatusMeaning): string {
  if (meaning === "fine") return t("Nothing wrong");
  if (meaning === "inRepair") return STATUS_LABELS.in_service();
  if (meaning === "broken" || meaning === "missing") return SHOWN_STATUS_LABELS[meaning]();
  return t("Retired: {{reason}}", { reason: RETIRE_REASON_LABELS[meaning]() });
}

/** The first that fits decides. In other lists "In service" means working, and "Returned" back in the yard. */
const STATUS_WORDS: [StatusMeaning, RegExp][] = [
  ["fine", /\b(not?|sin|non|pas) (broken|damage|lost|missing|repair|dano|defect)/],
  ["stolen", /\b(stolen|theft|robad[oa]|robo|hurt(o|ad[oa])|volee?)s?\b/],
  ["sold", /\b(sold|vendid[oa]|vendue?)s?\b/],
  [
    "missing",
    /\b(missing|not found|cant find|faltante|falta|extraviad[oa]|no (encontrad|localizad)[oa]|manquante?|introuvable)s?\b/,
  ],
  ["lost", /\b(lost|perdid[oa]|perdue?)s?\b/],
  ["returned", /\b(returned to (vendor|supplier)|off (hire|rent)|devuelt[oa] al proveedor)/],
  [
    "worn_out",
    /\b(retired|scrap|dispos(ed|al)|discarded|worn out|written off|beyond repair|decommission|archived|baja\b|desechad|rebut|reformee?\b)/,
  ],
  [
    "broken",
    /\b(broken?|damaged|defect\w+|faulty|failed|dead|out of (service|order)|(needs?|awaiting) repair|repairs? (needed|required)|(danad|averiad|descompuest|rot|mal)[oa]|fuera de servicio|(por|para|a) repar[ae]r|cassee?|brisee?|en panne|hors service|h ?s|endommagee?)s?\b/,
  ],
  // A word for working, denied: "won't start", "non-functional", "inservible", "ne marche pas".
  [
    "broken",
    /\b(not? |non ?|ne |(does|do|wo|is)n ?t |in|un)(work|start|run|func[tc]ion|fonctionn|opera|usable|utili[sz]able|serviceable|servible|sirve|marche|demarre)/,
  ],
  [
    "inRepair",
    /\b(repairs?|being repaired|(in|under) maintenance|out for (service|calibration)|reparacion|reparation|en (mantenimiento|maintenance)|sav)\b|^(maintenance|service)$/,
  ],
];

export function guessStatus(cell: string): StatusMeaning {
  const text = fold(cell);
  return STATUS_WORDS.find(([, words]) => words.test(text))?.[0] ?? "fine";
}

export function statusFrom(meaning: StatusMeaning): ImportedStatus {
  return {
    isInService: meaning === "inRepair",
    isBroken: meaning === "broken",
    isMissing: meaning === "missing",
    retiredAs: retireReasonSchema.options.find((reason) => reason === meaning) ?? null,
  };
}
