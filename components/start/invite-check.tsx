import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import type { Problem } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { useUser } from "@/hooks/use-session";

interface InviteCheckProps {
  hasOffers: boolean;
  isChecking: boolean;
  problem: Problem | null;
  onCheck: () => void;
}

export function InviteCheck({
  hasOffers,
  isChecking,
  problem,
  onCheck,
}: InviteCheckProps): ReactElement {
  const email = useUser()?.email;
  const noOffer = problem
    ? t("We couldn't look for your invite. Check again before you create a company.")
    : t("No invite found. Ask the office to invite {{email}}.", { email });
  return (
    <Card>
      <Text tone="muted">
        <Text variant="strong">{t("Joining a crew?")}</Text>{" "}
        {hasOffers ? t("You have an invite waiting.") : noOffer}
      </Text>
      <InlineError message={problem?.message} />
      <Button
        label={hasOffers ? t("See your invite") : t("Check again")}
        variant="tinted"
        size="medium"
        loading={isChecking}
        onPress={onCheck}
      />
    </Card>
  );
}
