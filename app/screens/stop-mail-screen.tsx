import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { AuthLayout } from "@/components/ui/layout/auth-layout";
import { t } from "@/domain/language/words";
import { useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useLeaveScreen } from "@/hooks/use-leave-screen";

/** Opened from the foot of the morning mail, with or without a sign-in. */
export function StopMailScreen({ route }: ScreenProps<"StopMail">): ReactElement {
  const { userId = "", signature = "" } = route.params ?? {};
  const call = useCall();
  const leave = useLeaveScreen();
  const [isStopped, setStopped] = useState(false);
  const stop = useAction(async () => {
    await call("stopMorningMail", { userId, signature });
    setStopped(true);
  });

  if (isStopped) {
    return (
      <AuthLayout
        title={t("The morning email is off")}
        subtitle={t("You can switch it back on in Settings.")}
      >
        <Button label={t("Open Toolhand")} onPress={leave} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t("Stop the morning email?")}
      subtitle={t("To do will still show what is due, broken or missing.")}
    >
      <InlineError message={stop.problem?.message} />
      <Button label={t("Stop the email")} loading={stop.isRunning} onPress={() => stop.run()} />
      <Button label={t("Cancel")} variant="neutral" onPress={leave} />
    </AuthLayout>
  );
}
