import type { ScheduledType } from "@/domain/due/schedule";
import type { Schedule } from "@/domain/due/schedule-form";
import { useCall } from "@/hooks/use-call";
import { useWorkspace } from "@/hooks/use-workspace";
import { takeInTools } from "@/stores/mirror-store";

export function useSaveToolSchedule(
  toolId: string,
): (type: ScheduledType, schedule: Schedule) => Promise<void> {
  const call = useCall();
  const { mirror } = useWorkspace();
  return async (type, schedule) => {
    const { tool } = await call("setToolSchedule", { toolId, type, ...schedule });
    takeInTools(mirror, [tool]);
  };
}
