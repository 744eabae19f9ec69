import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PROJECT_ICONS } from "@/components/holders/holder-looks";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/fields/field";
import { PROJECT_KIND_LABELS, type ProjectKind, projectKindSchema } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

const HINTS: Record<ProjectKind, () => string> = {
  job: () => t("A site where the crew works."),
  yard: () => t("Tools here show as available, and Return brings them here."),
  vehicle: () => t("A truck, a trailer or a gang box."),
};

interface KindFieldProps {
  value: ProjectKind;
  onChange: (kind: ProjectKind) => void;
}

export function KindField({ value, onChange }: KindFieldProps): ReactElement {
  return (
    <Field label={t("Kind")} hint={HINTS[value]()}>
      <View style={styles.chips}>
        {projectKindSchema.options.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={PROJECT_KIND_LABELS[kind]()}
            icon={PROJECT_ICONS[kind]}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
