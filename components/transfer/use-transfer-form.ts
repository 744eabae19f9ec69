import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";

import { type FormDraft, useDraft } from "@/components/drafts/use-draft";
import { AppError } from "@/domain/app-error";
import { dueDayField, upcomingDayField } from "@/domain/due/return-dates";
import { stillOpen } from "@/domain/holders/destinations";
import { findHolder, type Holder } from "@/domain/holders/holder";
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
import { destinationOf, originOf, type Portion } from "@/domain/records/kinds/transfer";
import type { CapturedRecord, OfKind } from "@/domain/records/records";
import {
  portionErrorOf,
  type Portions,
  portionsOf,
  withoutEmptyPortions,
} from "@/domain/stock/portions";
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
  portions: Portions;
  changePortion: (toolId: string, change: Partial<Portion>) => void;
  save: Action<[handOver: HandOver, onSaved: (count: number) => void]>;
  /** Stays true after a save, while the screen slides away. */
  isSaving: boolean;
}

function portionsIn(transfer: RefusedTransfer["record"]): Portions {
  const { toolId, amount } = transfer;
  return amount === null ? {} : { [toolId]: { from: originOf(transfer), amount } };
}

export function useTransferForm(
  liveTools: readonly Tool[],
  refused: RefusedTransfer | null,
  unreadable: UnreadableItem | undefined,
  fromId: string | undefined,
): TransferFormState {
  const { fieldWork, outbox, owner, preferences } = useWorkspace();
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
      portions: refused ? portionsIn(refused.record) : {},
      comment: refused?.record.comment ?? "",
    },
  });
  const draft = useDraft(form);
  const chosen = useWatch({ control: form.control, name: "to" });
  const to = chosen && stillOpen(chosen, directory);
  const atId = useWorkplaceId(to, useWatch({ control: form.control, name: "atId" }));
  // What is suggested must not change under the user when someone else moves an item.
  const [toolsAtOpen] = useState(liveTools);
  const chosenPortions = useWatch({ control: form.control, name: "portions" }) ?? {};
  const from = refused ? originOf(refused.record) : (findHolder(fromId ?? "", directory) ?? null);
  const portions = portionsOf(toolsAtOpen, chosenPortions, {
    from,
    to,
    myId: owner.userId,
    directory,
  });
  // A save moves the tools at once, and the closing form must not rearrange itself for that.
  const [toolsAtSave, setToolsAtSave] = useState<readonly Tool[] | null>(null);

  function changePortion(toolId: string, change: Partial<Portion>): void {
    const changed = { ...chosenPortions, [toolId]: { ...chosenPortions[toolId], ...change } };
    form.setValue("portions", changed, { shouldDirty: true });
  }

  async function store(handOver: HandOver, going: readonly Tool[]): Promise<void> {
    if (refused) {
      const stamp = { formId: draft.id, place: refused.record };
      const { toolId } = refused.record;
      const entry = transferOf(toolId, handOver, stamp, portions[toolId]);
      return fieldWork.correctRecord(refused.itemId, entry);
    }
    const stamp = { formId: draft.id, place: place.read() };
    const entries = going.map(({ id }) => transferOf(id, handOver, stamp, portions[id]));
    return fieldWork.saveRecords(entries);
  }

  const save = useAction(async (handOver: HandOver, onSaved: (count: number) => void) => {
    if (!to) throw new AppError("invalid", t("That destination is gone. Choose another."));
    const lineup = lineUp(liveTools);
    if (lineup.going.length === 0) throw new AppError("invalid", whyLeftOut(lineup));
    const moving = withoutEmptyPortions(lineup.going, portions);
    const portionError = portionErrorOf(moving, portions, to);
    if (portionError) throw new AppError("invalid", portionError);

    setToolsAtSave(liveTools);
    await store({ ...handOver, to, atId }, moving);
    if (unreadable) await outbox.discardUnreadable(unreadable);
    await draft.drop();
    await preferences.rememberDestination(to).catch(logUnexpected);
    await preferences.rememberWorkplace(to, atId).catch(logUnexpected);
    onSaved(moving.length);
  });

  const isSaving = toolsAtSave !== null && save.problem === null;
  const tools = isSaving ? toolsAtSave : liveTools;
  return {
    form,
    draft,
    place,
    tools,
    to,
    atId,
    lineup: lineUp(tools),
    portions,
    changePortion,
    save,
    isSaving,
  };
}
