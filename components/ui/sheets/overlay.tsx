import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

interface OverlayProps {
  label: string;
  /** Android's back button, and a browser's Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A clear window over the whole screen, the system's bars included. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
