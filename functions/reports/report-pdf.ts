import type { Content, CustomTableLayout, TableCell } from "pdfmake/interfaces";

import { AppError } from "@/domain/app-error";
import type { Company } from "@/domain/company/company";
import { type Member, nameOfMember } from "@/domain/company/member";
import { clockTimeIn } from "@/domain/company/time-zone";
import { formatDate, formatTime } from "@/domain/language/dates";
import { currentLocale, tagOf } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { MAX_REPORT_PDF_PHOTOS, MAX_REPORT_PDF_ROWS } from "@/domain/limits";
import type { PdfReply } from "@/domain/operations/pdf-reply";
import {
  barsOf,
  isFigure,
  type OfficeReport,
  type ReportColumn,
  type ReportRow,
  shownCellsOf,
  shownColumnsOf,
} from "@/domain/reports/report";
import type { Bucket } from "@/functions/backend";
import { printable } from "@/functions/pdf/printable";
import { renderPdf } from "@/functions/pdf/render-pdf";

import { readPictures } from "./pictures";

const colors = {
  brand: "#1B54D1",
  brandDeep: "#123C9E",
  brandTint: "#E8EFFD",
  danger: "#B91C1C",
  rule: "#CFD4DC",
  text: "#111827",
  textSoft: "#374151",
  textMuted: "#5B6472",
};

// Sizes are in points.
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595.28, height: 841.89 };
const LETTER_REGIONS = ["US", "CA", "MX", "CL", "CO", "CR", "GT", "NI", "PA", "PR", "SV", "VE"];
const MARGIN = 40;
const CELL_PADDING = 5;
const PHOTO_SIDE = 60;
const BAR = { width: 110, height: 9 };
const FIGURE_WIDTH = 76;
const SIGNATURE_WIDTH = 230;
/** Longer than any name. A scanned code can be far longer, and would make its row taller than a page. */
const LONGEST_TEXT = 100;
const MOST_COLUMNS_UPRIGHT = 5;
/** The first column holds names, so it is this many times as wide as the other columns of text. */
const FIRST_COLUMN_SHARE = 1.7;

const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => colors.rule,
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING,
};

interface Letterhead {
  company: Company;
  author: Member;
  now: number;
}

function pageSizeFor(report: OfficeReport): typeof A4 {
  const { width, height } = LETTER_REGIONS.includes(currentLocale().region) ? LETTER : A4;
  const isUpright = shownColumnsOf(report).length <= MOST_COLUMNS_UPRIGHT;
  return isUpright ? { width, height } : { width: height, height: width };
}

function headOf(
  { title, subtitle }: OfficeReport,
  { company, author, now }: Letterhead,
  width: number,
): Content {
  const time = clockTimeIn(company.timeZone, now);
  return {
    marginBottom: 14,
    columns: [
      {
        width: width * 0.68,
        stack: [
          { text: printable(company.name), bold: true, fontSize: 11, color: colors.brandDeep },
          { text: title, bold: true, fontSize: 22, margin: [0, 2] },
          { text: printable(subtitle), fontSize: 12, color: colors.textSoft },
        ],
      },
      {
        width: width * 0.32,
        alignment: "right",
        style: "small",
        stack: [
          t("Prepared by {{name}}", { name: printable(nameOfMember(author)) }),
          `${formatDate(time)}, ${formatTime(time)}`,
          company.timeZone ?? "",
        ],
      },
    ],
  };
}

function figuresOf({ figures }: OfficeReport): Content {
  if (figures.length === 0) return [];
  return {
    marginBottom: 14,
    columnGap: 32,
    columns: figures.map(({ label, value }) => ({
      width: "auto",
      stack: [
        { text: printable(value), bold: true, fontSize: 15 },
        { text: label, style: "small" },
      ],
    })),
  };
}

/** Fixed widths make a long serial number wrap. Left to itself, it would push the table off the page. */
function widthsOf(columns: readonly ReportColumn[], room: number): number[] {
  const figureCount = columns.filter(isFigure).length;
  const forText = room - figureCount * FIGURE_WIDTH - columns.length * 2 * CELL_PADDING;
  const share = forText / (columns.length - figureCount - 1 + FIRST_COLUMN_SHARE);
  return columns.map((column, position) => {
    if (isFigure(column)) return FIGURE_WIDTH;
    return position === 0 ? share * FIRST_COLUMN_SHARE : share;
  });
}

function alignmentOf(column: ReportColumn): "left" | "right" {
  return isFigure(column) ? "right" : "left";
}

function clipped(text: string): string {
  return text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT)}…` : text;
}

function cellsOf(row: ReportRow, report: OfficeReport): TableCell[] {
  return shownCellsOf(row, report).map(({ column, text, linesBelow, isWarning }, position) => ({
    alignment: alignmentOf(column),
    stack: [
      {
        text: clipped(printable(text)),
        bold: position === 0 || isWarning || row === report.total,
        color: isWarning ? colors.danger : colors.text,
      },
      ...linesBelow.map((line) => ({ text: clipped(printable(line)), style: "small" })),
    ],
  }));
}

function photoOf({ photoKey }: ReportRow, pictures: Record<string, string>): TableCell {
  if (photoKey && pictures[photoKey]) return { image: photoKey, fit: [PHOTO_SIDE, PHOTO_SIDE] };
  return { text: t("No photo"), style: "small" };
}

function barOf(length = 0): TableCell {
  if (length === 0) return "";
  return {
    canvas: [
      { type: "rect", x: 0, y: 1, w: BAR.width * length, h: BAR.height, color: colors.brand },
    ],
  };
}

function bodyOf(report: OfficeReport, pictures: Record<string, string>, width: number): Content {
  const { rows, total, hasPhotos } = report;
  const columns = shownColumnsOf(report);
  const bars = barsOf(report);

  /** A photo goes before the first cell and a bar after it, where the report has them. */
  function arranged<Part>(photo: Part, bar: Part, cells: readonly Part[]): Part[] {
    return [
      ...(hasPhotos ? [photo] : []),
      ...cells.slice(0, 1),
      ...(bars ? [bar] : []),
      ...cells.slice(1),
    ];
  }

  const taken = arranged(PHOTO_SIDE, BAR.width, []).reduce(
    (sum, each) => sum + each + 2 * CELL_PADDING,
    0,
  );
  const headings = columns.map((column) => ({
    text: column.heading,
    alignment: alignmentOf(column),
    style: "heading",
  }));
  const body = [
    arranged<TableCell>("", "", headings),
    ...rows.map((row, at) =>
      arranged(photoOf(row, pictures), barOf(bars?.[at]), cellsOf(row, report)),
    ),
    ...(total ? [arranged<TableCell>("", "", cellsOf(total, report))] : []),
  ];
  const isShaded = (line: number): boolean => line === 0 || line > rows.length;
  return {
    layout: { ...RULED, fillColor: (line) => (isShaded(line) ? colors.brandTint : null) },
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: arranged(PHOTO_SIDE, BAR.width, widthsOf(columns, width - taken)),
      body,
    },
  };
}

function signaturesOf({ note, signers }: OfficeReport): Content {
  if (!signers) return [];
  return {
    unbreakable: true,
    marginTop: 12,
    stack: [
      { text: note, color: colors.textSoft },
      {
        columnGap: MARGIN,
        columns: signers.map((signer) => ({
          width: SIGNATURE_WIDTH,
          marginTop: 44,
          stack: [
            {
              canvas: [{ type: "line", x1: 0, y1: 0, x2: SIGNATURE_WIDTH, y2: 0, lineWidth: 0.7 }],
            },
            { text: printable(signer), bold: true, marginTop: 4 },
            { text: t("Signature and date"), style: "small" },
          ],
        })),
      },
    ],
  };
}

export async function reportPdfOf(
  report: OfficeReport,
  letterhead: Letterhead,
  bucket: Bucket,
): Promise<PdfReply> {
  const limit = report.hasPhotos ? MAX_REPORT_PDF_PHOTOS : MAX_REPORT_PDF_ROWS;
  if (report.rows.length > limit) {
    throw new AppError(
      "too-many",
      t("A PDF of this report holds at most {{limit}} rows. Save it as CSV.", { limit }),
    );
  }
  const pictures = await readPictures(
    bucket,
    report.rows.flatMap(({ photoKey }) => photoKey ?? []),
  );
  const pageSize = pageSizeFor(report);
  const width = pageSize.width - 2 * MARGIN;
  const companyName = printable(letterhead.company.name);

  return renderPdf({
    info: { title: `${report.title} · ${report.subtitle}`, author: companyName },
    language: tagOf(currentLocale()),
    pageSize,
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 10],
    defaultStyle: { fontSize: 9, color: colors.text },
    styles: {
      small: { fontSize: 8, color: colors.textMuted },
      heading: { fontSize: 8, bold: true, color: colors.brandDeep },
    },
    images: pictures,
    content: [
      headOf(report, letterhead, width),
      figuresOf(report),
      report.signers ? [] : { text: report.note, color: colors.textSoft, marginBottom: 10 },
      bodyOf(report, pictures, width),
      signaturesOf(report),
    ],
    footer: (page, pageCount) => ({
      style: "small",
      margin: [MARGIN, 14],
      columns: [
        `${companyName} · ${report.title}`,
        { text: t("Page {{page}} of {{pageCount}}", { page, pageCount }), width: "auto" },
      ],
    }),
  });
}
