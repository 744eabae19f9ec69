import { renderPdf } from "@/functions/pdf/render-pdf";

test("a PDF carries its own font", async () => {
  const { pdf } = await renderPdf({ content: "Wiertarka Łódź, Δράπανο, Дрель" });

  expect(atob(pdf)).toMatch(/^%PDF-.*\/FontFile2 /s);
});

test("a document can't take in a file from the server's disk", async () => {
  const document = { content: { image: "assets/icon.png" } };

  await expect(renderPdf(document)).rejects.toThrow(/denied/i);
});
