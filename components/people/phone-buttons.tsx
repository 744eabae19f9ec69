import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { usePhoneApp } from "./use-phone-app";

interface PhoneButtonsProps {
  name: string;
  phone: string;
}

/** Call and Text, which open the phone's own apps. */
export function PhoneButtons({ name, phone }: PhoneButtonsProps): ReactElement {
  const openPhoneApp = usePhoneApp();

  return (
    <View style={styles.row}>
      <IconButton
        icon="call"
        variant="tinted"
        label={t("Call {{name}}", { name })}
        onPress={() => openPhoneApp("tel", phone)}
      />
      <IconButton
        icon="sms"
        variant="tinted"
        label={t("Text {{name}}", { name })}
        onPress={() => openPhoneApp("sms", phone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingRight: spacing.md },
});
