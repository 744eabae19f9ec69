import type { TDocumentDefinitions } from "pdfmake/interfaces";

import type { PdfReply } from "@/domain/operations/pdf-reply";

/** Roboto comes with pdfmake, and covers accented Latin, Greek and Cyrillic. */
export function fontFiles(): Record<"normal" | "bold" | "italics" | "bolditalics", string> {
  return {
    normal: require.resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
    bold: require.resolve("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
    italics: require.resolve("pdfmake/fonts/Roboto/Roboto-Italic.ttf"),
    bolditalics: require.resolve("pdfmake/fonts/Roboto/Roboto-MediumItalic.ttf"),
  };
}

/** Pictures must be data URLs: a document can fetch nothing, and can read no file but the font. */
export async function renderPdf(document: TDocumentDefinitions): Promise<PdfReply> {
  // Loaded on first use, so that it adds nothing to the cold start of other calls.
  const { default: pdfmake } = await import("pdfmake");
  const font = fontFiles();
  pdfmake.setFonts({ Roboto: font });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(font).includes(path));

  return { pdf: await pdfmake.createPdf(document).getBase64() };
}
