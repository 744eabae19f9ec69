import { intervalOf, lastPassedOn, serviceDueOf } from "@/domain/due/due";
import { latestPasses, SCHEDULED_TYPES, type ScheduledType } from "@/domain/due/schedule";
import {
  type Holder,
  holderKey,
  isGone,
  isPerson,
  isSameHolder,
  NOBODY,
} from "@/domain/holders/holder";
import { comesBack, type ImportedStock, type ImportedTool } from "@/domain/import/imported-tool";
import { t } from "@/domain/language/words";
import { addAt } from "@/domain/stock/amount-changes";
import { amountAt, balancesOf } from "@/domain/stock/amounts";
import { sumOf } from "@/domain/stock/stock";
import { type Report, reportOf } from "@/domain/tools/condition";
import type { ToolCost } from "@/domain/tools/cost";
import { IDENTITY_FIELDS } from "@/domain/tools/identity";
import { buildTool } from "@/domain/tools/new-tool";
import { brokenReportOf } from "@/domain/tools/problems";
import {
  holderOf,
  type Tool,
  type ToolIdentity,
  withCondition,
  withStatus,
} from "@/domain/tools/tool";

import type { Names } from "./names";

/*
 * What a row does to a tool. A blank cell erases nothing. Nobody knows how old a sheet is, so it gives
 * way to whatever members have recorded. Each step gives back the same object if it changes nothing.
 */

export interface ImportContext {
  names: Names;
  byMemberId: string;
  at: number;
  /** In the company's time zone. */
  today: string;
}

type Step = (tool: Tool, row: ImportedTool, context: ImportContext) => Tool;

/** Stands for a record's id in a report or a pass that came from a sheet. */
const FROM_SHEET = "import";

function withFields<Thing extends object>(thing: Thing, fields: Partial<Thing>): Thing {
  const isSame = Object.entries(fields).every(([key, value]) => {
    const known: unknown = Reflect.get(thing, key);
    return value === known || JSON.stringify(value) === JSON.stringify(known);
  });
  return isSame ? thing : { ...thing, ...fields };
}

function isByMember(report: Report | null): boolean {
  return report !== null && report.recordId !== FROM_SHEET;
}

/**
 * The row's name, brand, model and codes, where they are new to the tool. A value that an edit has
 * replaced is old news, except in our export, whose rows are edits themselves.
 */
export function newIdentityIn(row: ImportedTool, tool: Tool): Partial<ToolIdentity> {
  const known = row.id ? [tool] : [tool, ...(tool.formerly ?? [])];
  const news: Partial<ToolIdentity> = {};
  for (const field of IDENTITY_FIELDS) {
    const value = row[field];
    if (value !== null && known.every((each) => each[field] !== value)) news[field] = value;
  }
  return news;
}

const withDetails: Step = (tool, row, { names }) => {
  const news = newIdentityIn(row, tool);
  return withFields(tool, {
    ...news,
    ...(news.name && { nameLower: news.name.toLowerCase() }),
    ...(tool.formerly && { formerly: tool.formerly.map((each) => ({ ...each, ...news })) }),
    categoryId: names.categoryIdOf(row.category) ?? tool.categoryId,
    description: row.description || tool.description,
  });
};

function wasMovedByMember({ lastTransfer }: Tool): boolean {
  return lastTransfer !== null && !lastTransfer.isImported;
}

/** Whether a member has handed it over, searched for it in vain, or changed its amount. */
export function isTrackedByCrew(tool: Tool): boolean {
  const { condition, stock } = tool;
  return (
    wasMovedByMember(tool) ||
    Object.values(condition.notFound ?? {}).some(isByMember) ||
    (stock !== null && stock.recentChangeIds.length > 0)
  );
}

/** A tool can come in at an archived job or with someone who has left, but none is moved there. */
function mayGoTo(holder: Holder, tool: Tool, names: Names): boolean {
  const isNewTool = tool.revision === 0;
  return isNewTool || !isGone(holder, { ...names, sameAs: new Map() });
}

const withHolder: Step = (tool, row, { names }) => {
  const holder = names.holderFor(row.holder);
  if (tool.stock || holder.type === "none") return tool;
  if (isTrackedByCrew(tool) || !mayGoTo(holder, tool, names)) return tool;
  // The row names the place where a person has it, and leaves the person blank.
  if (holder.id === tool.atId) return tool;

  const keptAtId = isSameHolder(holder, holderOf(tool)) ? tool.atId : null;
  const place = names.holderFor(row.at);
  const isAtPlace = isPerson(holder) && place.type === "project" && mayGoTo(place, tool, names);
  return withFields(tool, {
    holderType: holder.type,
    holderId: holder.id,
    atId: isAtPlace ? place.id : keptAtId,
  });
};

/**
 * An item's rows give all of its amounts, unless one of them was left out. A lone amount with no
 * holder gives only its total.
 */
function withAmounts(
  tool: Tool,
  amounts: ImportedStock["amounts"],
  { hasRowsLeftOut }: ImportedTool,
  { names, at }: ImportContext,
): Tool {
  const stated = amounts.map(({ holder, amount }) => ({ holder: names.holderFor(holder), amount }));
  const addsToGoneHolder = stated.some(
    ({ holder, amount }) => amount > amountAt(tool, holder) && !mayGoTo(holder, tool, names),
  );
  if (addsToGoneHolder) return tool;

  const [first] = stated;
  if (stated.length === 1 && first?.holder.type === "none" && !hasRowsLeftOut) {
    const gap = sumOf([first.amount, -(tool.stock?.amount ?? 0)]);
    return gap === 0 ? tool : addAt(tool, holderOf(tool), gap, at);
  }

  return [...stated, ...(hasRowsLeftOut ? [] : balancesOf(tool))].reduce((item, { holder }) => {
    const here = stated.filter((each) => isSameHolder(each.holder, holder));
    const gap = sumOf([...here.map(({ amount }) => amount), -amountAt(item, holder)]);
    return gap === 0 ? item : addAt(item, holder, gap, at);
  }, tool);
}

/** Only a new item takes `comesBack` from its row, since a sheet can only hint at it. */
function withStockDetails(tool: Tool, stated: ImportedStock): Tool {
  const before = tool.stock ?? {
    amount: 0,
    unit: t("pcs"),
    reorderLevel: 0,
    comesBack: comesBack(stated),
    recentChangeIds: [],
  };
  const stock = {
    ...before,
    unit: stated.unit ?? before.unit,
    reorderLevel: stated.reorderLevel ?? before.reorderLevel,
  };
  return withFields(tool, { stock });
}

const withStock: Step = (tool, row, context) => {
  const { stock: stated, isOnePiece, holder } = row;
  if (isTrackedByCrew(tool)) return stated && tool.stock ? withStockDetails(tool, stated) : tool;
  if (stated) return withAmounts(withStockDetails(tool, stated), stated.amounts, row, context);
  return tool.stock && isOnePiece ? withAmounts(tool, [{ holder, amount: 1 }], row, context) : tool;
};

function sheetReport(
  earlier: Report | null | undefined,
  { problem }: ImportedTool,
  { byMemberId, at }: ImportContext,
): Report {
  const report = reportOf({ id: FROM_SHEET, byMemberId }, at, problem);
  return earlier ? { ...earlier, text: report.text ?? earlier.text } : report;
}

const withBroken: Step = (tool, row, context) => {
  const { reportedBroken, fixedAt } = tool.condition;
  if (!row.status || fixedAt !== null || isByMember(brokenReportOf(tool))) return tool;
  return withCondition(tool, {
    reportedBroken: row.status.isBroken ? sheetReport(reportedBroken, row, context) : null,
  });
};

/** The report names the holder that was searched, so it follows a tool that the sheet moves. */
const withMissing: Step = (tool, row, context) => {
  const reports = Object.values(tool.condition.notFound ?? {});
  if (tool.condition.seen || isTrackedByCrew(tool)) return tool;
  const isMissing = row.status?.isMissing ?? reports.length > 0;
  const searched = holderKey(holderOf(tool));
  return withCondition(tool, {
    notFound: isMissing ? { [searched]: sheetReport(reports[0], row, context) } : {},
  });
};

/** A sheet's repair dates from when the tool was added, which tells it from one that a member logged. */
const withRepair: Step = (tool, { status }) => {
  const { inServiceSince, createdAt, condition } = tool;
  const wasLogged = inServiceSince !== null && inServiceSince !== createdAt;
  if (!status || wasLogged || condition.seen || wasMovedByMember(tool)) return tool;
  return withFields(tool, { inServiceSince: status.isInService ? createdAt : null });
};

/** A sheet restores no tool, and does not retire one again that an admin has restored. */
const withRetirement: Step = (tool, { status, lostOn, caseNumber }, { at }) => {
  if (!status?.retiredAs || tool.wasRetiredByImport) return tool;
  const loss = lostOn ? { loss: { day: lostOn, caseNumber } } : {};
  return {
    ...tool,
    retirement: { reason: status.retiredAs, at, ...loss },
    wasRetiredByImport: true,
  };
};

const withStanding: Step = (tool, row, context) => {
  if (tool.retirement) return tool;
  const steps = [withBroken, withMissing, withRepair, withRetirement];
  return steps.reduce((result, step) => step(result, row, context), tool);
};

const withRental: Step = (tool, { rental }) =>
  rental && tool.rentalSetAt === undefined ? withFields(tool, { rental }) : tool;

type ScheduleStep = (
  tool: Tool,
  type: ScheduledType,
  row: ImportedTool,
  context: ImportContext,
) => Tool;

const withInterval: ScheduleStep = (tool, type, row, { names }) => {
  const stated = row.intervals[type];
  const known = intervalOf(tool, type, names.categories);
  if (!stated || (stated.count === known?.count && stated.unit === known.unit)) return tool;
  return { ...tool, intervals: { ...tool.intervals, [type]: stated } };
};

function sheetEntryIdOf(type: ScheduledType): string {
  return `${FROM_SHEET}-${type}`;
}

const withLastDate: ScheduleStep = (tool, type, row) => {
  const day = row.lastDates[type];
  if (!day) return tool;
  const pass = { type, entryId: sheetEntryIdOf(type), day };
  const after = { ...tool, passes: latestPasses([...(tool.passes ?? []), pass]) };
  return lastPassedOn(after, type) === lastPassedOn(tool, type) ? tool : after;
};

/** A date that follows from the interval is not stored, so that it moves on with the next pass. */
const withNextDate: ScheduleStep = (tool, type, row, { names, today }) => {
  const day = row.nextDates[type];
  if (!day || day === tool.fixedDates?.[type]?.day) return tool;

  const passedOn = lastPassedOn(tool, type) ?? "";
  const hasPassedSince = passedOn >= day || passedOn > (row.lastDates[type] ?? today);
  const due = serviceDueOf(tool, type, names.categories);
  if (hasPassedSince || day === due?.day) return tool;
  return { ...tool, fixedDates: { ...tool.fixedDates, [type]: { day, enteredOn: today } } };
};

const withSchedules: Step = (tool, row, context) => {
  let result = tool;
  for (const type of SCHEDULED_TYPES) {
    for (const step of [withInterval, withLastDate, withNextDate]) {
      result = step(result, type, row, context);
    }
  }
  return result;
};

/** A counted item has no schedules or return dates. */
const withDates: Step = (tool, row, context) =>
  tool.stock ? tool : withSchedules(withRental(tool, row, context), row, context);

const STEPS = [withDetails, withHolder, withStock, withDates, withStanding];

/** Quicker than `applyRow`, since it stops at the first change. */
export function changesNothing(tool: Tool, row: ImportedTool, context: ImportContext): boolean {
  return STEPS.every((step) => step(tool, row, context) === tool);
}

/** The tool as the row leaves it, or the same object if the row has no news. */
export function applyRow(tool: Tool, row: ImportedTool, context: ImportContext): Tool {
  const after = STEPS.reduce((result, step) => step(result, row, context), tool);
  return after === tool ? tool : withStatus(after);
}

/** Likewise for what the tool cost. */
export function applyCost(known: ToolCost, { cost }: ImportedTool): ToolCost {
  return withFields(known, {
    costCents: cost.costCents ?? known.costCents,
    purchasedOn: cost.purchasedOn ?? known.purchasedOn,
    supplier: cost.supplier ?? known.supplier,
  });
}

export function buildImportedTool(
  row: ImportedTool,
  { id, companyId, createdAt }: Pick<Tool, "id" | "companyId" | "createdAt">,
  context: ImportContext,
): Tool {
  const bare = buildTool(
    { ...row, stock: null },
    {
      id,
      owner: { companyId, userId: context.byMemberId },
      photoKeys: [],
      categoryId: null,
      holder: NOBODY,
      at: createdAt,
    },
  );
  return applyRow(bare, row, context);
}
