import { borrowedPhotoOf } from "@/domain/tools/borrowed-photo";
import type { Tool } from "@/domain/tools/tool";
import { useCompanyView } from "@/hooks/use-company-view";

/** Whatever shows this photo must also say that it is of another tool. */
export function useBorrowedPhoto(tool: Tool): string | null {
  return useCompanyView(({ tools }) => borrowedPhotoOf(tool, tools));
}
