import type { Activity } from "@/domain/activity/activity";
import { timingNoteOf } from "@/domain/activity/days";
import { NOBODY } from "@/domain/holders/holder";
import { anActivity } from "@/tests/support/builders";

const january = (day: number, hour: number) => new Date(2027, 0, day, hour).getTime();
const now = january(5, 15);
const madeAtNine = anActivity({ happenedAt: january(5, 9), at: now });

function aTransferRow(decidedBy: string | null): Activity {
  return { ...madeAtNine, kind: "transfer", from: NOBODY, to: NOBODY, load: [], decidedBy };
}

test("a transfer that arrives hours after it was made says that it synced late", () => {
  expect(timingNoteOf(aTransferRow(null), now)?.text).toBe("Synced late · Happened today, 9:00 AM");
});

test("a request that is confirmed hours later says when it was made instead", () => {
  expect(timingNoteOf(aTransferRow("olga"), now)?.text).toBe("Requested today, 9:00 AM");
});

test("a back-dated service entry gives its date instead", () => {
  const row: Activity = {
    ...madeAtNine,
    kind: "service",
    type: "repair",
    costCents: null,
    correctedId: null,
    date: "2027-01-02",
    happenedAt: january(2, 12),
  };

  expect(timingNoteOf(row, now)?.text).toBe("Dated Jan 2, 2027");
});
