/** In points, in fours. */
export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { tag: 6, control: 12, card: 16, round: 999 } as const;
export const MIN_TAP_PT = 44;
export const MAX_COLUMN_PT = 480;
