import type { ReactElement } from "react";

import { Pill } from "@/components/ui/pill";
import type { RowMark } from "@/domain/import/merge/plan";
import { t } from "@/domain/language/words";
import type { Tone } from "@/theme";

const LOOKS: Record<RowMark, { label: () => string; tone: Tone }> = {
  new: { label: () => t("New", { context: "row" }), tone: "green" },
  changed: { label: () => t("Changed", { context: "row" }), tone: "amber" },
  same: { label: () => t("Same", { context: "row" }), tone: "grey" },
};

export function RowMarkPill({ mark }: { mark: RowMark }): ReactElement {
  return <Pill label={LOOKS[mark].label()} tone={LOOKS[mark].tone} />;
}
