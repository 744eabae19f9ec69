export { indexCodes, updateIndex } from "./code-index";
export { isRetailBarcode, tidyCode } from "./label";
export {
  codeFoundBy,
  type CodeLookup,
  lookUpCode,
  matchCode,
  matchesIgnoringPunctuation,
  MAX_SUGGESTIONS,
} from "./look-up";
