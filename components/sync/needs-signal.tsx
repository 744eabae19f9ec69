import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
import { useConnection } from "@/hooks/use-connection";

/** For a screen whose changes go straight to the server and cannot wait in the queue. */
export function NeedsSignal({ text }: { text: string }): ReactElement | null {
  if (useConnection() !== "offline") return null;
  return <Banner tone="amber" icon="cloud-off" title={t("No signal")} text={text} />;
}
