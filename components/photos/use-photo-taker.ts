import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useState } from "react";

import type { FormDraft } from "@/components/drafts/use-draft";
import { openCamera, openLibrary } from "@/device/photo-picker";
import { AppError } from "@/domain/app-error";
import { type PhotoSlot, withNewPhotos } from "@/domain/queue/form-draft";
import { useAction } from "@/hooks/use-action";

/** Once it is denied for good, the system no longer asks and only Settings can allow it. */
export type CameraDenial = "forNow" | "forGood";

export interface PhotoList {
  name: string;
  value: readonly string[];
  onChange: (keys: string[]) => void;
}

export interface PhotoTaker {
  take: () => void;
  retake: (key: string) => void;
  choose: (limit: number) => void;
  remove: (key: string) => void;
  /** The system's camera gave nothing back. Backing out and a broken camera look the same. */
  offersInAppCamera: boolean;
  /** Puts the in-app camera's photo where the missing one would have gone. */
  addInAppPhoto: (uri: string) => Promise<void>;
  isBusy: boolean;
  error: string | undefined;
  denial: CameraDenial | null;
}

/** Fills one form field with photos from the camera or the library. */
export function usePhotoTaker(draft: FormDraft, { name, value, onChange }: PhotoList): PhotoTaker {
  const [denial, setDenial] = useState<CameraDenial | null>(null);
  const [lastTry, setLastTry] = useState<{ unfilled: PhotoSlot | null }>();
  const interrupted = draft.interruptedSlot?.field === name ? draft.interruptedSlot : null;
  const unfilled = lastTry ? lastTry.unfilled : interrupted;

  async function addPhotos(pick: () => Promise<string[]>, replaces: string | null): Promise<void> {
    const { keys, problem } = await draft.addPhotos({ field: name, replaces }, pick);
    if (keys.length > 0) {
      onChange(withNewPhotos(value, keys, replaces));
      setLastTry({ unfilled: null });
    }
    if (problem) throw new AppError(problem.code, problem.message);
  }
  const add = useAction(addPhotos);

  async function askAndOpenCamera(replaces: string | null): Promise<string[]> {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted) {
      setDenial(canAskAgain ? "forNow" : "forGood");
      return [];
    }
    setDenial(null);
    const uris = await openCamera();
    if (uris.length === 0) setLastTry({ unfilled: { field: name, replaces } });
    return uris;
  }

  return {
    take: () => void add.run(() => askAndOpenCamera(null), null),
    retake: (key) => void add.run(() => askAndOpenCamera(key), key),
    choose: (limit) => void add.run(() => openLibrary(limit), null),
    remove(key) {
      if (unfilled?.replaces === key) setLastTry({ unfilled: { field: name, replaces: null } });
      onChange(value.filter((other) => other !== key));
    },
    offersInAppCamera: unfilled !== null,
    addInAppPhoto: (uri) => addPhotos(async () => [uri], unfilled?.replaces ?? null),
    isBusy: add.isRunning,
    error: add.problem?.message,
    denial,
  };
}
