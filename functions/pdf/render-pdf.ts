import type { TCreatedPdf, TDocumentDefinitions } from "pdfmake/interfaces";

import type { PdfReply } from "@/domain/operations/pdf-reply";

/** Roboto comes with pdfmake, and covers accented Latin, Greek and Cyrillic. */
function fontFiles(): Record<"normal" | "bold" | "italics" | "bolditalics", string> {
  return {
    normal: require.resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
    bold: require.resolve("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
    italics: require.resolve("pdfmake/fonts/Roboto/Roboto-Italic.ttf"),
    bolditalics: require.resolve("pdfmake/fonts/Roboto/Roboto-MediumItalic.ttf"),
  };
}

async function createPdf(document: TDocumentDefinitions): Promise<TCreatedPdf> {
  // Loaded on first use, so that it adds nothing to the cold start of other calls.
  const { default: pdfmake } = await import("pdfmake");
  const font = fontFiles();
  pdfmake.setFonts({ Roboto: font });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(font).includes(path));
  return pdfmake.createPdf(document);
}

/** Pictures must be data URLs: a document can fetch nothing, and can read no file but the font. */
export async function renderPdf(document: TDocumentDefinitions): Promise<PdfReply> {
  const pdf = await createPdf(document);
  return { pdf: await pdf.getBase64() };
}

/**
 * For pages on which everything has a fixed place. `draw` gets the PDFKit document that pdfmake
 * writes to, with one empty page and the fonts "normal" and "bold".
 */
export async function drawPdf(
  setup: Pick<TDocumentDefinitions, "pageSize" | "info">,
  draw: (canvas: PDFKit.PDFDocument) => Promise<void>,
): Promise<PdfReply> {
  const pdf = await createPdf({ ...setup, content: [] });
  const canvas = await pdf.getStream();
  const { normal, bold } = fontFiles();
  await draw(canvas.registerFont("normal", normal).registerFont("bold", bold));
  return { pdf: await pdf.getBase64() };
}
