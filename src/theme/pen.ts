/** How every icon, drawing and trace draws an SVG line. */
export const ROUND_PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
