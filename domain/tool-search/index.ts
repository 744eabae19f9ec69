export { addressOf, type FilterAddress, filterAt } from "./address";
export { countTools, type ToolCounts } from "./counts";
export { filterTools, isNarrowed, NO_FILTER, type ToolFilter, usefulChips } from "./filter";
export { fold } from "./fold";
export { type Catalog, createToolSearch } from "./search";
