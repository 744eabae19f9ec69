import type { Page } from "@playwright/test";

/**
 * The texts that reach beyond a box that hides its overflow, or that have a word split over two
 * lines. What can be scrolled to is not cut off.
 */
export function findCutOffText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const cutOff = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement, textContent } = texts.currentNode;
      if (!textContent?.trim() || !parentElement?.checkVisibility({ visibilityProperty: true }))
        continue;
      const range = document.createRange();
      range.selectNodeContents(texts.currentNode);
      const text = range.getBoundingClientRect();
      // A font's own height may be a little more than its line's.
      const halfALine = parseFloat(getComputedStyle(parentElement).fontSize) / 2;

      for (let box: HTMLElement | null = parentElement; box; box = box.parentElement) {
        const { overflow } = getComputedStyle(box);
        if (/auto|scroll/.test(overflow)) break;
        if (overflow === "visible") continue;
        const { left, right, bottom } = box.getBoundingClientRect();
        if (text.left < left - 1 || text.right > right + 1 || text.bottom > bottom + halfALine) {
          cutOff.add(textContent);
        }
      }

      for (const { 0: word, index } of textContent.matchAll(/\p{L}+/gu)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) cutOff.add(textContent);
      }
    }
    return [...cutOff];
  });
}
