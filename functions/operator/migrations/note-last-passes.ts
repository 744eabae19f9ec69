import { latestPasses } from "@/domain/due/schedule";
import { passesIn } from "@/domain/records/kinds/service-entry";
import { toolRecordSchema } from "@/domain/records/records";
import { toolSchema } from "@/domain/tools/tool";
import { readableIn, typed } from "@/functions/collections";
import { recordsOf } from "@/functions/records/records";
import { saveTool } from "@/functions/shared/tools";

import type { MigrationStep } from "./step";

/** The first release did not note on a tool when it was last inspected or calibrated. */
export const noteLastPasses: MigrationStep = {
  name: "note-last-passes",
  documentsOf: (data) => data.tools,
  // A tool that was inspected since the upgrade may still lack its older calibration.
  mayNeedChange: () => true,
  async migrate(transaction, data, document) {
    const tool = toolSchema.parse(document.data());
    const applied = await transaction.get(
      typed(recordsOf(data, "service"), toolRecordSchema)
        .where("toolId", "==", tool.id)
        .where("state", "==", "applied"),
    );
    const logged = passesIn(readableIn(applied).filter((record) => record.kind === "service"));
    // A date from an imported list is on the tool alone, with no entry in the log.
    const passes = latestPasses([...(tool.passes ?? []), ...logged]);
    if (JSON.stringify(passes) === JSON.stringify(tool.passes ?? [])) return false;

    saveTool(transaction, data, { ...tool, passes });
    return true;
  },
};
