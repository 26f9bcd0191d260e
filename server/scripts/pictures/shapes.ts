export const INDIGO = '#5D5FEE';
export const PALE = '#F3F4FB';
export const MUTED = '#7978B5';
export const PURPLE = '#8E44D6';
export const ORANGE = '#FF9A3D';
export const WHITE = '#FFFFFF';
export const SOFT = '#D9DAF8';
export const INK = '#2B2A66';

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 3,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (
  x: number,
  y: number,
  radius: number,
  fill: string,
): string => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, colour: string, width = 2.5): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const moved = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const label = (
  x: number,
  y: number,
  size: number,
  fill: string,
  text: string,
  anchor = 'middle',
): string =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="${anchor}">${text}</text>`;

export const repeat = (
  count: number,
  part: (index: number) => string,
): string => Array.from({length: count}, (_, index) => part(index)).join('');

/** Bars that stand for lines of writing. */
export const writing = (
  x: number,
  y: number,
  width: number,
  lines: number,
): string =>
  repeat(lines, line =>
    box(x, y + line * 7, width - (line % 2) * 7, 2.5, SOFT, 1.25),
  );

export const sheet = (x: number, y: number): string =>
  box(x, y, 40, 54, WHITE) +
  box(x + 7, y + 8, 16, 4, INDIGO, 2) +
  writing(x + 7, y + 18, 26, 4);

export const slip = (x: number, y: number, accent: string): string =>
  shape(`M${x} ${y}h36v56${'l-4.5 -4l-4.5 4'.repeat(4)}z`, WHITE) +
  writing(x + 6, y + 9, 24, 4) +
  box(x + 16, y + 40, 14, 4, accent, 2);

export const tick = (
  x: number,
  y: number,
  radius: number,
  fill: string,
): string =>
  disc(x, y, radius, fill) +
  moved(
    `translate(${x} ${y}) scale(${radius / 10})`,
    stroke('M-4.5 0l3 3.5l6 -7', WHITE),
  );

export const coin = (x: number, y: number, radius: number): string =>
  disc(x, y, radius, ORANGE) +
  moved(
    `translate(${x} ${y}) scale(${radius / 10})`,
    stroke('M-5 -4l2.5 8.5l2.5 -8l2.5 8l2.5 -8.5M-6 0h12', WHITE, 1.4),
  );

export const person = (x: number, y: number, fill: string): string =>
  disc(x, y, 8, fill) +
  shape(`M${x - 14} ${y + 34}v-10a14 14 0 0 1 28 0v10z`, fill);

export const calendar = (...page: string[]): string =>
  box(21, 25, 58, 53, WHITE, 5) +
  shape('M21 41v-11a5 5 0 0 1 5 -5h48a5 5 0 0 1 5 5v11z', ORANGE) +
  stroke('M34 21v8M66 21v8', INK, 3.5) +
  page.join('');

export const calculator =
  box(29, 20, 42, 60, INK, 6) +
  box(34, 26, 32, 13, WHITE) +
  repeat(9, key =>
    box(
      34 + (key % 3) * 11.5,
      44 + Math.floor(key / 3) * 11,
      9,
      8.5,
      key === 8 ? ORANGE : MUTED,
      2,
    ),
  );
