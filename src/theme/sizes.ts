export const GAP = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 36 } as const;

export const CORNER = { tag: 4, control: 14, card: 18, sheet: 26, round: 999 } as const;

export const SIZE = {
  hairline: 1,
  rim: 2,
  touch: 44,
  button: 52,
  iconSmall: 16,
  icon: 22,
  /** The app stays phone-shaped in a wider window. */
  phoneWidth: 480,
  dialogWidth: 360,
  smallestPlot: 120,
  chart: 190,
  drawing: 140,
  /** Holds "3:00" and "180 s" apart at their largest. */
  meters: 140,
  dotTrack: 14,
  cue: 28,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;
