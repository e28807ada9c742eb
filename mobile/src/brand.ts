/** The app's mark, a trail that ends in a point, in a box of 100 by 100. The icons are drawn from it too. */
export const BRAND = {
  ground: '#127297',
  cornerRadius: 24,
  line: '#FFFFFF',
  lineWidth: 8,
  trail: 'M24 76 H60 a11.5 11.5 0 0 0 0 -23 H38 a11.5 11.5 0 0 1 0 -23 H51',
  point: { cx: 70, cy: 30, r: 10, fill: '#FF9A5C' },
} as const;
