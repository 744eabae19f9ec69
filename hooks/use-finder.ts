import { useEffect } from "react";

import { createFinder, type Finder } from "@/stores/finder";
import { loaded, type ViewStore } from "@/stores/view-store";

import { useCompanyView } from "./use-company-view";
import { useWorkspace } from "./use-workspace";

const WAIT_AFTER_START_MS = 1000;
const WAIT_BETWEEN_STEPS_MS = 20;

const finders = new WeakMap<ViewStore, Finder>();

function finderOf(view: ViewStore): Finder {
  const finder = finders.get(view) ?? createFinder();
  finders.set(view, finder);
  return finder;
}

/** The company's finder, which gets ready in the background once the first screen is up. */
export function useFinder(): Finder {
  const { view } = useWorkspace();
  const isComplete = useCompanyView((company) => company.isComplete);
  const finder = finderOf(view);

  useEffect(() => {
    if (!isComplete) return;
    let timer: ReturnType<typeof setTimeout>;
    function step(): void {
      const hasMore = finder.prepareSome(loaded(view.getState()));
      if (hasMore) timer = setTimeout(step, WAIT_BETWEEN_STEPS_MS);
    }
    timer = setTimeout(step, WAIT_AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [finder, isComplete, view]);

  return finder;
}
