import { byId, EMPTY_MIRROR, withTools } from "@/domain/mirror/mirror";
import { capturedRecordSchema } from "@/domain/records/records";

import { aCompany, aMember, aPhotoKey, at, aTool } from "./builders";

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
  category: { type: "none" },
  holder: { type: "none", id: null },
  photoKeys: [aPhotoKey()],
  ...fields,
});

export const aMirror = ({ tools = [aTool()], projects = [], ...fields } = {}) => ({
  ...withTools(EMPTY_MIRROR, tools),
  company: aCompany({ activeToolCount: tools.length }),
  members: byId([aMember()]),
  projects: byId(projects),
  isComplete: true,
  ...fields,
});

export const waiting = (record) => ({
  type: "record",
  id: record.id,
  capturedAt: record.capturedAt,
  toolName: "Hammer drill",
  progress: { stage: "waiting" },
  record: capturedRecordSchema.parse(record),
});

export const waitingTool = (fields = {}) => {
  const tool = aNewTool(fields);
  const progress = { stage: "waiting" };
  return {
    type: "newTool",
    id: tool.id,
    capturedAt: at("07:00"),
    toolName: tool.name,
    progress,
    tool,
  };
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
