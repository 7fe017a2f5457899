const TABLET_SHORT_SIDE_PT = 600;

export function isTabletSize(size: { width: number; height: number }): boolean {
  return Math.min(size.width, size.height) >= TABLET_SHORT_SIDE_PT;
}
