import type { ReactElement } from "react";
import { View } from "react-native";

import { Sheet } from "@/components/ui/sheets/sheet";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/domain/language/dates";
import { CODE_LABELS, codesOf } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { useMemberName } from "@/hooks/use-member-name";
import { useNow } from "@/hooks/use-now";

interface DetailsSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

/** Every fact in full and ready to copy, as an insurer or a repair shop asks for them. */
export function DetailsSheet({ tool, ...sheet }: DetailsSheetProps): ReactElement {
  const category = useCompanyView((view) => view.categories.get(tool.categoryId ?? ""));
  const memberName = useMemberName();
  const now = useNow();
  const facts = [
    { label: "Category", value: category?.name },
    { label: "Brand", value: tool.brand },
    { label: "Model", value: tool.model },
    ...codesOf(tool).map(({ field, code }) => ({ label: CODE_LABELS[field](), value: code })),
    { label: "Description", value: tool.description },
    { label: "Added", value: `${formatDay(tool.createdAt, now)} by ${memberName(tool.createdBy)}` },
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
