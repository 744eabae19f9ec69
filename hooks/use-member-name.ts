import { holderName } from "@/domain/holders/holder";

import { useDirectory, useMe } from "./use-company-view";

/** Names a member in the middle of a sentence: "by you", "by Ana Reyes". */
export function useMemberName(): (memberId: string) => string {
  const directory = useDirectory();
  const me = useMe();
  return (id) => (id === me.id ? "you" : holderName({ type: "member", id }, directory));
}
