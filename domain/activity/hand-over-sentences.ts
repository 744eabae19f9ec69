import { type Directory, holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";

import { type HandOverRow, isLoad } from "./loads";

interface Names {
  by: string;
  admin: string;
  from: string;
  to: string;
}

/** A tool is taken by the author, returned to nobody, or moved to anyone else. */
type Move = "take" | "return" | "move";

/** `oneFrom` also says where the tool was. A load's tools may each come from somewhere else. */
type Sentences = Record<Move, { one: string; oneFrom?: string; load: string }>;

const SENTENCES: Record<
  Exclude<HandOverRow["kind"], "correction"> | "confirmed",
  (names: Names) => Sentences
> = {
  transfer: ({ by, from, to }) => ({
    take: {
      one: t("{{by}} took it", { by }),
      oneFrom: t("{{by}} took it from {{from}}", { by, from }),
      load: t("{{by}} took them", { by }),
    },
    return: {
      one: t("{{by}} returned it", { by }),
      oneFrom: t("{{by}} returned it from {{from}}", { by, from }),
      load: t("{{by}} returned them", { by }),
    },
    move: {
      one: t("{{by}} moved it to {{to}}", { by, to }),
      oneFrom: t("{{by}} moved it from {{from}} to {{to}}", { by, from, to }),
      load: t("{{by}} moved them to {{to}}", { by, to }),
    },
  }),
  confirmed: ({ by, admin, from, to }) => ({
    take: {
      one: t("{{by}} took it, confirmed by {{admin}}", { by, admin }),
      oneFrom: t("{{by}} took it from {{from}}, confirmed by {{admin}}", { by, from, admin }),
      load: t("{{by}} took them, confirmed by {{admin}}", { by, admin }),
    },
    return: {
      one: t("{{by}} returned it, confirmed by {{admin}}", { by, admin }),
      oneFrom: t("{{by}} returned it from {{from}}, confirmed by {{admin}}", { by, from, admin }),
      load: t("{{by}} returned them, confirmed by {{admin}}", { by, admin }),
    },
    move: {
      one: t("{{by}} moved it to {{to}}, confirmed by {{admin}}", { by, to, admin }),
      oneFrom: t("{{by}} moved it from {{from}} to {{to}}, confirmed by {{admin}}", {
        by,
        from,
        to,
        admin,
      }),
      load: t("{{by}} moved them to {{to}}, confirmed by {{admin}}", { by, to, admin }),
    },
  }),
  request: ({ by, from, to }) => ({
    take: {
      one: t("{{by}} asked to take it", { by }),
      oneFrom: t("{{by}} asked to take it from {{from}}", { by, from }),
      load: t("{{by}} asked to take them", { by }),
    },
    return: {
      one: t("{{by}} asked to return it", { by }),
      oneFrom: t("{{by}} asked to return it from {{from}}", { by, from }),
      load: t("{{by}} asked to return them", { by }),
    },
    move: {
      one: t("{{by}} asked to move it to {{to}}", { by, to }),
      oneFrom: t("{{by}} asked to move it from {{from}} to {{to}}", { by, from, to }),
      load: t("{{by}} asked to move them to {{to}}", { by, to }),
    },
  }),
  declined: ({ by, admin, from, to }) => ({
    take: {
      one: t("{{admin}} declined {{by}}’s request to take it", { admin, by }),
      oneFrom: t("{{admin}} declined {{by}}’s request to take it from {{from}}", {
        admin,
        by,
        from,
      }),
      load: t("{{admin}} declined {{by}}’s request to take them", { admin, by }),
    },
    return: {
      one: t("{{admin}} declined {{by}}’s request to return it", { admin, by }),
      oneFrom: t("{{admin}} declined {{by}}’s request to return it from {{from}}", {
        admin,
        by,
        from,
      }),
      load: t("{{admin}} declined {{by}}’s request to return them", { admin, by }),
    },
    move: {
      one: t("{{admin}} declined {{by}}’s request to move it to {{to}}", { admin, by, to }),
      oneFrom: t("{{admin}} declined {{by}}’s request to move it from {{from}} to {{to}}", {
        admin,
        by,
        from,
        to,
      }),
      load: t("{{admin}} declined {{by}}’s request to move them to {{to}}", { admin, by, to }),
    },
  }),
  withdrawn: ({ by, to }) => ({
    take: {
      one: t("{{by}}’s request to take it was withdrawn", { by }),
      load: t("{{by}}’s request to take them was withdrawn", { by }),
    },
    return: {
      one: t("{{by}}’s request to return it was withdrawn", { by }),
      load: t("{{by}}’s request to return them was withdrawn", { by }),
    },
    move: {
      one: t("{{by}}’s request to move it to {{to}} was withdrawn", { by, to }),
      load: t("{{by}}’s request to move them to {{to}} was withdrawn", { by, to }),
    },
  }),
  refused: ({ by, to }) => ({
    take: {
      one: t("{{by}} tried to take it, but it was retired", { by }),
      load: t("{{by}} tried to take them, but they were retired", { by }),
    },
    return: {
      one: t("{{by}} tried to return it, but it was retired", { by }),
      load: t("{{by}} tried to return them, but they were retired", { by }),
    },
    move: {
      one: t("{{by}} tried to move it to {{to}}, but it was retired", { by, to }),
      load: t("{{by}} tried to move them to {{to}}, but they were retired", { by, to }),
    },
  }),
};

function correctionSentenceOf(row: HandOverRow, { by, from, to }: Names): string {
  return isLoad(row)
    ? t("{{by}} corrected their holder to {{to}}", { by, to })
    : t("{{by}} corrected its holder from {{from}} to {{to}}", { by, from, to });
}

function moveOf({ to, byMemberId }: HandOverRow): Move {
  if (to.type === "none") return "return";
  return to.id === byMemberId ? "take" : "move";
}

export function handOverSentenceOf(row: HandOverRow, directory: Directory): string {
  const { kind, from, to, byMemberId, decidedBy } = row;
  const names = {
    by: holderName({ type: "member", id: byMemberId }, directory),
    admin: decidedBy ? holderName({ type: "member", id: decidedBy }, directory) : "",
    from: holderName(from, directory),
    to: holderName(to, directory),
  };
  if (kind === "correction") return correctionSentenceOf(row, names);

  const isConfirmed = kind === "transfer" && decidedBy !== null;
  const {
    one,
    oneFrom = one,
    load,
  } = SENTENCES[isConfirmed ? "confirmed" : kind](names)[moveOf(row)];

  if (isLoad(row)) return load;
  return from.type === "none" || from.id === byMemberId || from.id === to.id ? one : oneFrom;
}
