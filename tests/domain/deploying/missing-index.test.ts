import { missingIndexFor } from "@/tests/support/indexes/missing-index";

const FILE = {
  indexes: [
    {
      collectionGroup: "notes",
      queryScope: "COLLECTION",
      fields: [
        { fieldPath: "toolId", order: "ASCENDING" },
        { fieldPath: "at", order: "DESCENDING" },
      ],
    },
  ],
  fieldOverrides: [
    { collectionGroup: "notes", fieldPath: "text", indexes: [] },
    {
      collectionGroup: "notes",
      fieldPath: "code",
      indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }],
    },
  ],
};

const equals = (field) => ({ field, operator: "==" });
const after = (field) => ({ field, operator: ">" });
const by = (field, direction) => ({ field, direction });
const missingFor = (clauses, scope) =>
  missingIndexFor({ collection: "notes", scope, clauses }, FILE);

test.each([
  ["a range on one field", [after("at")], "COLLECTION"],
  ["matches on several fields", [equals("toolId"), equals("author")], "COLLECTION"],
  ["an order that ends with the id", [by("at", "desc"), by("__name__", "desc")], "COLLECTION"],
  ["a match and an order that are listed", [equals("toolId"), by("at", "desc")], "COLLECTION"],
  ["a listed field across companies", [equals("code")], "COLLECTION_GROUP"],
])("%s can run", (_title, clauses, scope) => {
  expect(missingFor(clauses, scope)).toBeNull();
});

test.each([
  ["a match and an order that are not listed", [equals("author"), by("at", "desc")], "COLLECTION"],
  ["the reverse of a listed order", [equals("toolId"), by("at", "asc")], "COLLECTION"],
  ["a match and a range", [equals("toolId"), after("at")], "COLLECTION"],
  ["one match more", [equals("toolId"), equals("author"), by("at", "desc")], "COLLECTION"],
  ["a field whose indexes are switched off", [equals("text")], "COLLECTION"],
  ["an unlisted field across companies", [equals("author")], "COLLECTION_GROUP"],
  ["a field that is listed only across companies", [equals("code")], "COLLECTION"],
])("%s needs an index", (_title, clauses, scope) => {
  expect(missingFor(clauses, scope)).toMatchObject({ collectionGroup: "notes", queryScope: scope });
});
