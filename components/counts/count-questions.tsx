import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AttachSheet } from "@/components/scan/attach-sheet";
import { CodeResultSheet } from "@/components/scan/code-result-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheets/sheet";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { likelyFieldOf, type ScannedCode } from "@/domain/scanning/scanned-code";
import { amountAt } from "@/domain/stock/amounts";
import type { Tool } from "@/domain/tools/tool";

import { AmountRow } from "./amount-row";
import type { CountState } from "./use-count";
import type { Ticking } from "./use-ticking";

interface CountQuestionsProps {
  count: CountState;
  ticking: Ticking;
}

/** The sheets for a scan that can't simply be ticked off. */
export function CountQuestions({ count, ticking }: CountQuestionsProps): ReactElement {
  const navigation = useNavigation();
  const { question, ask, matchCode } = ticking;
  const countedItem = question?.about === "amount" ? question.tool : null;
  const close = (): void => ask(null);

  function addAsNewTool(code: ScannedCode): void {
    close();
    navigation.navigate("AddTool", {
      code: tidyCode(code.text),
      codeField: likelyFieldOf(code),
      holderId: count.holder.id,
    });
  }

  function confirmAmount(tool: Tool): void {
    close();
    if (!count.ticks.has(tool.id)) ticking.tick(tool, Math.max(amountAt(tool, count.holder), 0));
  }

  return (
    <>
      <CodeResultSheet
        code={question?.about === "code" ? question.code : null}
        onPick={matchCode}
        onAdd={addAsNewTool}
        onAttach={(code) => ask({ about: "attaching", code })}
        onClose={close}
      />
      <AttachSheet
        code={question?.about === "attaching" ? question.code : null}
        onAttached={matchCode}
        onClose={close}
      />
      <Sheet
        visible={countedItem !== null}
        title={t("How many are there?")}
        onClose={close}
        footer={
          countedItem && <Button label={t("Done")} onPress={() => confirmAmount(countedItem)} />
        }
      >
        {countedItem && (
          <Card padding="none">
            <AmountRow key={countedItem.id} tool={countedItem} count={count} ticking={ticking} />
          </Card>
        )}
      </Sheet>
    </>
  );
}
