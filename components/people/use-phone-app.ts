import { Linking } from "react-native";

import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";

/** Opens the phone's own app for a call or a text. A device that has none shows the number. */
export function usePhoneApp(): (scheme: "tel" | "sms", phone: string) => void {
  const toast = useToast();
  return (scheme, phone) => {
    Linking.openURL(`${scheme}:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      toast(t("Their number is {{phone}}.", { phone })),
    );
  };
}
