import type { Directory } from "@/domain/holders/holder";
import type { Category } from "@/domain/tools/category";
import { CODE_FIELDS } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import { fold } from "./fold";
import { createVocabulary, type Vocabulary } from "./vocabulary";

const NUMBERED_FIELDS = ["model", ...CODE_FIELDS] as const;

/** A company's tools and the names that they refer to. */
export interface Catalog extends Directory {
  tools: readonly Tool[];
  categories: ReadonlyMap<string, Category>;
}

export interface ToolSearch {
  /** The tools that have every word of the query. With no words, all of them. */
  find(catalog: Catalog, query: string): readonly Tool[];
  /** Does ahead of time what the first keystroke would. It may be given part of the tools. */
  prepare(catalog: Catalog): void;
}

interface PreparedTool {
  tool: Tool;
  /** The names that `text` was made with. They can change while the tool does not. */
  holder: string | undefined;
  category: string | undefined;
  text: string;
}

/** "dw 4471" and "dw4471", since people leave out a code's punctuation. */
function apartAndJoined(folded: string): string[] {
  return folded.includes(" ") ? [folded, folded.replaceAll(" ", "")] : [folded];
}

function textOf(tool: Tool, names: (string | undefined)[], vocabulary: Vocabulary): string {
  const words = fold([tool.name, tool.brand, tool.model, ...names].join(" "));
  vocabulary.learn(words);
  const codes = NUMBERED_FIELDS.flatMap((field) => apartAndJoined(fold(tool[field] ?? "")));
  return ["", words, ...codes].join(" ");
}

/** For each word of the query, the spellings that count as finding it. */
function termsOf(words: string[], vocabulary: Vocabulary): string[][] {
  return words.map((word) => [...apartAndJoined(word), ...vocabulary.correctionsOf(word)]);
}

function havingAny(tools: PreparedTool[], spellings: string[]): PreparedTool[] {
  const [first = ""] = spellings;
  if (spellings.length === 1) return tools.filter(({ text }) => text.includes(first));
  return tools.filter(({ text }) => spellings.some((spelling) => text.includes(spelling)));
}

/** "ana" finds Ana's tools before those at Montana Road. Each group keeps the catalog's order. */
function wordStartsFirst(found: PreparedTool[], terms: string[][]): PreparedTool[] {
  const atWordStarts = terms.map((spellings) => spellings.map((spelling) => ` ${spelling}`));
  const best = atWordStarts.reduce(havingAny, found);
  if (best.length === found.length) return found;

  const isBest = new Set(best);
  return best.concat(found.filter((tool) => !isBest.has(tool)));
}

function isSameCatalog(a: Catalog, b: Catalog): boolean {
  return (
    a.tools === b.tools &&
    a.members === b.members &&
    a.projects === b.projects &&
    a.categories === b.categories
  );
}

/**
 * Prepares nothing unasked, so it costs start-up nothing. A tool is prepared again only when its
 * object is replaced, or its holder or category is renamed.
 */
export function createToolSearch(): ToolSearch {
  const vocabulary = createVocabulary();
  const cache = new WeakMap<Tool, PreparedTool>();
  let latest: { catalog: Catalog; tools: PreparedTool[] } | null = null;

  function prepare({ tools, members, projects, categories }: Catalog): PreparedTool[] {
    return tools.map((tool) => {
      const holders = tool.holderType === "member" ? members : projects;
      const holder = holders.get(tool.holderId ?? "")?.name;
      const category = categories.get(tool.categoryId ?? "")?.name;
      const cached = cache.get(tool);
      if (cached && cached.holder === holder && cached.category === category) return cached;

      const fresh = { tool, holder, category, text: textOf(tool, [holder, category], vocabulary) };
      cache.set(tool, fresh);
      return fresh;
    });
  }

  function find(catalog: Catalog, query: string): readonly Tool[] {
    const words = query.split(/\s+/).flatMap((word) => fold(word).trim() || []);
    if (words.length === 0) return catalog.tools;

    if (!latest || !isSameCatalog(latest.catalog, catalog)) {
      latest = { catalog, tools: prepare(catalog) };
    }
    const terms = termsOf(words, vocabulary);
    const found = terms.reduce(havingAny, latest.tools);
    return wordStartsFirst(found, terms).map(({ tool }) => tool);
  }

  return { find, prepare };
}
