/** A modal gives the focus back by itself, unless a field in it took the focus as it opened. */
export function returnFocusFromModals(): void {
  let opener: HTMLElement | undefined;
  document.addEventListener("focusin", ({ target }) => {
    if (target instanceof HTMLElement && target.closest("#root")) opener = target;
  });
  new MutationObserver((changes) => {
    const hasClosed = changes.some(({ removedNodes }) => removedNodes.length > 0);
    if (hasClosed && document.activeElement === document.body)
      opener?.focus({ preventScroll: true });
  }).observe(document.body, { childList: true });
}

/** The dropdown library's modal takes no label, so it borrows that of its list. */
export function labelDropdownModals(): void {
  document.addEventListener("focusin", () => {
    const modal = document.activeElement?.closest("[aria-modal]:not([aria-label])");
    if (modal) modal.ariaLabel = modal.querySelector("[role=radiogroup]")?.ariaLabel ?? null;
  });
}
