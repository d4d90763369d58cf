// Draws the icons and splash images in assets/ from the theme's colours: npm run icons
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { type Colors, DAYLIGHT, LAMPLIGHT } from '../src/theme/colors';

/** A pitch trace crossing the band, on a 100-unit canvas centred on the origin. */
function emblem({ band, accent }: Pick<Colors, 'band' | 'accent'>, scale: number): string {
  return `<g transform="scale(${scale})">
    <rect x="-40" y="-11" width="80" height="22" rx="3" fill="${band}"/>
    <path d="M-33 6c5 0 4-20 10-20s4 30 10 30s5-44 12-44s5 54 12 54s4-34 10-34s4 12 12 12" fill="none" stroke="${accent}" stroke-width="4.5" stroke-linecap="round"/>
  </g>`;
}

function draw(name: string, size: number, shapes: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${shapes}</svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng());
}

const paper = (corner: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${DAYLIGHT.page}"/>`;
// The screens' pale band would vanish at icon size.
const ON_PAPER = { accent: DAYLIGHT.accent, band: LAMPLIGHT.bandInk };
// Android may crop an adaptive icon to the middle 61% of its canvas.
const ADAPTIVE_SCALE = 0.66;

draw('icon', 1024, paper(0) + emblem(ON_PAPER, 0.92));
draw('favicon', 96, paper(22) + emblem(ON_PAPER, 1.05));
draw('adaptive-icon', 1024, emblem(ON_PAPER, ADAPTIVE_SCALE));
draw('adaptive-icon-mono', 1024, emblem({ accent: '#000', band: 'rgba(0,0,0,0.3)' }, ADAPTIVE_SCALE));
draw('splash', 512, emblem(ON_PAPER, 1));
draw('splash-dark', 512, emblem(LAMPLIGHT, 1));
