import { readFileSync } from "node:fs";

export type Direction = "asc" | "desc";

/** One `where`, `orderBy`, `sum` or `average` of a query. */
export type Clause =
  | { field: string; operator: string }
  | { field: string; direction: Direction }
  | { field: string; isAggregated: true };

export interface QueryShape {
  collection: string;
  scope: "COLLECTION" | "COLLECTION_GROUP";
  clauses: Clause[];
}

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}
type IndexField = IndexMode & { fieldPath: string };

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & { queryScope: string })[];
  }[];
}

const DEPLOYED: IndexFile = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));

const DOCUMENT_ID = "__name__";
const ORDERS = { asc: "ASCENDING", desc: "DESCENDING" };
const EQUALITY_OPERATORS = ["==", "in", "array-contains", "array-contains-any"];

/** What Firestore keeps for every field that has no override. */
const AUTOMATIC_INDEXES = [
  { order: "ASCENDING", queryScope: "COLLECTION" },
  { order: "DESCENDING", queryScope: "COLLECTION" },
  { arrayConfig: "CONTAINS", queryScope: "COLLECTION" },
];

function withoutRepeats(fields: IndexField[]): IndexField[] {
  return fields.filter(
    (field) =>
      field.fieldPath !== DOCUMENT_ID &&
      field === fields.find(({ fieldPath }) => fieldPath === field.fieldPath),
  );
}

/** The fields that an index must end with: those ordered by, then those in a range, then those summed. */
function sortedFieldsOf({ clauses }: QueryShape): IndexField[] {
  const ordered = clauses
    .filter((clause) => "direction" in clause)
    .map(({ field, direction }) => ({ fieldPath: field, order: ORDERS[direction] }));
  const order = ordered.at(-1)?.order ?? ORDERS.asc;
  const inRange = clauses
    .filter((clause) => "operator" in clause && !EQUALITY_OPERATORS.includes(clause.operator))
    .map(({ field }) => field)
    .sort();
  const aggregated = clauses.filter((clause) => "isAggregated" in clause).map(({ field }) => field);
  const implied = [...inRange, ...aggregated].map((fieldPath) => ({ fieldPath, order }));
  return withoutRepeats([...ordered, ...implied]);
}

/** The fields that an index must start with, in any order. */
function matchedFieldsOf({ clauses }: QueryShape, sorted: IndexField[]): IndexField[] {
  const matched = clauses
    .filter((clause) => "operator" in clause)
    .filter(({ operator }) => EQUALITY_OPERATORS.includes(operator))
    .filter(({ field }) => !sorted.some(({ fieldPath }) => fieldPath === field))
    .map(({ field, operator }) =>
      operator.startsWith("array")
        ? { fieldPath: field, arrayConfig: "CONTAINS" }
        : { fieldPath: field, order: ORDERS.asc },
    );
  return withoutRepeats(matched);
}

function singleFieldIndexes(file: IndexFile, collection: string, fieldPath: string): Index[] {
  // A field inside a map inherits the map's override, unless it has one of its own.
  const [override] = file.fieldOverrides
    .filter(
      (entry) =>
        entry.collectionGroup === collection && `${fieldPath}.`.startsWith(`${entry.fieldPath}.`),
    )
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length);
  return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
    collectionGroup: collection,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

function isSameMatch(a: IndexField, b: IndexField): boolean {
  return a.fieldPath === b.fieldPath && a.arrayConfig === b.arrayConfig;
}

function canServe({ fields }: Index, matched: IndexField[], sorted: IndexField[]): boolean {
  const startLength = fields.length - sorted.length;
  const endsRight = sorted.every(({ fieldPath, order }, position) => {
    const field = fields[startLength + position];
    return field?.fieldPath === fieldPath && field.order === order;
  });
  const start = fields.slice(0, startLength);
  return endsRight && start.every((field) => matched.some((other) => isSameMatch(field, other)));
}

/**
 * The index that real Firestore would ask for, or null if the query can run. Firestore can merge
 * several indexes that end alike, so between them they need only cover every matched field.
 */
export function missingIndexFor(query: QueryShape, file: IndexFile = DEPLOYED): Index | null {
  const { collection, scope } = query;
  const sorted = sortedFieldsOf(query);
  const matched = matchedFieldsOf(query, sorted);
  const fields = [...matched, ...sorted];
  if (fields.length === 0) return null;

  const usable = fields
    .flatMap(({ fieldPath }) => singleFieldIndexes(file, collection, fieldPath))
    .concat(file.indexes)
    .filter((index) => index.collectionGroup === collection && index.queryScope === scope)
    .filter((index) => canServe(index, matched, sorted));
  const covered = usable.flatMap((index) => index.fields);
  const isServed = fields.every((field) => covered.some((other) => isSameMatch(field, other)));
  return isServed ? null : { collectionGroup: collection, queryScope: scope, fields };
}
