import { setImmediate } from "node:timers/promises";

import { encode } from "uqr";

import { type LabelLayout, pageCountOf } from "@/domain/labels/label-job";
import { type Box, LABEL_PAPERS, labelBoxesOf, type PaperId } from "@/domain/labels/label-paper";
import type { PrintedLabel } from "@/domain/labels/printed-label";
import { t } from "@/domain/language/words";
import type { PdfReply } from "@/domain/operations/pdf-reply";
import { printable } from "@/functions/pdf/printable";
import { drawPdf } from "@/functions/pdf/render-pdf";

type Canvas = PDFKit.PDFDocument;

/** In points. The margin is also the clear space that a scanner needs around the QR code. */
interface Sizes {
  margin: number;
  qrCode: number;
  company: number;
  name: number;
  number: number;
}

const SIZES: Record<PaperId, Sizes> = {
  avery5160: { margin: 7, qrCode: 58, company: 7, name: 9, number: 12 },
  avery5195: { margin: 4.5, qrCode: 39, company: 5, name: 6, number: 8 },
  averyL7160: { margin: 8, qrCode: 70, company: 7, name: 9, number: 12 },
};

/** Roboto's line, as a multiple of its size. */
const LINE_HEIGHT = 1.172;

/** One shape for the whole code, so that a printer leaves no hairlines between its squares. */
function drawQrCode(canvas: Canvas, url: string, { x, y, width }: Box): void {
  const { data, size } = encode(url, { ecc: "M", border: 0 });
  canvas.save();
  canvas.translate(x, y).scale(width / size);
  data.forEach((squares, row) => {
    const darkRuns = squares.map(Number).join("").matchAll(/1+/g);
    for (const run of darkRuns) canvas.rect(run.index, row, run[0].length, 1);
  });
  canvas.fill("black").restore();
}

/** A name that is too long ends in "…". A number shrinks instead, since people type it. */
function drawWords(
  canvas: Canvas,
  company: string,
  label: PrintedLabel,
  box: Box,
  sizes: Sizes,
): void {
  const { x, y, width, height } = box;
  const companyHeight = sizes.company * LINE_HEIGHT;
  const nameTop = y + companyHeight + sizes.name / 5;
  const numberTop = y + height - sizes.number * LINE_HEIGHT;

  canvas.font("bold", sizes.company);
  canvas.text(printable(company), x, y, { width, height: companyHeight, ellipsis: true });
  canvas.font("normal", sizes.name);
  canvas.text(printable(label.name), x, nameTop, {
    width,
    height: numberTop - nameTop,
    ellipsis: true,
  });
  if (label.number === null) return;

  const fullWidth = canvas.font("bold", sizes.number).widthOfString(label.number);
  canvas.fontSize(sizes.number * Math.min(1, width / fullWidth));
  canvas.text(label.number, x, y + height, { lineBreak: false, baseline: "alphabetic" });
}

function drawLabel(
  canvas: Canvas,
  company: string,
  label: PrintedLabel,
  box: Box,
  sizes: Sizes,
): void {
  const { margin, qrCode } = sizes;
  const band = { y: box.y + (box.height - qrCode) / 2, height: qrCode };
  const words = { x: box.x + qrCode + 2 * margin, width: box.width - qrCode - 3 * margin };
  drawQrCode(canvas, label.url, { ...band, x: box.x + margin, width: qrCode });
  drawWords(canvas, company, label, { ...band, ...words }, sizes);
}

export function labelsPdf(
  company: string,
  labels: readonly PrintedLabel[],
  layout: LabelLayout,
): Promise<PdfReply> {
  const paper = LABEL_PAPERS[layout.paperId];
  const boxes = labelBoxesOf(paper);
  const skipped = layout.startAt - 1;

  return drawPdf({ pageSize: paper.page, info: { title: t("Labels") } }, async (canvas) => {
    for (let page = 0; page < pageCountOf(layout, labels.length); page++) {
      if (page > 0) canvas.addPage({ size: [paper.page.width, paper.page.height] });
      boxes.forEach((box, position) => {
        const label = labels[page * boxes.length + position - skipped];
        if (label) drawLabel(canvas, company, label, box, SIZES[layout.paperId]);
      });
      // Lets the server answer other calls between pages.
      await setImmediate();
    }
  });
}
