import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";

import type { Obstacle } from "./use-transfer-tools";

const EXPLANATIONS: Record<Exclude<Obstacle, "loading">, () => { title: string; text: string }> = {
  tooMany: () => ({
    title: t("Too many tools at once"),
    text: t(
      "One transfer takes at most {{limit}} tools. Pick fewer, and hand the rest over after.",
      { limit: MAX_TOOLS_A_TRANSFER },
    ),
  }),
  retired: () => ({
    title: t("Nothing to hand over"),
    text: t("A retired tool can't be transferred. An admin can restore it."),
  }),
  notFound: () => ({
    title: t("Tool not found"),
    text: t("It is not in your company's inventory."),
  }),
  nothingToCorrect: () => ({
    title: t("Nothing to correct"),
    text: t("This transfer has been sent again or discarded."),
  }),
};

interface NoTransferProps {
  title?: string;
  obstacle: Obstacle;
}

export function NoTransfer({
  title = t("Transfer", { context: "noun" }),
  obstacle,
}: NoTransferProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title} leading="close">
      {obstacle === "loading" ? (
        <SkeletonRows label={t("Loading tools")} />
      ) : (
        <EmptyState illustration="tools" {...EXPLANATIONS[obstacle]()}>
          <Button label={t("Go back")} variant="tinted" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
