import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { AppState, StyleSheet, TextInput, View } from "react-native";

import { inputStyles } from "@/components/ui/fields/field";
import { IconButton } from "@/components/ui/icon-button";
import { InlineError } from "@/components/ui/inline-error";
import { centredColumn } from "@/components/ui/layout/screen-column";
import { useBottomInset } from "@/components/ui/layout/use-bottom-inset";
import { t } from "@/domain/language/words";
import { messageFormSchema } from "@/domain/support/support";
import { useAction } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";
import { useLayout } from "@/hooks/use-layout";
import { colors, spacing, touch, typography } from "@/theme";

import type { OpenChat } from "./use-support-chat";

/** A phone's box grows with its text by itself. A browser's has to be told to. */
const GROWS_WITH_TEXT = { fieldSizing: "content" };

interface ComposerProps {
  chat: OpenChat["chat"];
  draft: string;
  /** Words to start from when there is no draft. */
  opening?: string;
}

export function Composer({ chat, draft, opening = "" }: ComposerProps): ReactElement {
  const bottom = useBottomInset();
  const { gutter } = useLayout();
  const [isFocused, setFocused] = useState(false);
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { text: draft || opening },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control, name: "text" });
  const send = useAction(
    handleSubmit(async ({ text }) => {
      await chat.send(text);
      reset({ text: "" });
    }),
  );

  const keepDraft = useEffectEvent(() => {
    const text = getValues("text");
    chat.keepDraft(text === opening ? "" : text);
  });
  useEffect(() => {
    // A phone may end an app that is in the background.
    const appState = AppState.addEventListener("change", () => keepDraft());
    return () => {
      appState.remove();
      keepDraft();
    };
  }, []);
  useAskBeforeClosing(field.value !== "" && field.value !== opening);

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View
        style={[styles.content, centredColumn("detail", gutter), { paddingHorizontal: gutter }]}
      >
        <InlineError message={fieldState.error?.message ?? send.problem?.message} />
        <View style={styles.row}>
          <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
            <TextInput
              multiline
              aria-label={t("Message")}
              placeholder={t("Write a message")}
              placeholderTextColor={colors.textMuted}
              cursorColor={colors.brand}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[typography.input, inputStyles.text, styles.input]}
            />
          </View>
          <IconButton
            icon="send"
            label={t("Send")}
            variant="primary"
            disabled={field.value.trim() === ""}
            onPress={() => void send.run()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  box: { flex: 1, minHeight: touch.target },
  input: { ...GROWS_WITH_TEXT, maxHeight: 110, paddingVertical: 13 },
});
