import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { t } from "@/domain/language/words";
import type { ToolCounts, ToolFilter } from "@/domain/tool-search";

/** With fewer, the grid is still easy to read. */
const MANY_WITHOUT_PHOTO = 20;

interface TaggingBannerProps {
  filter: ToolFilter;
  counts: ToolCounts;
}

/** Shows under the No tag and No photo filters, and unasked while most of the grid has no photo. */
export function TaggingBanner({ filter, counts }: TaggingBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const mostHaveNoPhoto = counts.noPhoto >= Math.max(MANY_WITHOUT_PHOTO, counts.all / 2);
  if (!filter.noTag && !filter.noPhoto && !mostHaveNoPhoto) return null;

  return (
    <Banner
      tone="blue"
      icon="add-a-photo"
      title={t("Tag and photograph")}
      text={t("Scan a sticker, pick the tool, shoot.")}
      onPress={() => navigation.navigate("Tagging")}
    />
  );
}
