import { type CameraView, type PermissionResponse, useCameraPermissions } from "expo-camera";
import pTimeout from "p-timeout";
import { useRef, useState } from "react";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useOnForeground } from "@/hooks/use-on-foreground";

/** Android never answers a request for a photo while its camera is closed. */
const PHOTO_TIMEOUT_MS = 15_000;

/** "blocked" means that the system will not ask for the permission again. */
export type NoCameraReason = "denied" | "blocked" | "failed";

export interface Camera {
  state: "asking" | "granted" | NoCameraReason;
  /** Asks for the permission again, or restarts a camera that failed. */
  retry: () => void;
  /** False until the preview is live. No photo can be taken before then. */
  isReady: boolean;
  /** For use after an `await`: whether the preview is still live. */
  isStillReady: () => boolean;
  isTorchOn: boolean;
  setTorchOn: (isOn: boolean) => void;
  /** Resolves with the URI of a photo in the cache. */
  takePhoto: () => Promise<string>;
  /** For <CameraPreview>, which reports its view once it is live and null when it has gone. */
  onReady: (view: CameraView | null) => void;
  onFail: () => void;
}

function stateOf(permission: PermissionResponse | null): Camera["state"] {
  if (!permission) return "asking";
  if (permission.granted) return "granted";
  return permission.canAskAgain ? "denied" : "blocked";
}

function noPhoto(): never {
  throw new AppError("unexpected", t("The camera gave no photo. Try again."));
}

/** The camera behind one <CameraPreview>. It asks for the permission at once. */
export function useCamera(): Camera {
  const [permission, request, refresh] = useCameraPermissions({ request: true });
  const readyView = useRef<CameraView | null>(null);
  const [isReady, setReady] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  useOnForeground(refresh);

  return {
    state: hasFailed ? "failed" : stateOf(permission),
    retry: hasFailed ? () => setFailed(false) : () => void request(),
    isReady,
    isStillReady: () => readyView.current !== null,
    isTorchOn,
    setTorchOn,
    async takePhoto() {
      const taking = readyView.current?.takePictureAsync({ shutterSound: false }) ?? noPhoto();
      const photo = await pTimeout(taking, { milliseconds: PHOTO_TIMEOUT_MS }).catch(noPhoto);
      return photo.uri;
    },
    onReady(view) {
      readyView.current = view;
      setReady(view !== null);
    },
    onFail: () => setFailed(true),
  };
}
