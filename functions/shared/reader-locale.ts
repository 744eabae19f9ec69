import { AsyncLocalStorage } from "node:async_hooks";

import { DEFAULT_LOCALE, type Locale, setLocaleSource } from "@/domain/language/locale";

const readers = new AsyncLocalStorage<Locale>();

setLocaleSource(() => readers.getStore() ?? DEFAULT_LOCALE);

/** Every word and number that `work` makes is for this reader, while other requests keep their own. */
export function forReader<Result>(locale: Locale, work: () => Result): Result {
  return readers.run(locale, work);
}
