import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useToast } from "@/components/ui/toast";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

interface PhoneButtonsProps {
  name: string;
  phone: string;
}

/** Call and Text, which open the phone's own apps. */
export function PhoneButtons({ name, phone }: PhoneButtonsProps): ReactElement {
  const toast = useToast();

  function open(scheme: "tel" | "sms"): void {
    Linking.openURL(`${scheme}:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
      toast(t("Their number is {{phone}}.", { phone })),
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="call"
        variant="tinted"
        label={t("Call {{name}}", { name })}
        onPress={() => open("tel")}
      />
      <IconButton
        icon="sms"
        variant="tinted"
        label={t("Text {{name}}", { name })}
        onPress={() => open("sms")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingRight: spacing.md },
});
