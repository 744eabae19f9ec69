import { type Directory, holderName } from "@/domain/holders/holder";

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

const SENTENCES: Record<HandOverRow["kind"] | "confirmed", (names: Names) => Sentences> = {
  transfer: ({ by, from, to }) => ({
    take: { one: `${by} took it`, oneFrom: `${by} took it from ${from}`, load: `${by} took them` },
    return: {
      one: `${by} returned it`,
      oneFrom: `${by} returned it from ${from}`,
      load: `${by} returned them`,
    },
    move: {
      one: `${by} moved it to ${to}`,
      oneFrom: `${by} moved it from ${from} to ${to}`,
      load: `${by} moved them to ${to}`,
    },
  }),
  confirmed: ({ by, admin, from, to }) => ({
    take: {
      one: `${by} took it, confirmed by ${admin}`,
      oneFrom: `${by} took it from ${from}, confirmed by ${admin}`,
      load: `${by} took them, confirmed by ${admin}`,
    },
    return: {
      one: `${by} returned it, confirmed by ${admin}`,
      oneFrom: `${by} returned it from ${from}, confirmed by ${admin}`,
      load: `${by} returned them, confirmed by ${admin}`,
    },
    move: {
      one: `${by} moved it to ${to}, confirmed by ${admin}`,
      oneFrom: `${by} moved it from ${from} to ${to}, confirmed by ${admin}`,
      load: `${by} moved them to ${to}, confirmed by ${admin}`,
    },
  }),
  request: ({ by, from, to }) => ({
    take: {
      one: `${by} asked to take it`,
      oneFrom: `${by} asked to take it from ${from}`,
      load: `${by} asked to take them`,
    },
    return: {
      one: `${by} asked to return it`,
      oneFrom: `${by} asked to return it from ${from}`,
      load: `${by} asked to return them`,
    },
    move: {
      one: `${by} asked to move it to ${to}`,
      oneFrom: `${by} asked to move it from ${from} to ${to}`,
      load: `${by} asked to move them to ${to}`,
    },
  }),
  declined: ({ by, admin, from, to }) => ({
    take: {
      one: `${admin} declined ${by}’s request to take it`,
      oneFrom: `${admin} declined ${by}’s request to take it from ${from}`,
      load: `${admin} declined ${by}’s request to take them`,
    },
    return: {
      one: `${admin} declined ${by}’s request to return it`,
      oneFrom: `${admin} declined ${by}’s request to return it from ${from}`,
      load: `${admin} declined ${by}’s request to return them`,
    },
    move: {
      one: `${admin} declined ${by}’s request to move it to ${to}`,
      oneFrom: `${admin} declined ${by}’s request to move it from ${from} to ${to}`,
      load: `${admin} declined ${by}’s request to move them to ${to}`,
    },
  }),
  withdrawn: ({ by, to }) => ({
    take: {
      one: `${by}’s request to take it was withdrawn`,
      load: `${by}’s request to take them was withdrawn`,
    },
    return: {
      one: `${by}’s request to return it was withdrawn`,
      load: `${by}’s request to return them was withdrawn`,
    },
    move: {
      one: `${by}’s request to move it to ${to} was withdrawn`,
      load: `${by}’s request to move them to ${to} was withdrawn`,
    },
  }),
  refused: ({ by, to }) => ({
    take: {
      one: `${by} tried to take it, but it was retired`,
      load: `${by} tried to take them, but they were retired`,
    },
    return: {
      one: `${by} tried to return it, but it was retired`,
      load: `${by} tried to return them, but they were retired`,
    },
    move: {
      one: `${by} tried to move it to ${to}, but it was retired`,
      load: `${by} tried to move them to ${to}, but they were retired`,
    },
  }),
};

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
  const isConfirmed = kind === "transfer" && decidedBy !== null;
  const {
    one,
    oneFrom = one,
    load,
  } = SENTENCES[isConfirmed ? "confirmed" : kind](names)[moveOf(row)];

  if (isLoad(row)) return load;
  return from.type === "none" || from.id === byMemberId || from.id === to.id ? one : oneFrom;
}
