import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { dayIn } from "@/domain/company/time-zone";
import { type CompanyView, viewOf, withItems } from "@/domain/mirror/company-view";
import type { Owner } from "@/domain/photos/photo-keys";

import type { MirrorStore } from "./mirror-store";
import type { QueueStore } from "./queue-store";

export type ViewStore = StoreApi<CompanyView | null>;

/** A part with the same contents stays the same object, so that no screen is drawn again for it. */
function reuseUnchanged(next: CompanyView, shown: CompanyView): CompanyView {
  function part<Name extends keyof CompanyView>(name: Name): CompanyView[Name] {
    return shallow(next[name], shown[name]) ? shown[name] : next[name];
  }
  return {
    ...next,
    people: part("people"),
    projects: part("projects"),
    categories: part("categories"),
    sameAs: part("sameAs"),
    requests: part("requests"),
  };
}

/** Follows the mirror and the queue, so that the one is laid over the other once for all screens. */
export function createViewStore(mirror: MirrorStore, queue: QueueStore, owner: Owner): ViewStore {
  function afresh(shown: CompanyView | null): CompanyView | null {
    const next = viewOf(mirror.getState(), queue.getState().items, owner, shown);
    return next && shown ? reuseUnchanged(next, shown) : (next ?? shown);
  }
  const view = createStore(() => afresh(null));

  mirror.subscribe(() => view.setState(afresh, true));
  queue.subscribe(({ items }, { items: before }) => {
    if (items === before) return;
    const shown = view.getState();
    const onlyGrew = shown && before.every((item, index) => item === items[index]);
    view.setState(onlyGrew ? withItems(shown, items.slice(before.length)) : afresh(shown), true);
  });
  return view;
}

/** Moves the view on to a new day, if one has begun in the company's time zone. */
export function updateToday(store: ViewStore): void {
  const view = store.getState();
  if (!view) return;
  const today = dayIn(view.company.timeZone, Date.now());
  if (today !== view.today) store.setState({ ...view, today }, true);
}

/** Company screens open only once there is a view, and a view never goes back to null. */
export function loaded(view: CompanyView | null): CompanyView {
  if (!view) throw new Error("The company has not loaded yet.");
  return view;
}
