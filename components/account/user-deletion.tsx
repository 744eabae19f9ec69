import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useLeftoverCount } from "@/components/sync/use-leftover-work";
import { Button } from "@/components/ui/button";
import { t } from "@/domain/language/words";

import { DeletionEffects, HistoryStaysRow } from "./deletion-effects";

/** For someone who is in no company. */
export function UserDeletion({ onDelete }: { onDelete: () => void }): ReactElement {
  const navigation = useNavigation();
  const unsentCount = useLeftoverCount();
  return (
    <>
      <DeletionEffects
        unsentCount={unsentCount}
        onSeeUnsent={() => navigation.navigate("LeftoverWork")}
      >
        <HistoryStaysRow />
      </DeletionEffects>
      <Button label={t("Delete my account")} variant="danger" onPress={onDelete} />
    </>
  );
}
