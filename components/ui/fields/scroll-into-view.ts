import type { HostInstance, ScrollView } from "react-native";

import { spacing } from "@/theme";

type Ancestor = NonNullable<HostInstance["parentElement"]>;
type ScrollElement = Ancestor &
  Pick<ScrollView, "scrollTo"> & { getInnerViewRef: () => HostInstance };

/** On a phone and in a browser alike, a ScrollView's element carries its methods. */
function isScrollView(element: Ancestor): element is ScrollElement {
  return "getInnerViewRef" in element;
}

function scrollViewAround({ parentElement }: Ancestor): ScrollElement | null {
  if (!parentElement) return null;
  return isScrollView(parentElement) ? parentElement : scrollViewAround(parentElement);
}

/** Brings a view to the top of its screen or sheet, where the keyboard can't cover it. */
export function scrollIntoView(view: HostInstance): void {
  const scrollView = scrollViewAround(view);
  if (!scrollView) return;
  view.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - spacing.lg) }),
  );
}
