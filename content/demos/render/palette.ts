/** 0xRRGGBB. Every value is a mid-tone, so one transparent image suits light and dark themes. */
export const PALETTE = {
  arm: 0xc1cddc,
  leg: 0xafbdd0,
  torso: 0x9aabc1,
  farLimb: 0x8c9cb4,
  clothing: 0x66789a,
  sole: 0xd5dde8,
  muscle: 0xff7654,
  weight: 0x55627a,
  frame: 0x8e9bab,
  band: 0x2bb3a3,
  shadow: 0x7c8aa0,
} as const;
