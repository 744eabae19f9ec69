import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { colors, radius, spacing, touch } from "@/theme";

import { scrollIntoView } from "./scroll-into-view";

/** What react-hook-form calls on the first field that a Save finds wrong. */
export interface FieldHandle {
  focus: () => void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Pass the controller's `field.ref`, and a Save scrolls to this field's error. */
  ref?: Ref<FieldHandle>;
}

interface FieldFrameProps extends FieldProps {
  /** Gives the focus to the input inside, if it can take it. */
  onFocusRequest?: () => void;
  children: ReactNode;
}

/** The label above any input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  ref,
  onFocusRequest,
  children,
}: FieldFrameProps): ReactElement {
  const frame = useRef<View>(null);
  const [focusRequests, setFocusRequests] = useState(0);
  useImperativeHandle(ref, () => ({ focus: () => setFocusRequests((count) => count + 1) }), []);

  // In an effect, because the form asks for the focus before its errors have been drawn.
  const takeFocus = useEffectEvent(() => {
    onFocusRequest?.();
    if (error && frame.current) scrollIntoView(frame.current);
  });
  useEffect(() => {
    if (focusRequests > 0) takeFocus();
  }, [focusRequests]);

  return (
    <View ref={frame} style={styles.field}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      {children}
      <InlineError message={error} />
      {!!hint && !error && (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: touch.input,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box around the text shows the focus.
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 14,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
