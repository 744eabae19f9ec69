import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustrations/illustration";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import type { Lesson } from "./lessons";

export function LessonCard({ illustration, title, text }: Lesson): ReactElement {
  const { isCompact } = useLayout();
  return (
    <Card padding="tight" style={styles.card}>
      <Illustration name={illustration} width={isCompact ? 84 : 108} />
      <View style={styles.words}>
        <Text role="heading" aria-level={3} variant="strong">
          {title()}
        </Text>
        <Text variant="label" tone="soft">
          {text()}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, gap: spacing.xxs },
});
