const resets: (() => void)[] = [];

/** What a phone remembers. It outlives a restart of the app, and every test gets a new phone. */
export function phoneState<State extends object>(fresh: () => State): State {
  const state = fresh();
  resets.push(() => Object.assign(state, fresh()));
  return state;
}

export function resetPhone() {
  for (const reset of resets) reset();
}

/** One kind of event that the phone sends to the app. */
export function phoneEvents<Event>() {
  const state = phoneState(() => ({ listeners: new Set<(event: Event) => void>() }));
  return {
    addListener(_name: string, listener: (event: Event) => void) {
      state.listeners.add(listener);
      return { remove: () => void state.listeners.delete(listener) };
    },
    emit(event: Event) {
      for (const listener of [...state.listeners]) listener(event);
    },
  };
}

export const never = () => new Promise<never>(() => {});
