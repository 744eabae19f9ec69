import { z } from "zod";

/** The output of every operation that makes a PDF. The file is in base64. */
export const pdfReply = z.object({ pdf: z.string() });
export type PdfReply = z.infer<typeof pdfReply>;

/** A long PDF takes a while to make and to download. */
export const PDF_CALL = { deadlineMs: 180_000 };
