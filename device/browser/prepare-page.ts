import "./hidden-screens.css";
import "./table-headings.css";

import { selfHostBarcodeDecoder } from "./barcode-decoder";
import { completeKeyboardSupport } from "./keyboard";
import { labelDropdownModals, returnFocusFromModals } from "./modals";

/** What a web entry does once, before the app starts. */
export function preparePage(): void {
  selfHostBarcodeDecoder();
  completeKeyboardSupport();
  returnFocusFromModals();
  labelDropdownModals();
}
