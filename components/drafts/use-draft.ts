import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { type FieldValues, get, set, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import type { Device } from "@/device/device";
import { collectPendingPhotos } from "@/device/photo-picker";
import { resizePhoto } from "@/device/resize-photo";
import { type Problem, problemOf } from "@/domain/app-error";
import { PHOTO_LONGEST_SIDE, THUMBNAIL_LONGEST_SIDE } from "@/domain/limits";
import {
  type FormRoute,
  formRouteSchema,
  isScreen,
  type PhotoSlot,
  type StoredDraft,
  withNewPhotos,
} from "@/domain/queue/form-draft";
import { useServices } from "@/hooks/use-services";
import { useWorkspace } from "@/hooks/use-workspace";
import { loaded } from "@/stores/view-store";
import { DraftKeeper, unfinishedDrafts } from "@/sync/drafts/draft-keeper";
import { logUnexpected } from "@/sync/log";
import type { OwnPhotos } from "@/sync/outbox/own-photos";

interface KeptPhotos {
  keys: string[];
  /** Why one of the photos was not kept. The others still are. */
  problem: Problem | null;
}

type KeepPhotos = (pickedUris: readonly string[]) => Promise<KeptPhotos>;

async function keepPhoto(photos: OwnPhotos, device: Device, pickedUri: string): Promise<string> {
  const cached = [pickedUri];
  try {
    const opaqueUri = await device.fillTransparency(pickedUri);
    cached.push(opaqueUri);
    const fullUri = await resizePhoto(opaqueUri, PHOTO_LONGEST_SIDE);
    cached.push(fullUri);
    const thumbnailUri = await resizePhoto(fullUri, THUMBNAIL_LONGEST_SIDE);
    cached.push(thumbnailUri);
    return await photos.keep({ fullUri, thumbnailUri });
  } finally {
    for (const uri of cached) await device.removeCached(uri).catch(logUnexpected);
  }
}

/** Resizes what a picker gave and moves it out of the cache, one at a time to spare memory. */
export function useKeepPhotos(): KeepPhotos {
  const { photos } = useWorkspace().outbox;
  const { device } = useServices();

  return async (pickedUris) => {
    const kept: KeptPhotos = { keys: [], problem: null };
    for (const uri of pickedUris) {
      try {
        kept.keys.push(await keepPhoto(photos, device, uri));
      } catch (error) {
        logUnexpected(error);
        kept.problem = problemOf(error);
      }
    }
    return kept;
  };
}

export interface FormDraft {
  /** The id for what the form saves. It is made once, so a second tap on Save adds nothing. */
  id: string;
  isAddingPhoto: boolean;
  /** Where a photo was to go, if the app was ended behind the camera and the photo was lost. */
  interruptedSlot: PhotoSlot | null;
  /** Puts the form on disk, runs the picker, and keeps the photos that it gives. */
  addPhotos: (slot: PhotoSlot, pick: () => Promise<string[]>) => Promise<KeptPhotos>;
  /** Puts the form on disk before anything else that may end the app. It never rejects. */
  keep: () => Promise<void>;
  /** For after a save or a discard. It never rejects. */
  drop: () => Promise<void>;
}

/** Keeps a screen's form through a reload, or through the phone ending the app. */
export function useDraft<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
): FormDraft {
  return useDraftOf(formRouteSchema.parse(useRoute()), form);
}

/** As `useDraft`, for a form in a sheet, which has no route of its own. */
export function useDraftOf<Values extends FieldValues, Parsed>(
  route: FormRoute,
  { formState, getValues, reset, subscribe }: UseFormReturn<Values, unknown, Parsed>,
): FormDraft {
  const { outbox, services, view } = useWorkspace();
  const keepPhotos = useKeepPhotos();
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const [interruptedSlot, setInterruptedSlot] = useState<PhotoSlot | null>(null);
  const [keeper] = useState(
    () => new DraftKeeper(services.newId(), outbox, route, getValues, formState.defaultValues),
  );

  useEffect(() => {
    keeper
      .resume(loaded(view.getState()), (values, awaiting) => {
        reset({ ...getValues(), ...values }, { keepDefaultValues: true, keepFieldsRef: true });
        setInterruptedSlot(awaiting);
      })
      .catch(logUnexpected);
    return subscribe({
      formState: { values: true },
      callback: () => void keeper.write().catch(logUnexpected),
    });
  }, [keeper, view, getValues, reset, subscribe]);

  async function pickAndKeep(pick: () => Promise<string[]>): Promise<KeptPhotos> {
    const uris = await pick();
    setAddingPhoto(true);
    const kept = await keepPhotos(uris);
    keeper.holdPhotos(kept.keys);
    return kept;
  }

  return {
    id: keeper.id,
    isAddingPhoto,
    interruptedSlot,
    async addPhotos(slot, pick) {
      await keeper.awaitPhoto(slot);
      return pickAndKeep(pick).finally(() => {
        setAddingPhoto(false);
        keeper.awaitPhoto(null).catch(logUnexpected);
      });
    },
    keep: () => keeper.awaitPhoto(null).catch(logUnexpected),
    drop: () => keeper.drop().catch(logUnexpected),
  };
}

function fillSlot(draft: StoredDraft, { field, replaces }: PhotoSlot, keys: string[]): void {
  const before = z.array(z.string()).parse(get(draft.form.values, field, []));
  set(draft.form.values, field, withNewPhotos(before, keys, replaces));
  draft.photoKeys.push(...keys);
  draft.form.awaiting = null;
}

/** On start-up, goes back to a form that the app was ended in, with the photo that was being taken. */
export function useReopenDraft(onReopened: (photoProblem: Problem | null) => void): void {
  const { outbox, view } = useWorkspace();
  const { device } = useServices();
  const navigation = useNavigation();
  const keepPhotos = useKeepPhotos();

  async function collectPhoto(draft: StoredDraft): Promise<Problem | null> {
    const { awaiting } = draft.form;
    if (!awaiting) return null;
    const { keys, problem } = await keepPhotos(await collectPendingPhotos());
    if (keys.length === 0) return problem;
    fillSlot(draft, awaiting, keys);
    await outbox.drafts.save(draft);
    return problem;
  }

  const reopen = useEffectEvent(async () => {
    if (!device.hasOneWindow) return;
    const drafts = await unfinishedDrafts(outbox, loaded(view.getState()));
    const screens = drafts.filter(({ form }) => isScreen(form.route));
    const draft = screens.find(({ form }) => form.awaiting) ?? screens[0];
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
