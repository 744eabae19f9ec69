import { format } from "date-fns/format";

import { type CsvCell, toCsv } from "@/domain/csv";
import { type Directory, type Holder, holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { CODE_FIELDS, CODE_LABELS } from "@/domain/tools/codes";

import type { Activity } from "./activity";
import { earlierDateOf, isAnswer } from "./days";
import { splitByTool } from "./loads";
import { detailOf, KIND_LABELS, sentenceOf } from "./sentences";

type Names = Directory & Pick<CompanyView, "toolById" | "company">;
type Column = [heading: () => string, cellOf: (row: Activity, names: Names) => CsvCell | undefined];

/** In the viewer's time zone, written so that a spreadsheet reads it as a time in any country. */
function formatStamp(time: number): string {
  return format(time, "yyyy-MM-dd HH:mm:ss");
}

/** A count's line for a counted item is a recount, and changes the stock as any other does. */
function stockChangeIn(row: Activity): { change: number; holder: Holder | null } | null {
  if (row.kind === "stock") return row;
  if (row.kind !== "count" || row.finding?.type !== "amount") return null;
  return { change: row.finding.change, holder: row.where };
}

const COLUMNS: Column[] = [
  [() => t("Happened"), (row) => earlierDateOf(row) ?? formatStamp(row.happenedAt)],
  [() => t("Synced", { context: "column" }), (row) => (isAnswer(row) ? null : formatStamp(row.at))],
  [() => t("Kind"), (row) => KIND_LABELS[row.kind]()],
  [() => t("Tool"), (row, { toolById }) => toolById(row.toolId ?? "")?.name],
  ...CODE_FIELDS.map((field): Column => [
    CODE_LABELS[field],
    (row, { toolById }) => toolById(row.toolId ?? "")?.[field],
  ]),
  [
    () => t("By", { context: "column" }),
    (row, names) => holderName({ type: "member", id: row.byMemberId }, names),
  ],
  [
    () => t("From", { context: "column" }),
    (row, names) => ("from" in row ? holderName(row.from, names) : null),
  ],
  [
    () => t("To", { context: "column" }),
    (row, names) => ("to" in row ? holderName(row.to, names) : null),
  ],
  [() => t("What happened"), (row, names) => sentenceOf(row, names, names.company.currency)],
  [() => t("Details"), detailOf],
  [
    () => t("Cost"),
    (row) => (row.kind === "service" && row.costCents !== null ? row.costCents / 100 : null),
  ],
  [() => t("Stock change"), (row) => stockChangeIn(row)?.change],
  [() => t("Answered"), (row) => (isAnswer(row) ? formatStamp(row.at) : null)],
  [() => t("Amount moved"), (row) => ("quantity" in row ? row.quantity?.amount : null)],
  [
    () => t("Stock at"),
    (row, names) => {
      const holder = stockChangeIn(row)?.holder;
      return holder && holderName(holder, names);
    },
  ],
];

/** A load gets a line for each of its tools. */
export function activityCsv(rows: readonly Activity[], names: Names): string {
  return toCsv([
    COLUMNS.map(([heading]) => heading()),
    ...rows
      .flatMap(splitByTool)
      .map((row) => COLUMNS.map(([, cellOf]) => cellOf(row, names) ?? null)),
  ]);
}
