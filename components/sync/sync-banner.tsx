import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/domain/language/numbers";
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
        title={formatCount(refused + unreadable, "item needs you", "items need you")}
        text="See why and what to do."
        onPress={open}
      />
    );
  }
  if (isOffline) {
    const text =
      items.length > 0
        ? `${formatCount(items.length, "item")} waiting to send.`
        : "You can keep working.";
    return <Banner tone="amber" icon="cloud-off" title="No signal" text={text} onPress={open} />;
  }
  if (!isSlow) return null;
  if (fault) {
    const heldUp = formatCount(items.length, "item is held up", "items are held up");
    return <Banner tone="amber" icon="sync-problem" title={heldUp} onPress={open} />;
  }
  const title = `Sending ${formatCount(items.length, "item")}`;
  return <Banner tone="blue" icon="cloud-upload" title={title} onPress={open} />;
}
