import { isSameDay } from "date-fns/isSameDay";

import type { Activity } from "./activity";
import type { FeedQuery } from "./filter";

export interface FeedEntry {
  row: Activity;
  /** The time that the row is listed under. */
  listedAt: number;
  startsDay: boolean;
  endsDay: boolean;
}

export function groupedByDay(rows: readonly Activity[], clock: FeedQuery["clock"]): FeedEntry[] {
  return rows.map((row, position) => {
    const isOtherDay = (other: Activity | undefined): boolean =>
      !other || !isSameDay(other[clock], row[clock]);
    return {
      row,
      listedAt: row[clock],
      startsDay: isOtherDay(rows[position - 1]),
      endsDay: isOtherDay(rows[position + 1]),
    };
  });
}
