/** Marks where a shape starts or ends, in the list and in a piece to look for. */
export const EDGE = "\n";

/** A piece that more codes than this share says nothing about which one was meant. */
const MAX_HITS = 100;

export interface Line<Item> {
  shape: string;
  item: Item;
}

/** Short texts kept as one long one, which the engine searches far faster than a loop could. */
export interface ShapeList<Item> {
  add(lines: Line<Item>[]): void;
  containing(piece: string): Line<Item>[];
}

export function createShapeList<Item>(): ShapeList<Item> {
  let text = EDGE;
  const starts: number[] = [];
  const items: Item[] = [];

  function lineAt(offset: number): number {
    let low = 0;
    let high = starts.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((starts[middle] ?? 0) <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  return {
    add(lines) {
      let start = text.length;
      for (const { shape, item } of lines) {
        starts.push(start);
        items.push(item);
        start += shape.length + EDGE.length;
      }
      text += lines.map(({ shape }) => shape + EDGE).join("");
    },

    containing(piece) {
      const hits: Line<Item>[] = [];
      let at = text.indexOf(piece);
      while (at !== -1 && hits.length < MAX_HITS) {
        const start = text.lastIndexOf(EDGE, at) + 1;
        const end = text.indexOf(EDGE, start);
        const item = items[lineAt(start)];
        if (item) hits.push({ shape: text.slice(start, end), item });
        at = text.indexOf(piece, end);
      }
      return hits;
    },
  };
}
