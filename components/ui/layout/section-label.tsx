import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/text";

export function SectionLabel(props: Pick<TextProps, "children" | "style">): ReactElement {
  return <Text role="heading" aria-level={2} variant="overline" tone="muted" {...props} />;
}
