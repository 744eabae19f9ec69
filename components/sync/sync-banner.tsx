import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
import { useConnection, useSendingFault } from "@/hooks/use-connection";
import { useHasLasted } from "@/hooks/use-has-lasted";
import { useQueue } from "@/hooks/use-outbox";

/** With signal a save is through well within this, and the screen should not jump for it. */
const QUICK_SEND_MS = 8000;

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const items = useQueue((queue) => queue.items);
  const isOffline = useConnection() === "offline";
  const fault = useSendingFault();
  const unreadable = useQueue((queue) => queue.unreadable.length);
  const refused = items.filter(({ progress }) => progress.stage === "refused").length;
  const isSlow = useHasLasted(items.length > 0, QUICK_SEND_MS);
  const open = (): void => navigation.navigate("PendingSync");

  if (refused + unreadable > 0) {
    return (
      <Banner
        tone="red"
        icon="error-outline"
        title={t("{{count}} items need you", {
          count: refused + unreadable,
          defaultValue_one: "{{count}} item needs you",
        })}
        text={t("See why and what to do.")}
        onPress={open}
      />
    );
  }
  if (isOffline) {
    const text =
      items.length > 0
        ? t("{{count}} items waiting to send.", {
            count: items.length,
            defaultValue_one: "{{count}} item waiting to send.",
          })
        : t("You can keep working.");
    return (
      <Banner tone="amber" icon="cloud-off" title={t("No signal")} text={text} onPress={open} />
    );
  }
  if (!isSlow) return null;
  if (fault) {
    const heldUp = t("{{count}} items are held up", {
      count: items.length,
      defaultValue_one: "{{count}} item is held up",
    });
    return <Banner tone="amber" icon="sync-problem" title={heldUp} onPress={open} />;
  }
  const title = t("Sending {{count}} items", {
    count: items.length,
    defaultValue_one: "Sending {{count}} item",
  });
  return <Banner tone="blue" icon="cloud-upload" title={title} onPress={open} />;
}
