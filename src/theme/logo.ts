/** The Bendwise mark: a winding road that leads to a sun. The drawer, icons and splash all draw it. */
export const LOGO = {
  size: 100,
  cornerRadius: 26,
  roadPath:
    'M27 79 C 52 78, 72 73, 70 62 C 68 50, 32 52, 33 39 C 34 29, 48 25, 58 24',
  roadWidth: 10,
  sun: { cx: 75, cy: 22, r: 7.5 },
} as const;
