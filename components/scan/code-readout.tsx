import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { tidyCode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { namesOnlyProduct, type ScannedCode } from "@/domain/scanning/scanned-code";
import { colors, radius, spacing } from "@/theme";

const SOURCE_ICONS: Record<ScannedCode["source"], IconName> = {
  barcode: "qr-code-2",
  plate: "document-scanner",
  typed: "keyboard",
};

/** What was read, as plain text. A link is shown and never opened. */
export function CodeReadout({ code }: { code: ScannedCode }): ReactElement {
  return (
    <>
      <View style={styles.readout}>
        <Icon name={SOURCE_ICONS[code.source]} size={26} />
        <Text variant="strong" selectable numberOfLines={3} style={styles.code}>
          {tidyCode(code.text)}
        </Text>
      </View>
      {namesOnlyProduct(code) && (
        <Banner
          tone="amber"
          icon="storefront"
          title={t("This is a product barcode")}
          text={t(
            "Every tool of this model carries the same one. Use the serial number to tell them apart.",
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  code: { flex: 1 },
});
