/** Node's own `fetch` and `require`, kept by environment.js. */
export const plainNode: { fetch: typeof fetch; require: NodeJS.Require } = Reflect.get(
  globalThis,
  "plainNode",
);
