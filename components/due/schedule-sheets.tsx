import type { ReactElement } from "react";

import type { SheetProps } from "@/components/ui/sheets/sheet";
import { fixedDateOf } from "@/domain/due/due";
import type { Tool } from "@/domain/tools/tool";
import { useCall } from "@/hooks/use-call";
import { useCompanyView } from "@/hooks/use-company-view";

import { ScheduleEditor } from "./schedule-editor";
import { useSaveToolSchedule } from "./use-save-tool-schedule";

type Shown = Pick<SheetProps, "visible" | "onClose">;

export function CategoryScheduleSheet({
  categoryId,
  ...sheet
}: Shown & { categoryId: string }): ReactElement {
  const call = useCall();
  const category = useCompanyView((view) => view.categories.get(categoryId));
  return (
    <ScheduleEditor
      {...sheet}
      name={category?.name ?? ""}
      scheduleOf={(type) => ({ interval: category?.intervals?.[type] ?? null, fixedDate: null })}
      onSave={(type, { interval }) => call("setCategoryInterval", { categoryId, type, interval })}
    />
  );
}

export function ToolScheduleSheet({ tool, ...sheet }: Shown & { tool: Tool }): ReactElement {
  const save = useSaveToolSchedule(tool.id);
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? ""));
  return (
    <ScheduleEditor
      {...sheet}
      name={tool.name}
      categoryIntervals={category?.intervals ?? {}}
      scheduleOf={(type) => ({
        interval: tool.intervals?.[type] ?? null,
        fixedDate: fixedDateOf(tool, type),
      })}
      onSave={save}
    />
  );
}
