import { readFileSync } from "node:fs";

import { PDFiumLibrary, type PDFiumPage } from "@hyzyla/pdfium";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const DOTS_PER_INCH = 300;
const POINTS_PER_INCH = 72;

const pdfium = PDFiumLibrary.init();
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm")) },
});

/** Opens a PDF, given in base64, with the engine that Chrome prints with. */
export async function pagesOf(pdf: string): Promise<PDFiumPage[]> {
  const document = await (await pdfium).loadDocument(Buffer.from(pdf, "base64"));
  return [...document.pages()];
}

export async function textOf(pdf: string): Promise<string> {
  return (await pagesOf(pdf)).map((page) => page.getText()).join("\n");
}

/** Every QR code on the page as printed at 300 dpi, with its top left corner in inches. */
export async function qrCodesOn(page: PDFiumPage) {
  const { data, width, height } = await page.render({
    scale: DOTS_PER_INCH / POINTS_PER_INCH,
    render: "bitmap",
  });
  const codes = await readBarcodes(
    { data: new Uint8ClampedArray(data), width, height, colorSpace: "srgb" },
    { formats: ["QRCode"], maxNumberOfSymbols: 255, tryInvert: false, tryDownscale: false },
  );
  return codes.map(({ text, position: { topLeft } }) => ({
    text,
    x: topLeft.x / DOTS_PER_INCH,
    y: topLeft.y / DOTS_PER_INCH,
  }));
}
