export const GUTTER = 20;
export const GAP = 12;
export const TOUCH_TARGET = 44;

export const RADIUS = { tile: 12, card: 16, sheet: 36, pill: 100 };

export const BREAKPOINTS = { narrow: 360, wide: 700, rail: 900, short: 660, tall: 820 };
export const MAXIMUM_WIDTH = { column: 680, page: 1120 };

export const FADE_MILLISECONDS = 200;
