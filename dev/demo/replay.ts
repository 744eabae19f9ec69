import { formatISO } from "date-fns/formatISO";

import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { correctionOf } from "@/domain/records/holder-correction";
import { serviceEntrySchema } from "@/domain/records/kinds/service-entry";
import { NO_COORDINATES } from "@/domain/records/location";
import { trueTimeOf } from "@/domain/records/ordering";
import {
  applyRecord,
  type ArrivedRecord,
  captureRecord,
  judgeRecord,
  type RecordEntry,
  type ToolRecord,
} from "@/domain/records/records";
import { correctionLinkTo } from "@/domain/records/service-log";
import { buildTool } from "@/domain/tools/new-tool";
import { lastEventAt, type Tool } from "@/domain/tools/tool";

import { demoMember, ownerOf, SITES } from "./company";
import { dayFromNow, ownSchedules } from "./due-dates";
import type { Deed, HandOver, Happening } from "./happening";
import { HISTORIES } from "./histories";
import { type DemoPhoto, photosOfHandOver, photosOfTool } from "./photos";
import type { DemoTool } from "./tools";

export interface ToolStory {
  asAdded: Tool;
  tool: Tool;
  records: ToolRecord[];
  photos: DemoPhoto[];
}

function keysOf(photos: DemoPhoto[]): string[] {
  return photos.map(({ key }) => key);
}

function handOverIn(deed: Deed): Partial<HandOver> {
  return deed.kind === "transfer" ? deed : {};
}

function entryOf(
  deed: Deed,
  ids: { id: string; toolId: string },
  at: number,
  photos: DemoPhoto[],
  earlier: ToolRecord[],
  now: number,
): RecordEntry {
  if (deed.kind === "transfer") {
    const { to, portion, atId, place, backInDays, comment = null } = deed;
    const backBy = backInDays === undefined ? null : dayFromNow(backInDays, now);
    const { lat, lng } = SITES[place];
    return {
      ...ids,
      kind: "transfer",
      to,
      portion,
      atId,
      backBy,
      comment,
      lat,
      lng,
      photoKeys: keysOf(photos),
    };
  }
  if (deed.kind === "rental") {
    const day = dayFromNow(deed.backInDays, now);
    return { ...ids, kind: "returnUpdate", update: { type: "rented", vendor: deed.vendor, day } };
  }
  if (deed.kind === "holderCorrection") return correctionOf(ids.toolId, deed, ids.id);
  if (deed.kind === "service") {
    const date = formatISO(at, { representation: "date" });
    return { ...ids, ...deed, date, photoKey: null, setsInService: deed.type === "repair" };
  }
  if (deed.kind === "answer") {
    const transferId = earlier.findLast(({ kind }) => kind === "transfer")?.id;
    return {
      ...ids,
      ...deed,
      ...NO_COORDINATES,
      kind: "check",
      transferId,
      photoKeys: [],
      comment: null,
    };
  }
  if (deed.kind === "costCorrection") {
    const wrong = earlier.findLast((record) => record.kind === "service");
    if (!wrong) throw new Error(`${ids.id} has no service entry to correct.`);
    const { costCents } = deed;
    return serviceEntrySchema.parse({ ...wrong, ...correctionLinkTo(wrong), ...ids, costCents });
  }
  if (deed.kind === "check") return { ...ids, ...deed, photoKeys: [], lat: null, lng: null };
  return { ...ids, ...deed };
}

function sendFromPhone(
  entry: RecordEntry,
  tool: Tool,
  [when, by, deed]: Happening,
  now: number,
): ArrivedRecord {
  const { from, synced = when, batchId = null } = handOverIn(deed);
  const { companyId, userId: byMemberId } = ownerOf(by);
  const followsAt = from ? null : lastEventAt(tool);
  const captured = captureRecord(
    entry,
    { companyId, byMemberId, capturedAt: when(now), followsAt, batchId },
    from ? { ...tool, holderType: from.type, holderId: from.id } : tool,
  );
  return { ...captured, clockErrorMs: 0, leadsBatch: true, createdAt: synced(now) };
}

function withRecord(
  story: ToolStory,
  arrived: ArrivedRecord,
  author: Member,
  company: Company,
): ToolStory {
  const record = { ...arrived, orderedAt: trueTimeOf(arrived) };
  const verdict = judgeRecord(record, { tool: story.tool, author, company });
  if (verdict.state === "refused")
    throw new Error(`${record.id} was refused: ${verdict.refusalCode}`);

  // Each tool is stored once, so its first revision holds the effect of all its records.
  const judged = {
    ...record,
    state: verdict.state,
    reason: null,
    decidedBy: null,
    toolRevision: 1,
  };
  const tool = verdict.state === "applied" ? applyRecord(story.tool, record) : story.tool;
  return { ...story, tool, records: [...story.records, judged] };
}

/** The office's retirements are replayed after the histories, so this verdict is given by hand. */
function withRefusal(story: ToolStory, arrived: ArrivedRecord): ToolStory {
  const refused: ToolRecord = {
    ...arrived,
    orderedAt: trueTimeOf(arrived),
    state: "refused",
    refusalCode: "tool-retired",
    reason: null,
    decidedBy: null,
    toolRevision: 1,
  };
  return { ...story, records: [...story.records, refused] };
}

/**
 * Runs a tool's history through the product's own rules, in memory. Sending each record to the
 * emulator's triggers instead would be slow, and would date every row of the feed today.
 */
export function replayHistory(given: DemoTool, company: Company, now: number): ToolStory {
  const ownPhotos = photosOfTool(given);
  const asAdded = buildTool(given, {
    id: given.id,
    owner: ownerOf(given.addedBy),
    photoKeys: keysOf(ownPhotos),
    categoryId: given.categoryId,
    holder: given.startsWith,
    at: given.added(now),
  });

  const tool = { ...asAdded, ...ownSchedules(now)[given.id] };
  let story: ToolStory = { asAdded, tool, records: [], photos: ownPhotos };
  for (const happening of HISTORIES[given.id] ?? []) {
    const [when, by, deed] = happening;
    const number = story.records.filter(({ kind }) => kind === deed.kind).length + 1;
    const id = `${given.id}-${deed.kind}-${number}`;
    const photos = deed.kind === "transfer" ? photosOfHandOver(id, given, by, deed) : [];
    const entry = entryOf(deed, { id, toolId: given.id }, when(now), photos, story.records, now);
    const arrived = sendFromPhone(entry, story.tool, happening, now);
    const { isRequest, wasRetired } = handOverIn(deed);
    const companyThen = { ...company, fieldTransfersEnabled: !isRequest };
    story = { ...story, photos: [...story.photos, ...photos] };
    story = wasRetired
      ? withRefusal(story, arrived)
      : withRecord(story, arrived, demoMember(by, now), companyThen);
  }
  return story;
}
