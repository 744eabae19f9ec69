import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { t } from "@/domain/language/words";
import type { CapturedCheck } from "@/domain/records/kinds/check";
import { withoutPhotos } from "@/domain/records/problem-entries";
import { useAction } from "@/hooks/use-action";
import { useFieldWork } from "@/hooks/use-outbox";

interface SendWithoutPhotoProps {
  itemId: string;
  check: CapturedCheck;
}

/** A report's photo is optional, so one that can't be sent need not cost the report. */
export function SendWithoutPhoto({ itemId, check }: SendWithoutPhotoProps): ReactElement {
  const fieldWork = useFieldWork();
  const send = useAction(() => fieldWork.correctRecord(itemId, withoutPhotos(check)));

  return (
    <>
      <InlineError message={send.problem?.message ?? t("Its photo is damaged or gone.")} />
      <Button
        label={t("Send without the photo")}
        size="medium"
        loading={send.isRunning}
        onPress={() => void send.run()}
      />
    </>
  );
}
