import { createContext } from "react";

import type { Holder } from "@/domain/holders/holder";

/** The one holder whose tools a list shows, if any. A counted item then shows that holder's amount. */
export const ListedHolderContext = createContext<Holder | null>(null);
