import { useStore } from "zustand";

import {
  expectedAt,
  findCount,
  type OpenCount,
  type Tally,
  tallyOf,
} from "@/domain/counts/open-count";
import type { CountedHolder } from "@/domain/counts/saved-count";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import type { CountWork } from "@/sync/counts/count-work";

type Progress = Pick<OpenCount, "ticks" | "unknownCodes">;

const NOT_STARTED: Progress = { ticks: new Map(), unknownCodes: [] };

export function useCountWork(): CountWork {
  return useWorkspace().countWork;
}

/** Picks a part of the holder's count that is under way on this device. */
function useOpenCount<Part>(
  holder: CountedHolder,
  pick: (count: OpenCount | undefined) => Part,
): Part {
  const sameAs = useCompanyView((view) => view.sameAs);
  return useStore(useWorkspace().openCounts.store, (counts) =>
    pick(findCount(counts, holder, { sameAs })),
  );
}

export function useIsCountOpen(holder: CountedHolder): boolean {
  return useOpenCount(holder, Boolean);
}

function useExpected(holder: CountedHolder): { expected: Tool[]; expectedAmounts: Tool[] } {
  const tools = useCompanyView((view) => view.tools);
  const expected = expectedAt(holder, tools);
  return { expected, expectedAmounts: expected.filter(({ stock }) => stock) };
}

export interface CountState extends Progress, Tally {
  holder: CountedHolder;
  isStarted: boolean;
  /** The counted items that the holder is listed as having. */
  expectedAmounts: Tool[];
}

/** What is expected follows the holder's list, so a tool that is moved away leaves the count. */
export function useCount(holder: CountedHolder): CountState {
  const { expected, expectedAmounts } = useExpected(holder);
  const toolById = useCompanyView((view) => view.toolById);
  const open = useOpenCount(holder, (count) => count);
  const { ticks, unknownCodes } = open ?? NOT_STARTED;

  return {
    ...tallyOf(holder, expected, ticks, toolById),
    holder,
    ticks,
    unknownCodes,
    isStarted: open !== undefined,
    expectedAmounts,
  };
}
