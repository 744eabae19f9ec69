import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { get, set } from "react-hook-form";
import { z } from "zod";

import { collectPendingPhotos } from "@/device/photo-picker";
import { type Problem, problemOf } from "@/domain/app-error";
import { type PhotoSlot, type StoredDraft, withNewPhotos } from "@/domain/queue/form-draft";
import { useServices } from "@/hooks/use-services";
import { useWorkspace } from "@/hooks/use-workspace";
import { unfinishedDrafts } from "@/sync/form-drafts";
import { logUnexpected } from "@/sync/log";

import { useKeepPhotos } from "./use-keep-photos";

function fillSlot(draft: StoredDraft, { field, replaces }: PhotoSlot, keys: string[]): void {
  const before = z.array(z.string()).parse(get(draft.form.values, field, []));
  set(draft.form.values, field, withNewPhotos(before, keys, replaces));
  draft.photoKeys.push(...keys);
  draft.form.awaiting = null;
}

/** On start-up, goes back to a form that the app was ended in, with the photo that was being taken. */
export function useReopenDraft(onReopened: (photoProblem: Problem | null) => void): void {
  const workspace = useWorkspace();
  const { device } = useServices();
  const navigation = useNavigation();
  const keepPhotos = useKeepPhotos();

  async function collectPhoto(draft: StoredDraft): Promise<Problem | null> {
    const { awaiting } = draft.form;
    if (!awaiting) return null;
    const { keys, problem } = await keepPhotos(await collectPendingPhotos());
    if (keys.length === 0) return problem;
    fillSlot(draft, awaiting, keys);
    await workspace.outbox.drafts.save(draft);
    return problem;
  }

  const reopen = useEffectEvent(async () => {
    if (!device.hasOneWindow) return;
    const drafts = await unfinishedDrafts(workspace);
    const draft = drafts.find(({ form }) => form.awaiting) ?? drafts[0];
    if (!draft) return;
    const problem = await collectPhoto(draft).catch(problemOf);
    // Someone who came by a link stays where it led. The form resumes when it is next opened.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push(draft.form.route.name, draft.form.route.params));
    onReopened(problem);
  });

  useEffect(() => {
    reopen().catch(logUnexpected);
  }, []);
}
