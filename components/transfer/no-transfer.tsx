import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";

import type { Obstacle } from "./use-transfer-tools";

const EXPLANATIONS: Record<Exclude<Obstacle, "loading">, { title: string; text: string }> = {
  tooMany: {
    title: "Too many tools at once",
    text: `One transfer takes at most ${MAX_TOOLS_A_TRANSFER} tools. Pick fewer, and hand the rest over after.`,
  },
  retired: {
    title: "Nothing to hand over",
    text: "A retired tool can't be transferred. An admin can restore it.",
  },
  notFound: {
    title: "Tool not found",
    text: "It is not in your company's inventory.",
  },
  nothingToCorrect: {
    title: "Nothing to correct",
    text: "This transfer has been sent again or discarded.",
  },
};

export function NoTransfer({ obstacle }: { obstacle: Obstacle }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Transfer" leading="close">
      {obstacle === "loading" ? (
        <SkeletonRows label="Loading tools" />
      ) : (
        <EmptyState illustration="tools" {...EXPLANATIONS[obstacle]}>
          <Button label="Go back" variant="tinted" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
