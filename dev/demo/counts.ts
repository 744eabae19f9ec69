import { expectedAt } from "@/domain/counts/open-count";
import { NO_COORDINATES } from "@/domain/records/location";
import { arrivedRecordSchema, captureRecord } from "@/domain/records/records";
import { missingReportOf } from "@/domain/tools/problems";
import type { Backend } from "@/functions/backend";
import { companyData, readableIn } from "@/functions/collections";
import { countHandlers } from "@/functions/counts/handlers";
import { judgeRecords } from "@/functions/records/judge-records";
import { recordOf } from "@/functions/records/records";

import { type Moment, workdaysAgo } from "./calendar";
import { ADMIN_ID, demoMember, ownerOf } from "./company";

const COUNT_ID = "mill-street-count";
const SITE = { type: "project", id: "mill-street" } as const;
const TRUCK = { type: "project", id: "truck-4" } as const;

/** Tom counts what has been at the site since before then, and sees all of it but one tool. */
async function countTheSite(backend: Backend): Promise<void> {
  const at = backend.now();
  const tom = { ...ownerOf("tom"), member: demoMember("tom", at) };
  const data = companyData(backend.db, tom.companyId);
  const tools = expectedAt(SITE, readableIn(await data.tools.get())).filter(
    (tool) =>
      !tool.stock &&
      !missingReportOf(tool) &&
      (tool.lastTransfer?.orderedAt ?? tool.createdAt) < at,
  );

  const stamp = {
    companyId: tom.companyId,
    byMemberId: tom.userId,
    capturedAt: at,
    followsAt: null,
    batchId: COUNT_ID,
  };
  const line = {
    kind: "check",
    result: "here",
    where: SITE,
    countId: COUNT_ID,
    comment: null,
    ...NO_COORDINATES,
  } as const;
  const records = tools
    .slice(1)
    .map((tool) =>
      captureRecord(
        { ...line, id: `${COUNT_ID}-${tool.id}`, toolId: tool.id, photoKeys: [] },
        stamp,
        tool,
      ),
    );

  const batch = backend.db.batch();
  // No record leads the batch, so no trigger judges it by today's clock.
  const arrival = { clockErrorMs: 0, leadsBatch: false, createdAt: at };
  for (const record of records)
    batch.set(recordOf(data, record), arrivedRecordSchema.encode({ ...record, ...arrival }));
  await batch.commit();
  await judgeRecords(backend, tom, { records });

  const notSeenIds = tools.slice(0, 1).map(({ id }) => id);
  const count = { id: COUNT_ID, holder: SITE, notSeenIds, followsAt: null };
  await countHandlers.saveCount(backend, tom, { count, capturedAt: at, clockErrorMs: 0 });
}

/** One count that was made and one that is asked for, by the real handlers with their clock set back. */
export async function makeCounts(backend: Backend, now: number): Promise<void> {
  const admin = { ...ownerOf(ADMIN_ID), member: demoMember(ADMIN_ID, now) };
  const at = (moment: Moment): Backend => ({ ...backend, now: () => moment(now) });

  await countTheSite(at(workdaysAgo(2, 15, 10)));
  await countHandlers.askForCount(at(workdaysAgo(1, 7, 20)), admin, {
    holder: TRUCK,
    ask: { memberId: "marco", repeat: "weekly" },
  });
}
