import { z } from "zod";

import { t } from "@/domain/language/words";

const INCH = 72;
const MM = INCH / 25.4;

export const PAPER_IDS = ["avery5160", "avery5195", "averyL7160"] as const;
export const paperIdSchema = z.enum(PAPER_IDS);
export type PaperId = z.infer<typeof paperIdSchema>;

interface Size {
  width: number;
  height: number;
}

/** In points, from the page's top left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

/** A sheet of labels, in points. Its rows touch, and the whole grid is centred on the page. */
export interface LabelPaper {
  name: () => string;
  describe: () => string;
  page: Size;
  label: Size;
  columns: number;
  rows: number;
  columnGap: number;
}

const LETTER = { width: 8.5 * INCH, height: 11 * INCH };
const A4 = { width: 210 * MM, height: 297 * MM };

export const LABEL_PAPERS: Record<PaperId, LabelPaper> = {
  avery5160: {
    name: () => t("Avery 5160"),
    describe: () => t("2⅝ × 1 in, 30 on a Letter sheet"),
    page: LETTER,
    label: { width: 2.625 * INCH, height: INCH },
    columns: 3,
    rows: 10,
    columnGap: 0.125 * INCH,
  },
  avery5195: {
    name: () => t("Avery 5195, small"),
    describe: () => t("1¾ × ⅔ in, 60 on a Letter sheet"),
    page: LETTER,
    label: { width: 1.75 * INCH, height: 0.66 * INCH },
    columns: 4,
    rows: 15,
    columnGap: 0.3 * INCH,
  },
  averyL7160: {
    name: () => t("Avery L7160"),
    describe: () => t("63.5 × 38.1 mm, 21 on an A4 sheet"),
    page: A4,
    label: { width: 63.5 * MM, height: 38.1 * MM },
    columns: 3,
    rows: 7,
    columnGap: 2.54 * MM,
  },
};

export function labelsPerPage({ columns, rows }: LabelPaper): number {
  return columns * rows;
}

/** Where each label of a page is: across, and then down. */
export function labelBoxesOf(paper: LabelPaper): Box[] {
  const { page, label, columns, rows, columnGap } = paper;
  const left = (page.width - columns * label.width - (columns - 1) * columnGap) / 2;
  const top = (page.height - rows * label.height) / 2;
  return Array.from({ length: labelsPerPage(paper) }, (_, position) => ({
    ...label,
    x: left + (position % columns) * (label.width + columnGap),
    y: top + Math.floor(position / columns) * label.height,
  }));
}
