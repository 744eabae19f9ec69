import { dayOf } from "@/domain/language/dates";
import type { Backend } from "@/functions/backend";
import { confirmTransfer, declineTransfer, withdrawRequest } from "@/functions/records/approvals";
import { changeTools } from "@/functions/tools/change-tools";
import { editTool } from "@/functions/tools/edit-tool";

import { type Moment, workdaysAgo } from "./calendar";
import { ADMIN_ID, demoMember, ownerOf } from "./company";

/** What was decided about tools and requests, done by the real handlers with their clock set back. */
export async function doOfficeWork(backend: Backend, now: number): Promise<void> {
  const admin = { ...ownerOf(ADMIN_ID), member: demoMember(ADMIN_ID, now) };
  const jose = { ...ownerOf("jose"), member: demoMember("jose", now) };
  const at = (moment: Moment): Backend => ({ ...backend, now: () => moment(now) });

  const breakIn = workdaysAgo(10, 8, 15);
  await changeTools(at(breakIn), admin, {
    toolIds: ["stolen-generator", "stolen-saw"],
    change: {
      type: "retire",
      reason: "stolen",
      loss: { day: dayOf(breakIn(now)), caseNumber: "PD-48213" },
    },
    batchId: "break-in",
  });
  await changeTools(at(workdaysAgo(7, 11, 5)), admin, {
    toolIds: ["old-grinder"],
    change: { type: "retire", reason: "worn_out" },
    batchId: null,
  });
  await editTool(at(workdaysAgo(3, 10, 30)), admin, {
    toolId: "compressor",
    changes: { tagCode: "QR-0016" },
  });
  await withdrawRequest(at(workdaysAgo(1, 8, 5)), jose, { transferId: "generator-2-transfer-1" });
  await confirmTransfer(at(workdaysAgo(1, 8, 32)), admin, {
    transferId: "framing-nailer-transfer-2",
  });
  await declineTransfer(at(workdaysAgo(1, 9, 40)), admin, {
    transferId: "mitre-saw-transfer-2",
    reason: "Cedar Ridge needs it until the trim is done.",
  });
}
