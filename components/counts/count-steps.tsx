import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { useDraft } from "@/components/drafts/use-draft";
import { type Mends, NO_MENDS } from "@/domain/counts/count-items";
import type { CountedHolder } from "@/domain/counts/saved-count";

import { CountQuestions } from "./count-questions";
import { Counting } from "./counting";
import { FinishCount } from "./finish-count";
import { useCount, useCountWork } from "./use-count";
import { useTicking } from "./use-ticking";

/** A count has two steps: ticking tools off, and mending the differences. */
export function CountSteps({ holder }: { holder: CountedHolder }): ReactElement {
  const navigation = useNavigation();
  const work = useCountWork();
  const count = useCount(holder);
  const ticking = useTicking(count);
  const form = useForm<Mends>({ defaultValues: NO_MENDS });
  const draft = useDraft(form);
  const [isFinishing, setFinishing] = useState(false);

  async function finish(): Promise<void> {
    await work.start(holder);
    setFinishing(true);
  }

  async function drop(): Promise<void> {
    await draft.drop();
    await work.drop(holder);
    navigation.goBack();
  }

  return (
    <>
      {isFinishing ? (
        <FinishCount
          count={count}
          ticking={ticking}
          form={form}
          draft={draft}
          onKeepCounting={() => setFinishing(false)}
        />
      ) : (
        <Counting count={count} ticking={ticking} onFinish={finish} onDrop={drop} />
      )}
      <CountQuestions count={count} ticking={ticking} />
    </>
  );
}
