import { applyRecord } from "@/domain/records/records";

import { aCheck, aTool } from "./builders";

function reported(result, fields) {
  const tool = aTool(fields);
  return applyRecord(tool, aCheck({ result, whereType: tool.holderType, whereId: tool.holderId }));
}

export const aBrokenTool = (fields = {}) => reported("broken", fields);
export const aMissingTool = (fields = {}) => reported("not_here", fields);
