import type { Page } from "@playwright/test";

const LARGE_FONT_SCALE = 1.5;

/**
 * Runs in the page. React Native for Web drops the props that limit how far a phone enlarges a
 * text, so they are read from React's fiber for the element.
 */
function keepTextEnlarged(fontScale: number) {
  const enlarged = new WeakSet<Element>();
  const observer = new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span")];
    const sizes = texts
      .filter((text) => !enlarged.has(text))
      .map((text) => {
        const fiberKey = Object.keys(text).find((key) => key.startsWith("__reactFiber$"));
        let limit: number | undefined;
        for (let fiber = text[fiberKey!]; fiber && !limit; fiber = fiber.return) {
          const props = fiber.memoizedProps;
          limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        }
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight, scale: Math.min(fontScale, limit ?? fontScale) };
      });

    for (const { text, fontSize, lineHeight, scale } of sizes) {
      enlarged.add(text);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
  observer.observe(document, { childList: true, subtree: true });
}

/** Enlarges all text, as a phone's text size setting does. Call it before the app opens. */
export function enlargeText(page: Page) {
  return page.addInitScript(keepTextEnlarged, LARGE_FONT_SCALE);
}
