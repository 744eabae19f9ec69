import { useMemo } from "react";

import { namesakeDetails } from "@/domain/holders/namesakes";

import { useDirectory } from "./use-company-view";

/** By id, what a list shows to tell apart the members and people who share a name. */
export function useNamesakeDetails(): ReadonlyMap<string, string> {
  const { members, people } = useDirectory();
  return useMemo(
    () => namesakeDetails([...members.values(), ...people.values()]),
    [members, people],
  );
}
