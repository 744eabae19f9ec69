import { createContext } from "react";

/** The padding of the scrolling body around a part, for parts that reach the screen's edge. */
export const GutterContext = createContext(0);
