import type { ReactElement } from "react";
import { View } from "react-native";

import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { CODE_LABELS, codesOf } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView, useHolderName, useMe } from "@/hooks/use-company-view";
import { useNow } from "@/hooks/use-now";

interface DetailsSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

/** Every fact in full and ready to copy, as an insurer or a repair shop asks for them. */
export function DetailsSheet({ tool, ...sheet }: DetailsSheetProps): ReactElement {
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? ""));
  const me = useMe();
  const name = useHolderName()({ type: "member", id: tool.createdBy });
  const day = formatDay(tool.createdAt, useNow());
  const facts = [
    { label: t("Category"), value: category?.name },
    { label: t("Brand"), value: tool.brand },
    { label: t("Model"), value: tool.model },
    ...codesOf(tool).map(({ field, code }) => ({ label: CODE_LABELS[field](), value: code })),
    { label: t("Description"), value: tool.description },
    {
      label: t("Added"),
      value:
        tool.createdBy === me.id
          ? t("{{day}} by you", { day })
          : t("{{day}} by {{name}}", { day, name }),
    },
  ];

  return (
    <Sheet {...sheet} title={tool.name}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label}>
            <Text variant="overline" tone="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Sheet>
  );
}
