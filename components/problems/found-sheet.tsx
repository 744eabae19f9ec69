import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useLocation } from "@/components/transfer/use-location";
import { Button, type ButtonVariant } from "@/components/ui/button";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import type { Coordinates } from "@/domain/records/location";
import { checkEntries } from "@/domain/records/problem-entries";
import type { Tool } from "@/domain/tools/tool";
import { type Action, useAction } from "@/hooks/use-action";
import { useFieldWork } from "@/hooks/use-outbox";
import { useSession } from "@/hooks/use-session";
import { spacing } from "@/theme";

interface FoundSheetProps {
  /** The missing tools to ask about. The sheet is closed while there are none. */
  tools: readonly Tool[];
  /** Called after either answer. */
  onClose: () => void;
}

/** Asks whether missing tools have turned up, and notes who found them, when and where. */
export function FoundSheet({ tools, onClose }: FoundSheetProps): ReactElement {
  const { newId } = useSession().services;
  const fieldWork = useFieldWork();
  const toast = useToast();

  const save = useAction(async (place: Coordinates) => {
    await fieldWork.saveRecords(
      checkEntries(tools, { result: "here", photoKeys: [], comment: null, ...place }, newId()),
    );
    toast(
      t("{{count}} tools marked found", { count: tools.length, defaultValue_one: "Marked found" }),
    );
    onClose();
  });

  return (
    <Sheet
      visible={tools.length > 0}
      title={tools.length > 1 ? t("Found them?") : t("Found it?")}
      loading={save.isRunning}
      onClose={onClose}
      onClosed={save.clearProblem}
    >
      <Question tools={tools} save={save} onClose={onClose} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so that the phone looks for its place only then. */
function Question({
  tools,
  save,
  onClose,
}: FoundSheetProps & { save: Action<[Coordinates]> }): ReactElement {
  const place = useLocation();
  const onlyTool = tools.length === 1 ? tools[0] : undefined;

  return (
    <>
      <Text tone="soft">
        {onlyTool
          ? t("{{name}} was reported missing.", { name: onlyTool.name })
          : t("{{count}} tools were reported missing.", {
              count: tools.length,
              defaultValue_one: "{{count}} tool was reported missing.",
            })}
      </Text>
      <View style={styles.answers}>
        <InlineError message={save.problem?.message} />
        <Button
          label={onlyTool ? t("Yes, it's here") : t("Yes, they're here")}
          loading={save.isRunning}
          onPress={() => void save.run(place.read())}
        />
        <Button
          label={t("Not yet")}
          variant="neutral"
          size="medium"
          disabled={save.isRunning}
          onPress={onClose}
        />
      </View>
    </>
  );
}

interface FoundButtonProps {
  tool: Tool;
  variant?: ButtonVariant;
}

export function FoundButton({ tool, variant = "tinted" }: FoundButtonProps): ReactElement {
  const [asked, setAsked] = useState<readonly Tool[]>([]);
  return (
    <>
      <Button
        label={t("Found it")}
        aria-label={t("Found it: {{name}}", { name: tool.name })}
        variant={variant}
        size="medium"
        onPress={() => setAsked([tool])}
      />
      <FoundSheet tools={asked} onClose={() => setAsked([])} />
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: spacing.sm },
});
