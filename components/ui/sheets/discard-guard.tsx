import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";

import { t } from "@/domain/language/words";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";

import { ConfirmSheet } from "./confirm-sheet";

export interface Guard {
  /** Leaves without asking, as after a save. It goes back unless told where to go. */
  leave: (go?: () => void) => void;
  question: { visible: boolean; onConfirm: () => void; onClose: () => void; onClosed: () => void };
}

export function useDiscardGuard(hasUnsavedWork: boolean): Guard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const confirmedExit = useRef<NavigationAction | null>(null);
  const [askedExit, setAskedExit] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else setAskedExit(data.action);
  });
  useAskBeforeClosing(hasUnsavedWork);

  return {
    leave: (go) => {
      setAskedExit(null);
      isSaved.current = true;
      if (go) go();
      else navigation.goBack();
      isSaved.current = false;
    },
    question: {
      visible: askedExit !== null,
      onClose: () => setAskedExit(null),
      onConfirm: () => {
        confirmedExit.current = askedExit;
        setAskedExit(null);
      },
      onClosed: () => {
        if (confirmedExit.current) navigation.dispatch(confirmedExit.current);
        confirmedExit.current = null;
      },
    },
  };
}

interface DiscardGuardProps {
  guard: Guard;
  title?: string;
  message?: string;
  /** A save that is with the server can't be taken back, so the question waits for its outcome. */
  isSaving?: boolean;
  onDiscard?: () => void;
}

export function DiscardGuard({
  guard,
  title = t("Discard your changes?"),
  message = t("What you entered here hasn't been saved."),
  isSaving = false,
  onDiscard,
}: DiscardGuardProps): ReactElement {
  return (
    <ConfirmSheet
      {...guard.question}
      visible={guard.question.visible && !isSaving}
      title={title}
      message={message}
      destructive
      confirmLabel={t("Discard")}
      cancelLabel={t("Keep editing")}
      onConfirm={() => {
        guard.question.onConfirm();
        onDiscard?.();
      }}
    />
  );
}
