import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";

import type { Camera } from "./use-camera";

interface TorchButtonProps {
  camera: Camera;
  /** How it looks while the torch is off. */
  variant: "onPhoto" | "onHero";
}

export function TorchButton({ camera, variant }: TorchButtonProps): ReactElement | null {
  if (camera.state !== "granted") return null;
  return (
    <IconButton
      icon="flashlight-on"
      label={t("Torch")}
      role="switch"
      aria-checked={camera.isTorchOn}
      variant={camera.isTorchOn ? "accent" : variant}
      onPress={() => camera.setTorchOn(!camera.isTorchOn)}
    />
  );
}
