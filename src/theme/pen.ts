/** How every icon, drawing and trace draws an SVG line. */
export const ROUND_PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The trace's median: fainter than the voice that is drawn over it. */
export const MEDIAN_PEN = { strokeWidth: 1, strokeDasharray: '4 3' } as const;
