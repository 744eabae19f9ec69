import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowContent } from "@/components/ui/row-content";
import type { InviteOffer } from "@/domain/company/invite";
import { t } from "@/domain/language/words";
import { colors, radius, spacing } from "@/theme";

export function InviteOffers({ offers }: { offers: readonly InviteOffer[] }): ReactElement[] {
  const navigation = useNavigation();
  return offers.map(({ code, companyName, inviterName }) => (
    <View key={code} style={styles.offer}>
      <View style={styles.company}>
        <RowContent
          icon="business"
          title={companyName}
          subtitle={t("{{inviterName}} invited you", { inviterName })}
        />
      </View>
      <Button
        label={t("Join")}
        aria-label={t("Join {{companyName}}", { companyName })}
        onPress={() => navigation.navigate("Join", { code })}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  offer: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  company: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
