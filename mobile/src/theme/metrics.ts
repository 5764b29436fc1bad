export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, field: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** Kept free above every header, so that a sync pill covers nothing and moves nothing. */
  statusStrip: 18,
  chip: 36,
  touchTarget: 44,
  /** Buttons, fields and every target on a housekeeper's screen. */
  control: 52,
  row: 60,
  tabBar: 64,
  bedTile: 96,
  /** Forms, sheets and the tab bar stop growing at this width on a tablet. */
  maxContentWidth: 560,
} as const;

/** Extends a 44-point control to the 52 points that a gloved finger needs. */
export const TOUCH_SLOP = (sizes.control - sizes.touchTarget) / 2;

export const floatingShadow = '0 6px 20px rgba(10, 21, 29, 0.18)';
