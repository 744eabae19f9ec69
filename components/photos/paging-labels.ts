import { t } from "@/domain/language/words";

/** What a run of photos shows. A screen can have two runs, which a screen reader must tell apart. */
export type PhotoSubject = "any" | "tool" | "before" | "after";

interface PagingLabels {
  previous: () => string;
  next: () => string;
  shown: (position: number, total: number) => string;
}

export const PAGING_LABELS: Record<PhotoSubject, PagingLabels> = {
  any: {
    previous: () => t("Previous photo"),
    next: () => t("Next photo"),
    shown: (position, total) => t("photo {{position}} of {{total}}", { position, total }),
  },
  tool: {
    previous: () => t("Previous tool photo"),
    next: () => t("Next tool photo"),
    shown: (position, total) => t("tool photo {{position}} of {{total}}", { position, total }),
  },
  before: {
    previous: () => t("Previous before photo"),
    next: () => t("Next before photo"),
    shown: (position, total) => t("before photo {{position}} of {{total}}", { position, total }),
  },
  after: {
    previous: () => t("Previous after photo"),
    next: () => t("Next after photo"),
    shown: (position, total) => t("after photo {{position}} of {{total}}", { position, total }),
  },
};
