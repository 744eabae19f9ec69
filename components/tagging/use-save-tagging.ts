import { randomUUID } from "expo-crypto";

import { useKeepPhotos } from "@/components/drafts/use-draft";
import { AppError } from "@/domain/app-error";
import { useFieldWork } from "@/hooks/use-outbox";

interface SaveTagging {
  saveTag: (toolId: string, tagCode: string) => Promise<void>;
  /** `uri` is the camera's file in the cache. */
  savePhoto: (toolId: string, uri: string) => Promise<void>;
}

/** Gives a tool its first tag or photo, with or without signal. */
export function useSaveTagging(): SaveTagging {
  const fieldWork = useFieldWork();
  const keepPhotos = useKeepPhotos();

  return {
    saveTag: (toolId, tagCode) =>
      fieldWork.saveRecords([
        { kind: "tagging", id: randomUUID(), toolId, tagCode, photoKey: null },
      ]),
    async savePhoto(toolId, uri) {
      const { keys, problem } = await keepPhotos([uri]);
      if (problem) throw new AppError(problem.code, problem.message);
      const [photoKey = null] = keys;
      await fieldWork.saveRecords([
        { kind: "tagging", id: randomUUID(), toolId, tagCode: null, photoKey },
      ]);
    },
  };
}
