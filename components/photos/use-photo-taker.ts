import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useState } from "react";

import type { FormDraft } from "@/components/drafts/use-draft";
import { openCamera, openLibrary } from "@/device/photo-picker";
import { AppError } from "@/domain/app-error";
import { withNewPhotos } from "@/domain/queue/form-draft";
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
  isBusy: boolean;
  error: string | undefined;
  denial: CameraDenial | null;
}

/** Fills one form field with photos from the camera or the library. */
export function usePhotoTaker(draft: FormDraft, { name, value, onChange }: PhotoList): PhotoTaker {
  const [denial, setDenial] = useState<CameraDenial | null>(null);

  const add = useAction(async (pick: () => Promise<string[]>, replaces: string | null) => {
    const { keys, problem } = await draft.addPhotos({ field: name, replaces }, pick);
    if (keys.length > 0) onChange(withNewPhotos(value, keys, replaces));
    if (problem) throw new AppError(problem.code, problem.message);
  });

  async function askAndOpenCamera(): Promise<string[]> {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted) {
      setDenial(canAskAgain ? "forNow" : "forGood");
      return [];
    }
    setDenial(null);
    return openCamera();
  }

  return {
    take: () => void add.run(askAndOpenCamera, null),
    retake: (key) => void add.run(askAndOpenCamera, key),
    choose: (limit) => void add.run(() => openLibrary(limit), null),
    remove: (key) => onChange(value.filter((other) => other !== key)),
    isBusy: add.isRunning,
    error: add.problem?.message,
    denial,
  };
}
