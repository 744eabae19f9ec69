import { byId, EMPTY_MIRROR, withTools } from "@/domain/mirror/mirror";
import { capturedRecordSchema } from "@/domain/records/records";

import { aCategory, aCompany, aMember, aPhotoKey, aProject, at, aTool } from "./builders";

export const ANA = { companyId: "acme", userId: "ana" };

export const aNewTool = (fields = {}) => ({
  id: "saw",
  name: "Track saw",
  description: "",
  brand: null,
  model: null,
  serialNumber: null,
  internalNumber: null,
  tagCode: null,
  stock: null,
  categoryId: null,
  holder: { type: "none", id: null },
  photoKeys: [aPhotoKey()],
  ...fields,
});

/** A new tool as its form gives it. */
export function aToolEntry(fields = {}) {
  const { categoryId, ...tool } = aNewTool();
  return { ...tool, category: { type: "none" }, ...fields };
}

export const aDirectory = ({
  members = [aMember()],
  people = [],
  projects = [],
  sameAs = {},
} = {}) => ({
  members: byId(members),
  people: byId(people),
  projects: byId(projects),
  sameAs: new Map(Object.entries(sameAs)),
});

export const aMirror = ({ tools = [aTool()], projects = [], requests = [], ...fields } = {}) => ({
  ...withTools(EMPTY_MIRROR, tools),
  company: aCompany(),
  members: byId([aMember()]),
  projects: byId(projects),
  requests: byId(requests),
  isComplete: true,
  ...fields,
});

/** Saved on a phone whose clock is known to be right. */
const savedAt = (capturedAt) => ({
  sequence: capturedAt,
  capturedAt,
  clock: { runId: "run", uptimeMs: 0, errorMs: 0 },
  progress: { stage: "waiting" },
});

export const waiting = (record) => ({
  ...savedAt(record.capturedAt),
  type: "record",
  id: record.id,
  toolName: "Hammer drill",
  destinationName: null,
  record: capturedRecordSchema.parse(record),
});

export const waitingTool = (fields = {}) => {
  const tool = aNewTool(fields);
  return { ...savedAt(at("07:00")), type: "newTool", id: tool.id, toolName: tool.name, tool };
};

export const waitingProject = (fields = {}) => {
  const project = aProject(fields);
  return { ...savedAt(at("07:00")), type: "newProject", id: project.id, project };
};

export const waitingCategory = (fields = {}) => {
  const category = aCategory(fields);
  return { ...savedAt(at("07:00")), type: "newCategory", id: category.id, category };
};

export const sent = (item) => ({ ...item, progress: { stage: "sent" } });

export const accepted = (item, verdict = {}) => ({
  ...item,
  progress: {
    stage: "accepted",
    state: "applied",
    orderedAt: item.capturedAt,
    toolRevision: 1,
    ...verdict,
  },
});

export const refused = (item) => ({
  ...item,
  progress: { stage: "refused", problem: { code: "conflict", message: "Refused." } },
});
