import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { useToast } from "@/components/ui/toast";
import { isRetryable, parseInput, problemOf } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { SIGN_IN_CODE_LENGTH } from "@/domain/limits";
import { signInCodeField } from "@/domain/operations/sign-in";
import { useAction } from "@/hooks/use-action";
import { useBackButton } from "@/hooks/use-back-button";
import { useCountdown } from "@/hooks/use-countdown";
import { spacing } from "@/theme";

import { CodeBoxes } from "./code-boxes";
import { useSignIn } from "./use-sign-in";

const SECONDS_BEFORE_RESEND = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { requestCode, verifyCode } = useSignIn();
  const toast = useToast();
  const wait = useCountdown(SECONDS_BEFORE_RESEND);
  const [code, setCode] = useState("");
  useBackButton(onChangeEmail);

  const verify = useAction(async (typed: string) => {
    parseInput(signInCodeField, typed);
    await verifyCode(email, typed).catch((error: unknown) => {
      // Each digit typed into the middle of a whole code would use up a try.
      if (problemOf(error).code === "wrong-code") setCode("");
      throw error;
    });
  });
  const resend = useAction(async () => {
    verify.clearProblem();
    await requestCode(email);
    setCode("");
    wait.restart();
    toast(t("We sent a new code."));
  });

  function type(typed: string): void {
    if (typed === code) return;
    setCode(typed);
    verify.clearProblem();
    if (typed.length === SIGN_IN_CODE_LENGTH) void verify.run(typed);
  }

  const canRetry = verify.problem !== null && isRetryable(verify.problem);
  const clock = `0:${String(wait.secondsLeft).padStart(2, "0")}`;
  return (
    <>
      <CodeBoxes code={code} isWrong={verify.problem !== null && !canRetry} onChange={type} />
      <InlineError message={(verify.problem ?? resend.problem)?.message} />
      <Button
        label={canRetry ? t("Try again") : t("Sign in")}
        loading={verify.isRunning}
        onPress={() => void verify.run(code)}
      />
      <View style={styles.links}>
        <Button
          label={t("Use another email")}
          variant="link"
          size="medium"
          onPress={onChangeEmail}
        />
        <Button
          label={wait.secondsLeft > 0 ? t("Resend in {{clock}}", { clock }) : t("Resend code")}
          variant="link"
          size="medium"
          disabled={wait.secondsLeft > 0}
          loading={resend.isRunning}
          onPress={() => void resend.run()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -spacing.sm,
  },
});
