import type { ComponentType, ReactElement } from "react";

import { ReceiptCard } from "@/components/receipts/receipt-card";
import type { RowKind, ToDoRow } from "@/domain/to-do/to-do";

import { LoanDueLine, RentalLine, ServiceDueLine } from "./due-rows";
import { AskedCountLine } from "./asked-count-line";
import { LowStockLine, NeedsHolderLine, OpenRequestsLine, UnconfirmedLine } from "./office-rows";
import { AnswerLine, RefusedWorkLine } from "./own-work-rows";
import { BrokenLine, DisputedLine, MissingLine } from "./problem-rows";

const ROW_VIEWS: { [Kind in RowKind]: ComponentType<{ row: ToDoRow<Kind> }> } = {
  refusedWork: RefusedWorkLine,
  receipt: ReceiptCard,
  answer: AnswerLine,
  disputed: DisputedLine,
  missing: MissingLine,
  broken: BrokenLine,
  openRequests: OpenRequestsLine,
  needsHolder: NeedsHolderLine,
  lowStock: LowStockLine,
  unconfirmed: UnconfirmedLine,
  vendorReturn: RentalLine,
  rentalDue: RentalLine,
  loanDue: LoanDueLine,
  serviceDue: ServiceDueLine,
  askedCount: AskedCountLine,
};

export function RowView<Kind extends RowKind>({ row }: { row: ToDoRow<Kind> }): ReactElement {
  const kind: Kind = row.kind;
  const KindView: ComponentType<{ row: ToDoRow<Kind> }> = ROW_VIEWS[kind];
  return <KindView row={row} />;
}
