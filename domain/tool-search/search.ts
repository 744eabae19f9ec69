import { type Directory, holderName } from "@/domain/holders/holder";
import type { Category } from "@/domain/tools/category";
import { withoutPadding } from "@/domain/tools/codes";
import { holderOf, holdersOf, type Tool } from "@/domain/tools/tool";

import { type Names, namesHolder, type SearchIndex, SHORT_NUMBER, toolsWith } from "./terms";
import { foldWords, type ToolText, toolTextOf, whole } from "./tool-text";
import { createVocabulary } from "./vocabulary";

/** A company's tools and the names that they refer to. */
export interface Catalog extends Directory {
  tools: readonly Tool[];
  categories: ReadonlyMap<string, Category>;
}

export interface ToolSearch {
  /** The tools that have every word of the query. With no words, all of them. */
  find(catalog: Catalog, query: string): readonly Tool[];
  /** The query with its typos mended. Null if it has none. */
  correct(catalog: Catalog, query: string): string | null;
  isHolderName(catalog: Catalog, query: string): boolean;
  /** Does ahead of time what the first keystroke would. It may be given part of the tools. */
  prepare(catalog: Catalog): void;
}

/** "and" is left out, since a name may have it as & or +, which count as punctuation. */
function wordsOf(query: string): string[] {
  return query
    .split(/\s+(?:and\s+)?/i)
    .map(foldWords)
    .filter(Boolean);
}

function namesIn({ members, people: others, projects, categories }: Catalog): Names {
  const namesOf = (things: ReadonlyMap<string, { name: string }>): string[] =>
    Array.from(things.values(), ({ name }) => whole(foldWords(name)));
  const people = [...namesOf(members), ...namesOf(others)];
  const holders = [...people, ...namesOf(projects)];
  const unpaddedHolders = holders.map(withoutPadding);
  return { people, holders, unpaddedHolders, categories: namesOf(categories) };
}

function isPartOfName({ holders, categories }: Names, word: string): boolean {
  return [...holders, ...categories].some((name) => name.includes(word));
}

/** Digits that are nobody's whole number are the start of a longer one that is being typed. */
function startingWithDigits(query: string, { tools, names }: SearchIndex): ToolText[] {
  if (!SHORT_NUMBER.test(query) || isPartOfName(names, whole(query))) return [];
  const start = ` ${query}`;
  return tools.filter(({ text }) => text.includes(start));
}

/** "saw" finds Table saw before Jigsaw, and before a blade whose description mentions a saw. */
function bestFirst(found: ToolText[], words: string[]): ToolText[] {
  let best = found;
  let rest: ToolText[] = [];
  for (const start of words.map((word) => ` ${word}`)) {
    const better: ToolText[] = [];
    const worse: ToolText[] = [];
    best.forEach((tool) => {
      const at = tool.text.indexOf(start);
      (at !== -1 && at < tool.descriptionAt ? better : worse).push(tool);
    });
    best = better;
    rest = worse.concat(rest);
  }
  return best.concat(rest);
}

function isSameCatalog(a: Catalog, b: Catalog): boolean {
  return (
    a.tools === b.tools &&
    a.members === b.members &&
    a.people === b.people &&
    a.projects === b.projects &&
    a.categories === b.categories
  );
}

/** A counted item is found by the name of any of its holders. */
function holderTextOf(tool: Tool, catalog: Catalog): string | undefined {
  const holders = tool.stock ? holdersOf(tool) : [holderOf(tool)];
  const names = holders.flatMap((holder) => (holder.id ? holderName(holder, catalog) : []));
  return names.join(", ") || undefined;
}

/**
 * Prepares nothing unasked, so it costs start-up nothing. A tool is prepared again only when its
 * object is replaced, or its holder or category is renamed.
 */
export function createToolSearch(): ToolSearch {
  const vocabulary = createVocabulary();
  const cache = new WeakMap<Tool, ToolText>();
  let latest: { catalog: Catalog; index: SearchIndex } | null = null;

  function prepare(catalog: Catalog): ToolText[] {
    const { tools, categories } = catalog;
    return tools.map((tool) => {
      const holder = holderTextOf(tool, catalog);
      const category = categories.get(tool.categoryId ?? "")?.name;
      const place = tool.atId ? catalog.projects.get(tool.atId)?.name : undefined;
      const cached = cache.get(tool);
      if (
        cached &&
        cached.holder === holder &&
        cached.place === place &&
        cached.category === category
      )
        return cached;

      const fresh = toolTextOf({ tool, holder, place, category }, vocabulary.learn);
      cache.set(tool, fresh);
      return fresh;
    });
  }

  function indexOf(catalog: Catalog): SearchIndex {
    if (!latest || !isSameCatalog(latest.catalog, catalog)) {
      latest = { catalog, index: { tools: prepare(catalog), names: namesIn(catalog), vocabulary } };
    }
    return latest.index;
  }

  function find(catalog: Catalog, query: string): readonly Tool[] {
    const words = wordsOf(query);
    if (words.length === 0) return catalog.tools;

    const index = indexOf(catalog);
    const found = toolsWith(words, index);
    const shown = found.length > 0 ? found : startingWithDigits(words.join(" "), index);
    return bestFirst(shown, words).map(({ tool }) => tool);
  }

  function correct(catalog: Catalog, query: string): string | null {
    const { names } = indexOf(catalog);
    const corrected = query.replace(/\S+/g, (typed) => {
      const word = foldWords(typed);
      return isPartOfName(names, word) ? typed : (vocabulary.correctionOf(word) ?? typed);
    });
    return corrected === query ? null : corrected.trim();
  }

  function isHolderName(catalog: Catalog, query: string): boolean {
    return namesHolder(wordsOf(query), indexOf(catalog).names);
  }

  return { find, correct, isHolderName, prepare };
}
