import { useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { formRouteSchema, type PhotoSlot } from "@/domain/queue/form-draft";
import { useWorkspace } from "@/hooks/use-workspace";
import { DraftKeeper } from "@/sync/draft-keeper";
import { logUnexpected } from "@/sync/log";

import { type KeptPhotos, useKeepPhotos } from "./use-keep-photos";

export interface FormDraft {
  /** The id for what the form saves. It is made once, so a second tap on Save adds nothing. */
  id: string;
  isAddingPhoto: boolean;
  /** Puts the form on disk, runs the picker, and keeps the photos that it gives. */
  addPhotos: (slot: PhotoSlot, pick: () => Promise<string[]>) => Promise<KeptPhotos>;
  /** Puts the form on disk before anything else that may end the app. It never rejects. */
  keep: () => Promise<void>;
  /** For after a save or a discard. It never rejects. */
  drop: () => Promise<void>;
}

/** Lets a form with photos outlive the app, which Android may end while the camera is open. */
export function useDraft<Values extends FieldValues, Parsed>({
  getValues,
  reset,
  subscribe,
}: UseFormReturn<Values, unknown, Parsed>): FormDraft {
  const workspace = useWorkspace();
  const route = useRoute();
  const keepPhotos = useKeepPhotos();
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const [keeper] = useState(
    () => new DraftKeeper(workspace, formRouteSchema.parse(route), getValues),
  );

  useEffect(() => {
    keeper
      .resume((values) => reset({ ...getValues(), ...values }, { keepDefaultValues: true }))
      .catch(logUnexpected);
    return subscribe({
      formState: { values: true },
      callback: () => void keeper.write().catch(logUnexpected),
    });
  }, [keeper, getValues, reset, subscribe]);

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
