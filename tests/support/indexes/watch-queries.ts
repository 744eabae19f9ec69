import type { Clause, QueryShape } from "./missing-index";

// Both SDKs keep a query's parts private, so these follow the public calls that build one.

type OnQuery = (query: QueryShape) => void;

const shapes = new WeakMap<object, QueryShape>();

export function shapeOf(query): QueryShape | undefined {
  const isCollection = query.path?.split("/").length % 2 === 1;
  if (isCollection) return { collection: query.id, scope: "COLLECTION", clauses: [] };
  return shapes.get(query);
}

function noteClauses(query: object, base: object, clauses: Clause[]): void {
  const shape = shapeOf(base);
  if (shape) shapes.set(query, { ...shape, clauses: [...shape.clauses, ...clauses] });
}

function noteGroup(query: object, collection: string): void {
  shapes.set(query, { collection, scope: "COLLECTION_GROUP", clauses: [] });
}

function whereClause(field, operator): Clause {
  if (!operator) throw new Error("The index check can't read a Filter yet. Teach it here.");
  return { field: nameOf(field), operator };
}

const orderClause = (field, direction = "asc"): Clause => ({ field: nameOf(field), direction });

/** The only field that is ever given as a FieldPath is the document's id. */
const nameOf = (field): string => (typeof field === "string" ? field : "__name__");

/** Has `listener` hear of each call of `owner[name]`. Gives back what undoes that. */
function onCall(owner, name: string, listener: (result, args, receiver) => void): () => void {
  const original = owner[name];
  owner[name] = function (...args) {
    const result = original.apply(this, args);
    listener(result, args, this);
    return result;
  };
  return () => void (owner[name] = original);
}

const CURSORS_AND_LIMITS = ["limit", "offset", "startAt", "startAfter", "endAt", "endBefore"];

/** Reports each query that is run through `firebase-admin/firestore`, until it is stopped. */
export function watchServerQueries(sdk, onQuery: OnQuery): () => void {
  const query = sdk.Query.prototype;
  const sums = new WeakMap<object, Clause>();
  const report = (asked): void => {
    const shape = shapeOf(asked);
    if (shape) onQuery(shape);
  };
  const builds = (name: string, clausesOf: (...args) => Clause[]) =>
    onCall(query, name, (built, args, base) => noteClauses(built, base, clausesOf(...args)));

  const stops = [
    onCall(sdk.Firestore.prototype, "collectionGroup", (group, [id]) => noteGroup(group, id)),
    onCall(sdk.CollectionGroup.prototype, "withConverter", (built, _args, base) =>
      noteClauses(built, base, []),
    ),
    ...["sum", "average"].map((name) =>
      onCall(sdk.AggregateField, name, (sum, [field]) =>
        sums.set(sum, { field, isAggregated: true }),
      ),
    ),
    builds("where", (field, operator) => [whereClause(field, operator)]),
    builds("orderBy", (field, direction) => [orderClause(field, direction)]),
    builds("aggregate", (fields) => Object.values(fields).flatMap((sum) => sums.get(sum) ?? [])),
    ...[...CURSORS_AND_LIMITS, "select", "withConverter", "count"].map((name) =>
      builds(name, () => []),
    ),
    ...["get", "stream", "onSnapshot"].map((name) =>
      onCall(query, name, (_result, _args, asked) => report(asked)),
    ),
    ...["count", "aggregate"].map((name) => onCall(query, name, (built) => report(built))),
    onCall(sdk.Transaction.prototype, "get", (_result, [asked]) => report(asked)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** A copy of `firebase/firestore` that reports each query that is built with it. */
export function watchAppQueries(realSdk, onQuery: OnQuery) {
  const sdk = { ...realSdk };
  const clauses = new WeakMap<object, Clause>();

  onCall(sdk, "where", (part, [field, operator]) =>
    clauses.set(part, whereClause(field, operator)),
  );
  onCall(sdk, "orderBy", (part, [field, order]) => clauses.set(part, orderClause(field, order)));
  onCall(sdk, "collectionGroup", (group, [, id]) => noteGroup(group, id));
  onCall(sdk, "query", (built, [base, ...parts]) => {
    noteClauses(
      built,
      base,
      parts.flatMap((part) => clauses.get(part) ?? []),
    );
    onQuery(shapeOf(built));
  });
  return sdk;
}
