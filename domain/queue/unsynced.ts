/*
 * A project or category named in a queued tool has no id until the server makes it. Until then it
 * goes by an id made from its name, so the crew can already pick it and hand tools to it.
 */

const PREFIX = "unsynced-";

export function unsyncedIdOf(name: string): string {
  const letters = name.toLowerCase().split("");
  const hash = letters.reduce((sum, letter) => Math.imul(sum, 65599) + letter.charCodeAt(0), 0);
  return `${PREFIX}${hash >>> 0}`;
}

export function isUnsynced(id: string): boolean {
  return id.startsWith(PREFIX);
}

/**
 * The server's id for it, if the server has made it by now. Any other id comes back as it is.
 * Like the server, this passes over an archived project of the same name.
 */
export function syncedId(
  id: string,
  known: ReadonlyMap<string, { id: string; name: string; status?: string }>,
): string {
  if (!isUnsynced(id)) return id;
  const open = [...known.values()].filter(({ status }) => status !== "archived");
  return open.find(({ name }) => unsyncedIdOf(name) === id)?.id ?? id;
}
