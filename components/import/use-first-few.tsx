import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { t } from "@/domain/language/words";

const MORE_AT_A_TIME = 50;

/** The start of a long list, and a button that shows more of it. */
export function useFirstFew<Item>(
  items: readonly Item[],
  firstCount: number,
): [shown: Item[], showMore: ReactNode] {
  const [count, setCount] = useState(firstCount);
  const moreCount = Math.min(MORE_AT_A_TIME, items.length - count);
  const showMore = moreCount > 0 && (
    <Button
      label={t("Show {{moreCount}} more", { moreCount })}
      variant="link"
      size="medium"
      onPress={() => setCount(count + MORE_AT_A_TIME)}
    />
  );
  return [items.slice(0, count), showMore];
}
