import type { SharedFile } from "@/device/device";

function blobOf({ format, content }: SharedFile): Blob {
  if (format === "csv") return new Blob([content], { type: "text/csv" });
  const bytes = Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: "application/pdf" });
}

export async function downloadFile(file: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blobOf(file));
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
