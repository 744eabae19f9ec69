import { createElement, useEffect, useEffectEvent, useRef } from "react";
import { Platform, type ModalProps } from "react-native";

/** iOS takes a few frames to dismiss a modal. */
const DISMISS_MS = 40;

/** React Native's own stand-in reports nothing. This one reports what each platform does. */
export default function Modal({ visible = true, onShow, onDismiss, ...props }: ModalProps) {
  const wasShown = useRef(false);
  const reportShown = useEffectEvent(() => onShow?.(undefined as never));
  const reportDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible) reportShown();
    else if (wasShown.current && Platform.OS === "ios") setTimeout(reportDismissed, DISMISS_MS);
    wasShown.current = visible;
  }, [visible]);

  return visible ? createElement("Modal", { visible, ...props }) : null;
}
