/** How every icon, drawing and trace draws an SVG line. */
export const ROUND_PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A phrase's bar: thinner than the voice that is drawn over it. */
export const PHRASE_PEN = { ...ROUND_PEN, strokeWidth: 2 } as const;
