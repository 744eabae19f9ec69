/** react-native-web leaves these keys to the browser, which acts only on its own elements. */
const PRESSED_BY: Partial<Record<string, string>> = {
  " ": "div:is([role=checkbox], [role=radio], [role=tab], [role=switch])",
  Enter: "div[role=link]",
};

const LIST_CELL = "[style*=position][style*=absolute]";

function pressControl(event: KeyboardEvent, control: HTMLElement): void {
  const selector = PRESSED_BY[event.key];
  if (!selector || !control.matches(selector)) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** A list reuses its cells as it scrolls, and Tab follows their order in the page. */
function putCellsInOrder(control: HTMLElement): void {
  const cell = control.closest<HTMLElement>(LIST_CELL);
  if (!cell?.parentElement) return;
  const cells = [...cell.parentElement.querySelectorAll<HTMLElement>(`:scope > ${LIST_CELL}`)];
  if (cells.length < cell.parentElement.childElementCount) return;

  cells.sort((a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft);
  // The others move around this one, which would lose the focus if it moved.
  cell.before(...cells.slice(0, cells.indexOf(cell)));
  cell.after(...cells.slice(cells.indexOf(cell) + 1));
}

function onKeyDown(event: KeyboardEvent): void {
  if (!(event.target instanceof HTMLElement)) return;
  if (event.key === "Tab") putCellsInOrder(event.target);
  else pressControl(event, event.target);
}

export function completeKeyboardSupport(): void {
  document.addEventListener("keydown", onKeyDown, { capture: true });
}

/** A key's character goes to whichever field has the focus once its keydown has been handled. */
export function claimStrayTyping(focusField: () => void): () => void {
  function claim({ key, ctrlKey, metaKey, target }: KeyboardEvent): void {
    const isCharacter = key.length === 1 && key !== " " && !ctrlKey && !metaKey;
    const isInField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (isCharacter && !isInField) focusField();
  }
  document.addEventListener("keydown", claim, { capture: true });
  return () => document.removeEventListener("keydown", claim, { capture: true });
}
