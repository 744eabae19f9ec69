import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { type FormDraft, useDraft } from "@/components/drafts/use-draft";
import { AppError } from "@/domain/app-error";
import { dueDayField, upcomingDayField } from "@/domain/due/return-dates";
import { stillOpen } from "@/domain/holders/destinations";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { UnreadableItem } from "@/domain/queue/queue-item";
import {
  type HandOver,
  handOverSchema,
  type HandOverValues,
  type Lineup,
  lineUp,
  transferOf,
  whyLeftOut,
} from "@/domain/records/hand-over";
import { destinationOf } from "@/domain/records/kinds/transfer";
import type { CapturedRecord, OfKind } from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import { type Action, useAction } from "@/hooks/use-action";
import { useDirectory, useToday } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";

import { type LocationStamp, useLocation } from "./use-location";
import { useWorkplaceId } from "./use-workplace";

export type HandOverForm = UseFormReturn<HandOverValues, unknown, HandOver>;

export interface RefusedTransfer {
  itemId: string;
  record: OfKind<CapturedRecord, "transfer">;
}

interface TransferFormState {
  form: HandOverForm;
  draft: FormDraft;
  place: LocationStamp;
  tools: readonly Tool[];
  to: Holder | null;
  atId: string | null;
  lineup: Lineup;
  save: Action<[handOver: HandOver, onSaved: (count: number) => void]>;
  /** Stays true after a save, while the screen slides away. */
  isSaving: boolean;
}

export function useTransferForm(
  liveTools: readonly Tool[],
  refused: RefusedTransfer | null,
  unreadable: UnreadableItem | undefined,
): TransferFormState {
  const { fieldWork, outbox, preferences } = useWorkspace();
  const directory = useDirectory();
  const place = useLocation();
  const today = useToday();
  // A refused transfer keeps its time, so its Back by day may have passed.
  const backBy = (refused ? dueDayField : upcomingDayField(today)).nullish();
  const form: HandOverForm = useForm({
    resolver: zodResolver(handOverSchema.extend({ backBy })),
    defaultValues: {
      to: refused && destinationOf(refused.record),
      atId: refused?.record.atId,
      backBy: refused?.record.backBy ?? null,
      photoKeys: refused?.record.photoKeys ?? unreadable?.photoKeys ?? [],
      toolPhotos: {},
      comment: refused?.record.comment ?? "",
    },
  });
  const draft = useDraft(form);
  const chosen = useWatch({ control: form.control, name: "to" });
  const to = chosen && stillOpen(chosen, directory);
  const atId = useWorkplaceId(to, useWatch({ control: form.control, name: "atId" }));
  // A save moves the tools at once, and the closing form must not rearrange itself for that.
  const [toolsAtSave, setToolsAtSave] = useState<readonly Tool[] | null>(null);

  async function store(handOver: HandOver, going: readonly Tool[]): Promise<void> {
    if (refused) {
      const stamp = { formId: draft.id, place: refused.record };
      const entry = transferOf(refused.record.toolId, handOver, stamp);
      return fieldWork.correctRecord(refused.itemId, entry);
    }
    const stamp = { formId: draft.id, place: place.read() };
    const entries = going.map(({ id }) => transferOf(id, handOver, stamp));
    return fieldWork.saveRecords(entries);
  }

  const save = useAction(async (handOver: HandOver, onSaved: (count: number) => void) => {
    if (!to) throw new AppError("invalid", t("That destination is gone. Choose another."));
    const lineup = lineUp(liveTools);
    if (lineup.going.length === 0) throw new AppError("invalid", whyLeftOut(lineup));

    setToolsAtSave(liveTools);
    await store({ ...handOver, to, atId }, lineup.going);
    if (unreadable) await outbox.discardUnreadable(unreadable);
    await draft.drop();
    await preferences.rememberDestination(to).catch(logUnexpected);
    await preferences.rememberWorkplace(to, atId).catch(logUnexpected);
    onSaved(lineup.going.length);
  });

  const isSaving = toolsAtSave !== null && save.problem === null;
  const tools = isSaving ? toolsAtSave : liveTools;
  return { form, draft, place, tools, to, atId, lineup: lineUp(tools), save, isSaving };
}
