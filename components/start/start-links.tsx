import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SignOutButton } from "@/components/account/sign-out-button";
import { useUnreadReplies } from "@/components/support/use-support-threads";
import { Button } from "@/components/ui/button";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

const LINK = { variant: "link", size: "medium" } as const;

/** What Settings offers, for someone who has no company and so no Settings. */
export function StartLinks(): ReactElement {
  const navigation = useNavigation();
  const unreadReplies = useUnreadReplies();
  return (
    <View style={styles.links}>
      <Button
        {...LINK}
        label={
          unreadReplies > 0 ? t("Support ({{unreadReplies}} new)", { unreadReplies }) : t("Support")
        }
        onPress={() => navigation.navigate("Support")}
      />
      <SignOutButton {...LINK} label={t("Sign out")} />
      <Button
        {...LINK}
        label={t("Delete account")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xxl,
  },
});
