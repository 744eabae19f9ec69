export * from "./consumables";
export * from "./drills";
export * from "./machines";
export * from "./measuring";
export * from "./saws";
export * from "./site-gear";
