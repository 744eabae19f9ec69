import { type ReactElement, useState } from "react";

import type { ScreenProps, StackParams } from "@/app/routes";
import { AddToolForm } from "@/components/tool-form/add-tool-form";
import { findHolder } from "@/domain/holders/holder";
import { CODE_FIELDS } from "@/domain/tools/codes";
import {
  BLANK_TOOL_FORM,
  formForAnother,
  formForCorrection,
  formForScan,
  type ToolEntry,
  type ToolFormValues,
} from "@/domain/tools/tool-form";
import { useDirectory } from "@/hooks/use-company-view";
import { useRefusedItem, useUnreadableItem } from "@/hooks/use-outbox";

function formFor(params: StackParams["AddTool"]): ToolFormValues {
  if (!params?.code) return BLANK_TOOL_FORM;
  // An address can name any field at all.
  const field = CODE_FIELDS.find((known) => known === params.codeField) ?? "tagCode";
  return formForScan({ field, code: params.code });
}

export function AddToolScreen({ route, navigation }: ScreenProps<"AddTool">): ReactElement {
  const item = useRefusedItem(route.params?.correctItemId);
  const refused = item?.type === "newTool" ? item : undefined;
  const [previous, setPrevious] = useState<ToolEntry | null>(null);
  const unreadable = useUnreadableItem(route.params?.correctItemId);
  const holder = findHolder(route.params?.holderId ?? "", useDirectory()) ?? BLANK_TOOL_FORM.holder;
  const first = refused
    ? formForCorrection(refused.tool)
    : { ...formFor(route.params), holder, photoKeys: unreadable?.photoKeys ?? [] };

  function addAnother(saved: ToolEntry): void {
    navigation.setParams({ code: undefined, codeField: undefined, correctItemId: undefined });
    setPrevious(saved);
  }

  return (
    <AddToolForm
      // Each tool gets a form of its own, and with it a new id.
      key={previous?.id}
      start={previous ? formForAnother(previous) : first}
      refused={refused}
      unreadable={previous ? undefined : unreadable}
      onAddAnother={addAnother}
    />
  );
}
