import { isDeepStrictEqual } from "node:util";

import type { DocumentReference } from "firebase-admin/firestore";

import { readFromBucket } from "@/tests/sync/support/bucket";
import type { Phone } from "@/tests/sync/support/phone";

import { replayAmounts, storedAmounts } from "./amounts";
import { type Action, type Log, ROUND_TRIP_MS } from "./log";

// Compares what the server stored with the log of what was done. It uses none of the app's own rules.

const COLLECTIONS = {
  transfer: "transfers",
  correction: "transfers",
  repair: "serviceEntries",
  fix: "serviceEntries",
  check: "checks",
  returnUpdate: "returnUpdates",
  tagging: "taggings",
  note: "notes",
  stock: "stockChanges",
  countLine: "checks",
  newTool: "tools",
  newProject: "projects",
};

const count = (things, test) => [...things].filter(test).length;

async function countMissingPhotos(actions: Action[]) {
  let missing = 0;
  for (const { key, full, thumbnail } of new Set(actions.flatMap(({ photos }) => photos))) {
    if (!(await readFromBucket(key))?.equals(full)) missing += 1;
    if (!(await readFromBucket(key.replace(".jpg", ".thumb.jpg")))?.equals(thumbnail)) missing += 1;
  }
  return missing;
}

async function readServer(company: DocumentReference) {
  const server = {};
  for (const name of [...Object.values(COLLECTIONS), "members", "activity"]) {
    const { docs } = await company.collection(name).get();
    server[name] = new Map(docs.map((document) => [document.id, document.data()]));
  }
  return server;
}

/** An action beside what the server made of it. A tool or project has no state or time of arrival. */
function withOutcome(action: Action, server, log: Log) {
  const merge = log.merges.get(action.holderName);
  const stored = server[COLLECTIONS[action.kind]].get(action.id);
  const arrival =
    action.kind === "newTool"
      ? server.activity.get(`tool_added-${action.id}`)?.at
      : stored?.createdAt;
  return {
    ...action,
    holderName: merge?.survivorName ?? action.holderName,
    missedMerge: merge && arrival?.toMillis() > merge.at,
    stored,
    state: stored && (stored.state ?? "applied"),
    placedAt: (stored?.orderedAt ?? stored?.createdAt)?.toMillis(),
    arrivedAt: arrival?.toMillis(),
  };
}

function hasRightState({ kind, id, memberId, state }, log: Log) {
  if (log.answers.has(id)) return state === log.answers.get(id);
  const wasRemoved = log.events.some(
    (event) => event.kind === "removal" && event.memberId === memberId,
  );
  return (
    state === "applied" ||
    (kind === "transfer" && (state === "pending" || (state === "withdrawn" && wasRemoved)))
  );
}

/** How often the feed shows the action as done. */
function timesInFeed({ kind, id, toolId, label }, server) {
  if (kind === "newProject") return 1;
  if (kind === "countLine") {
    const counts = [...server.activity.values()].filter((row) => id === `${row.countId}-${toolId}`);
    return count(
      counts.flatMap((row) => row.load ?? []),
      (line) => line.toolId === toolId,
    );
  }
  if (!label)
    return count(
      server.activity.keys(),
      (rowId) => rowId.endsWith(id) && /^(stock|returnUpdate|tagging|tool_added)-/.test(rowId),
    );
  const rows = [...server.activity.values()].filter(
    (row) =>
      row.text === label &&
      ["transfer", "correction", "service", "check", "note"].includes(row.kind),
  );
  return count(
    rows.flatMap((row) => (row.toolId ? [row] : row.load)),
    (line) => line.toolId === toolId,
  );
}

/** It arrived after a later transfer had ended its loan, so it changes nothing and gets no row in the feed. */
function extendsEndedLoan({ loanId, toolId, stored }, outcomes) {
  if (!loanId || !stored) return false;
  const loan = outcomes.find(({ id }) => id === loanId);
  return outcomes.some(
    (other) =>
      COLLECTIONS[other.kind] === "transfers" &&
      other.toolId === toolId &&
      other.state === "applied" &&
      other.placedAt > loan.placedAt &&
      other.stored.toolRevision <= stored.toolRevision,
  );
}

/** Since its phone last reached the server, the clock was changed and the app was also restarted. */
function isUnknowable(action, outcomes, log: Log) {
  const arrivedBefore = outcomes.filter(
    ({ memberId, arrivedAt }) => memberId === action.memberId && arrivedAt < action.at,
  );
  const lastContact = Math.max(0, ...arrivedBefore.map(({ at }) => at));
  const kinds = log.events
    .filter(
      ({ memberId, at }) =>
        memberId === action.memberId && at >= lastContact && at <= action.arrivedAt,
    )
    .map(({ kind }) => kind);
  return kinds.includes("clockChange") && kinds.includes("restart");
}

function describeMisplaced({ kind, memberId, placedAt, at }, log: Log) {
  const events = log.events
    .filter((event) => event.memberId === memberId)
    .map((event) => `${event.kind} at ${event.at - at} ms`);
  return `A ${kind} was placed ${placedAt - at} ms off. Its phone's events: ${events.join(", ")}`;
}

function replay(start, actions) {
  const tool = { holderName: undefined, isInRepair: false, amounts: replayAmounts(start, actions) };
  for (const { kind, holderName } of actions.filter(({ state }) => state === "applied")) {
    if (kind === "correction") tool.holderName = holderName;
    else if (holderName) Object.assign(tool, { holderName, isInRepair: false });
    if (kind === "repair") tool.isInRepair = true;
    if (kind === "fix") tool.isInRepair = false;
  }
  return tool;
}

function replayProblems(actions) {
  const searchedSinceSeen = new Set();
  let isBroken = false;
  let holderNow;
  for (const { kind, state, holderName, result, searchedName, isAnswer } of actions) {
    if (state !== "applied" || ["note", "returnUpdate", "tagging"].includes(kind)) continue;
    holderNow = holderName ?? holderNow;
    if (result === "broken") isBroken = true;
    if (kind === "fix") isBroken = false;
    if (result === "not_here" && isAnswer) continue;
    if (result === "not_here") searchedSinceSeen.add(searchedName);
    else if (kind !== "correction") searchedSinceSeen.clear();
  }
  return { isBroken, isMissing: searchedSinceSeen.has(holderNow) };
}

function replayReturnDays(actions) {
  const days = { backBy: undefined, returnBy: undefined };
  let lastTransferId;
  for (const { kind, id, state, returnDay, loanId } of actions) {
    if (state !== "applied") continue;
    if (COLLECTIONS[kind] === "transfers") [lastTransferId, days.backBy] = [id, returnDay];
    if (kind === "returnUpdate" && !loanId) days.returnBy = returnDay;
    if (loanId && loanId === lastTransferId) days.backBy = returnDay;
  }
  return days;
}

/** The server's copy of a tool has Firestore's times, and a phone's has numbers. */
const millisOf = (time) => time?.toMillis?.() ?? time ?? 0;

function problemsOf({ condition, holderId }) {
  return {
    isBroken: millisOf(condition.reportedBroken?.at) > millisOf(condition.fixedAt),
    isMissing: Object.keys(condition.notFound ?? {}).some((key) =>
      key.includes(holderId ?? "none"),
    ),
  };
}

export async function audit(company: DocumentReference, startingTools, log: Log, phones: Phone[]) {
  const server = await readServer(company);
  const outcomes = log.actions.map((action) => withOutcome(action, server, log));
  const happened = outcomes.filter(({ wasReportedSaved, stored }) => wasReportedSaved || stored);
  const misplaced = happened.filter(({ at, placedAt }) => Math.abs(placedAt - at) > ROUND_TRIP_MS);
  const unknowable = new Set(misplaced.filter((action) => isUnknowable(action, outcomes, log)));
  for (const action of misplaced.filter((each) => !unknowable.has(each)))
    console.log(describeMisplaced(action, log));
  const bestKnownTime = (action) => (unknowable.has(action) ? action.placedAt : action.at);

  const nameOf = (id) => (server.members.get(id) ?? server.projects.get(id))?.name;
  const undone = [...server.tools.values()].filter((tool) => tool.undone);
  const listed = [...server.tools.values()].filter((tool) => !tool.undone);
  const tools = listed.map((tool) => {
    const history = happened
      .filter(({ toolId, stored }) => toolId === tool.id && stored)
      .sort((a, b) => bestKnownTime(a) - bestKnownTime(b));
    const expected = replay(
      startingTools.find(({ id }) => id === tool.id),
      history,
    );
    return {
      history,
      expected: {
        ...expected,
        problems: replayProblems(history),
        ...replayReturnDays(history),
        taggings: history.filter(({ kind }) => kind === "tagging"),
      },
      copies: [tool, ...phones.map(({ view }) => view.toolById(tool.id))],
    };
  });
  const countWrong = (isRight) =>
    count(
      tools,
      ({ expected, copies }) => !copies.every((copy) => copy && isRight(copy, expected)),
    );

  const loggedIds = new Set([
    ...[...log.actions, ...startingTools].map(({ id }) => id),
    ...log.importedIds,
  ]);
  const storedIds = [
    "transfers",
    "serviceEntries",
    "checks",
    "returnUpdates",
    "taggings",
    "notes",
    "stockChanges",
    "tools",
  ].flatMap((name) => [...server[name].keys()]);
  const projectNames = [...server.projects.values()]
    .filter(({ sameAs }) => !sameAs)
    .map(({ name }) => name);
  const isLost = (action) =>
    !hasRightState(action, log) ||
    String(action.stored.photoKeys ?? action.stored.photoKey ?? []) !==
      String(action.photos.map(({ key }) => key)) ||
    (action.state === "applied" &&
      timesInFeed(action, server) === 0 &&
      !extendsEndedLoan(action, outcomes));

  for (const { photos: _bytes, ...action } of happened.filter(isLost))
    console.log("Lost:", JSON.stringify(action));
  for (const item of phones.flatMap(({ queue }) => queue))
    console.log("Stuck:", JSON.stringify(item));

  return {
    faults: {
      lost: count(happened, isLost),
      doubled:
        count(storedIds, (id) => !loggedIds.has(id)) +
        count(happened, (action) => timesInFeed(action, server) > 1) +
        (projectNames.length - new Set(projectNames).size),
      stuck: phones.flatMap(({ queue }) => queue).length,
      "wrongly undone tools": count(
        undone,
        ({ id }) =>
          happened.some(({ toolId, stored }) => toolId === id && stored) ||
          phones.some(({ view }) => view.toolById(id)),
      ),
      "wrong holders": countWrong(
        ({ holderId, stock }, { holderName }) =>
          (!!stock || nameOf(holderId) === holderName) && !server.projects.get(holderId)?.sameAs,
      ),
      "wrong repairs": countWrong(
        ({ status }, { isInRepair }) => (status === "in_service") === isInRepair,
      ),
      "wrong return days": countWrong(
        ({ lastTransfer, rental }, { backBy, returnBy }) =>
          lastTransfer?.loan?.backBy === backBy && rental?.returnBy === returnBy,
      ),
      "lost tags and first photos": countWrong((tool, { taggings }) =>
        taggings.every(({ tagCode, photos }) =>
          tagCode ? tool.tagCode === tagCode : tool.photoKeys.includes(photos[0].key),
        ),
      ),
      "wrong problems": countWrong((tool, { problems }) =>
        isDeepStrictEqual(problemsOf(tool), problems),
      ),
      "wrong amounts": countWrong((tool, { amounts }) =>
        isDeepStrictEqual(storedAmounts(tool, nameOf), amounts),
      ),
      "wrong times": misplaced.length - unknowable.size,
      "histories out of order": count(tools, ({ history }) =>
        history.some(({ placedAt }, index) => placedAt < history[index - 1]?.placedAt),
      ),
      "missing photos": await countMissingPhotos(happened),
    },
    lateWork: {
      "hand-overs to a merged place": count(happened, ({ missedMerge }) => missedMerge),
      "extensions of a loan that had ended": count(happened, (action) =>
        extendsEndedLoan(action, outcomes),
      ),
      "undone tools brought back": count(listed, ({ id }) => log.undoneIds.has(id)),
    },
    unknowableCount: unknowable.size,
  };
}
