import { useEffect, useEffectEvent, useState } from "react";

import { survivorOf } from "@/domain/holders/holder";
import { survivingId } from "@/domain/named";
import { addressOf, type FilterAddress, filterAt, type ToolFilter } from "@/domain/tool-search";
import { useDirectory } from "@/hooks/use-company-view";

/** A change of address redraws the navigators, so typed text goes there only once typing pauses. */
const TYPING_PAUSE_MS = 600;

export interface FilterControl {
  filter: ToolFilter;
  onChange: (change: Partial<ToolFilter>) => void;
}

/** The filter lives in the screen's address, so a link can ask for a list and a reload keeps it. */
export function useInventoryFilter(
  address: FilterAddress | undefined,
  changeAddress: (change: FilterAddress) => void,
): FilterControl {
  const directory = useDirectory();
  const asked = filterAt(address ?? {});

  const [text, setText] = useState(asked.text);
  const [lastAskedText, setLastAskedText] = useState(asked.text);
  if (asked.text !== lastAskedText) {
    setLastAskedText(asked.text);
    setText(asked.text);
  }

  const putTextInAddress = useEffectEvent(() => changeAddress(addressOf({ ...asked, text })));
  useEffect(() => {
    if (text === asked.text) return;
    const timer = setTimeout(putTextInAddress, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, asked.text]);

  // A category or project that was made offline can turn out to be the same as another.
  const { categoryId, holder } = asked;
  const filter = {
    ...asked,
    text,
    categoryId: categoryId && survivingId(categoryId, directory),
    holder: holder && survivorOf(holder, directory),
  };

  function onChange(change: Partial<ToolFilter>): void {
    if (change.text !== undefined) setText(change.text);
    const changesChips = Object.keys(change).some((part) => part !== "text");
    if (changesChips) changeAddress(addressOf({ ...filter, ...change }));
  }

  return { filter, onChange };
}
