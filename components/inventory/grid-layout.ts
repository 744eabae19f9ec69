import { useLayout } from "@/hooks/use-layout";
import { spacing, widths } from "@/theme";

export const TILE_GAP = spacing.md;
export const TILE_PHOTO_RATIO = 4 / 3;

const NARROWEST_COLUMN = 190;

export function useGridColumns(): number {
  const { width, gutter, isWide } = useLayout();
  const room = Math.min(widths.grid, width - 2 * gutter - (isWide ? widths.sidebar : 0));
  return Math.max(2, Math.floor(room / NARROWEST_COLUMN));
}
