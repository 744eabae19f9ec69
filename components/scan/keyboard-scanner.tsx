import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";

import { t } from "@/domain/language/words";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { useServices } from "@/hooks/use-services";

/**
 * A USB or Bluetooth scanner types a code and presses Enter. This unseen field takes that typing,
 * without bringing up the keyboard on the screen.
 */
export function KeyboardScanner({ onCode }: { onCode: (code: ScannedCode) => void }): ReactElement {
  const { claimStrayTyping } = useServices().device;
  const input = useRef<TextInput>(null);
  useEffect(() => claimStrayTyping(() => input.current?.focus()), [claimStrayTyping]);

  function submit(text: string): void {
    input.current?.clear();
    if (text.trim()) onCode({ text, source: "typed" });
  }

  return (
    <TextInput
      ref={input}
      aria-label={t("Code from a USB scanner")}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      inputMode="none"
      submitBehavior="submit"
      // react-native-web knows only this older name, and would drop the focus in the middle of the next code.
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0 },
});
