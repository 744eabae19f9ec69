import { useMemo, useState } from "react";

import { invitedAmong, peopleFinder } from "@/domain/holders/namesakes";
import type { Person } from "@/domain/holders/person";
import { useCompanyView } from "@/hooks/use-company-view";

/** Whether an invite's name means someone who is in Crew already. */
export interface NamesakeQuestion {
  people: readonly Person[];
  /** Null for someone new. */
  personId: string | null;
  choose: (personId: string | null) => void;
}

/** Gives the question for a name. Its answer is kept under `key`, which tells one invite from another. */
export function useNamesakes(): (key: string, name: string) => NamesakeQuestion {
  const everyone = useCompanyView((view) => view.people);
  const findPeople = useMemo(() => peopleFinder(everyone.values()), [everyone]);
  const [answers, setAnswers] = useState<ReadonlyMap<string, string | null>>(new Map());

  return (key, name) => {
    const people = findPeople(name);
    return {
      people,
      personId: invitedAmong(people, answers.get(key)),
      choose: (personId) => setAnswers(new Map(answers).set(key, personId)),
    };
  };
}
