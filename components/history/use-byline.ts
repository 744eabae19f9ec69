import { t } from "@/domain/language/words";
import { useHolderName, useMe } from "@/hooks/use-company-view";

const BYLINES = {
  logged: {
    you: () => t("Logged by you"),
    other: (name: string) => t("Logged by {{name}}", { name }),
  },
  corrected: {
    you: () => t("Corrected by you"),
    other: (name: string) => t("Corrected by {{name}}", { name }),
  },
  requested: {
    you: () => t("Requested by you"),
    other: (name: string) => t("Requested by {{name}}", { name }),
  },
  confirmed: {
    you: () => t("Confirmed by you"),
    other: (name: string) => t("Confirmed by {{name}}", { name }),
  },
  declined: {
    you: () => t("Declined by you"),
    other: (name: string) => t("Declined by {{name}}", { name }),
  },
};

/** "Logged by you", "Confirmed by Olga Berg". */
export function useByline(): (action: keyof typeof BYLINES, memberId: string) => string {
  const me = useMe();
  const nameOf = useHolderName();
  return (action, id) =>
    id === me.id ? BYLINES[action].you() : BYLINES[action].other(nameOf({ type: "member", id }));
}
