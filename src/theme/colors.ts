export type Colors = typeof DAYLIGHT;

/** Green belongs to the range's band alone, and there is no red: colour never passes judgement on a voice. */
export const DAYLIGHT = {
  page: '#F9F5EE',
  card: '#FFFDF9',
  well: '#F0EADF',
  ink: '#201C17',
  inkSoft: '#655C50',
  hairline: '#E4DCCD',
  outline: '#8F8576',
  accent: '#9C5415',
  accentWash: '#F5E6D2',
  onAccent: '#FFFDF9',
  bar: '#B27434',
  phrase: '#857B6C',
  band: '#E0ECD6',
  bandEdge: '#6A925B',
  bandInk: '#38642D',
  scrim: 'rgba(32, 28, 23, 0.45)',
};

export const LAMPLIGHT: Colors = {
  page: '#171411',
  card: '#221E19',
  well: '#2D2821',
  ink: '#F2ECE1',
  inkSoft: '#B0A698',
  hairline: '#383229',
  outline: '#7D7466',
  accent: '#E6A764',
  accentWash: '#3A2B1A',
  onAccent: '#1D1409',
  bar: '#A87743',
  phrase: '#8C8374',
  band: '#283822',
  bandEdge: '#69915A',
  bandInk: '#A9CF97',
  scrim: 'rgba(0, 0, 0, 0.62)',
};
