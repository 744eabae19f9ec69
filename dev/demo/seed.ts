import { NO_COST } from "@/domain/tools/cost";
import { holderOf } from "@/domain/tools/tool";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";
import { fingerprintOf, undoLogOf } from "@/functions/import/undo-log";
import { saveVerdicts } from "@/functions/records/records";
import { mailScheduleOf, scheduleForNextMorning } from "@/functions/reminders/mail-schedule";
import { doneBy, logActivity } from "@/functions/shared/activity";
import { claimCodes } from "@/functions/shared/code-claims";
import { saveTool } from "@/functions/shared/tools";
import type { Writer } from "@/functions/shared/writer";
import { saveUser } from "@/functions/sign-in/accounts";

import { ADMIN_ID, CATEGORIES, CHUY, demoCompany, demoMembers, PROJECTS, USERS } from "./company";
import { DEMO_COSTS } from "./costs";
import { makeCounts } from "./counts";
import { doOfficeWork } from "./office-work";
import { uploadPhoto } from "./photos";
import { replayHistory, type ToolStory } from "./replay";
import { buyPro } from "./subscription";
import { holdSupportChats } from "./support-threads";
import { DEMO_TOOLS } from "./tools";

/** Only an import makes a tool with no photo. */
function wasImported({ asAdded }: ToolStory): boolean {
  return asAdded.photoKeys.length === 0;
}

function logArrivals(writer: Writer, data: CompanyData, stories: ToolStory[]): void {
  for (const { asAdded: tool } of stories.filter((story) => !wasImported(story))) {
    logActivity(writer, data, tool.id, {
      ...doneBy(tool.createdBy, tool.id, tool.createdAt),
      kind: "tool_added",
      photoKeys: tool.photoKeys,
      to: holderOf(tool),
    });
  }
}

function logImport(writer: Writer, data: CompanyData, stories: ToolStory[]): void {
  const tools = stories.filter(wasImported).map(({ asAdded }) => asAdded);
  const id = "hand-tools";
  const fileName = "hand-tools.csv";
  const at = Math.max(...tools.map(({ createdAt }) => createdAt));
  const counts = { toolCount: tools.length, changedCount: 0 };

  const { run, writtenTools } = undoLogOf(data, id);
  writer.set(run, {
    ...counts,
    id,
    companyId: data.company.id,
    fileName,
    at,
    partCount: 1,
    undo: null,
  });
  writer.set(writtenTools.doc(id), {
    part: 1,
    tools: tools.map((tool) => ({
      toolId: tool.id,
      before: null,
      fingerprint: fingerprintOf(tool, DEMO_COSTS.get(tool.id) ?? NO_COST),
    })),
  });
  logActivity(writer, data, id, {
    ...doneBy(ADMIN_ID, null, at),
    ...counts,
    kind: "import",
    text: fileName,
    isUndo: false,
  });
}

/** The records already have their verdicts, so the triggers leave them alone. */
function saveStory(writer: Writer, data: CompanyData, { tool, records }: ToolStory): void {
  saveTool(writer, data, tool);
  claimCodes(writer, data, tool);
  for (const record of records) saveVerdicts(writer, data, [{ record, tool }], record.createdAt);
}

export async function seedDemoCompany(backend: Backend): Promise<void> {
  const now = backend.now();
  const company = demoCompany(now);
  const stories = DEMO_TOOLS.map((tool) => replayHistory(tool, company, now));
  const data = companyData(backend.db, company.id);

  const batch = backend.db.batch();
  batch.set(data.company, company);
  if (company.timeZone)
    batch.set(mailScheduleOf(data), scheduleForNextMorning(company.timeZone, now));
  for (const user of USERS) saveUser(batch, backend.db, user);
  for (const member of demoMembers(now)) batch.set(data.members.doc(member.id), member);
  batch.set(data.people.doc(CHUY.id), CHUY);
  for (const project of PROJECTS) batch.set(data.projects.doc(project.id), project);
  for (const category of CATEGORIES) batch.set(data.categories.doc(category.id), category);
  for (const story of stories) saveStory(batch, data, story);
  for (const [toolId, cost] of DEMO_COSTS) batch.set(data.toolCosts.doc(toolId), cost);
  logArrivals(batch, data, stories);
  logImport(batch, data, stories);
  await batch.commit();
  await buyPro(backend, now);

  const photos = stories.flatMap((story) => story.photos);
  await Promise.all([
    doOfficeWork(backend, now),
    ...photos.map((photo) => uploadPhoto(backend.bucket, photo)),
  ]);
  await makeCounts(backend, now);
  await holdSupportChats(backend, now);
}
