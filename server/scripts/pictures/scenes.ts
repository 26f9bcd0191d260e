import {
  box,
  calculator,
  calendar,
  coin,
  disc,
  INDIGO,
  INK,
  label,
  moved,
  MUTED,
  ORANGE,
  PALE,
  person,
  PURPLE,
  repeat,
  shape,
  sheet,
  slip,
  SOFT,
  stroke,
  tick,
  WHITE,
  writing,
} from './shapes';

export interface Scene {
  /** The size in the drawing's own units, and the pixels to each unit. */
  width: number;
  height: number;
  scale: number;
  svg: string;
}

const card = (ground: string, ...parts: string[]): Scene => ({
  width: 100,
  height: 100,
  scale: 7.2,
  svg: box(0, 0, 100, 100, ground, 0) + parts.join(''),
});

const month = (ground: string, number: number): Scene =>
  card(ground, calendar(label(50, 68, 22, INK, `${number}월`)));

const pin = (x: number, y: number, fill: string): string =>
  shape(`M${x} ${y}l-8 -12a10 10 0 1 1 16 0z`, fill) +
  disc(x, y - 18, 4, WHITE);

/** Each is saved as assets/starter/<name>.png. */
export const SCENES: Record<string, Scene> = {
  banner: {
    width: 320,
    height: 50,
    scale: 3,
    svg: [
      box(0, 0, 320, 50, PALE, 0),
      moved('translate(4 -3) scale(0.56)', calculator, coin(72, 68, 14)),
      label(62, 23, 15, INK, '알바 월급, 부가세 얼마일까?', 'start'),
      label(62, 40, 12, '#4A4CD6', '계산기로 바로 확인하세요', 'start'),
      disc(272, 25, 11, INDIGO),
      stroke('M270 20l5 5l-5 5', WHITE, 2),
    ].join(''),
  },
  attendance: card(
    PURPLE,
    calendar(
      repeat(6, day => {
        const [x, y] = [34 + (day % 3) * 16, 51 + Math.floor(day / 3) * 16];
        return day < 5 ? tick(x, y, 6, INDIGO) : coin(x, y, 6);
      }),
    ),
  ),
  basket: card(
    INDIGO,
    stroke('M60 48l8 -24M64 36l11 -8', SOFT, 5),
    disc(38, 45, 11, ORANGE),
    stroke('M38 34q0 -5 5 -7', WHITE),
    disc(55, 47, 9, PURPLE),
    shape('M23 52h54l-7 25h-40z', WHITE),
    box(19, 48, 62, 7, SOFT),
    repeat(4, slat => box(35 + slat * 9, 60, 3, 12, MUTED, 1.5)),
  ),
  break: card(
    PURPLE,
    stroke('M66 49h4a8 8 0 0 1 0 16h-7', WHITE, 4),
    shape('M27 43h40v15a16 16 0 0 1 -16 16h-8a16 16 0 0 1 -16 -16z', WHITE),
    box(21, 76, 52, 4, ORANGE, 2),
    repeat(3, wisp => stroke(`M${37 + wisp * 10} 36q-4 -4 0 -8t0 -8`, SOFT)),
  ),
  calculator: card(SOFT, calculator, coin(72, 29, 10)),
  car: card(
    SOFT,
    shape('M28 52l8 -15h26l10 15z', INDIGO),
    shape('M35 51l5 -10h8v10zM51 51v-10h9l6 10z', WHITE),
    box(16, 51, 68, 17, INDIGO, 6),
    repeat(
      2,
      wheel =>
        disc(32 + wheel * 36, 68, 8, INK) + disc(32 + wheel * 36, 68, 3, WHITE),
    ),
    disc(76, 31, 10, ORANGE),
    stroke('M72 27l8 8M80 27l-8 8', WHITE),
  ),
  card: card(
    PURPLE,
    box(18, 29, 60, 40, WHITE, 5),
    box(18, 37, 60, 7, INK, 0),
    box(25, 50, 11, 8, ORANGE, 2),
    writing(25, 62, 28, 1),
    coin(74, 66, 12),
  ),
  chart: card(
    INDIGO,
    box(18, 23, 64, 54, WHITE, 5),
    box(26, 33, 48, 9, INDIGO),
    box(26, 46, 32, 9, PURPLE),
    box(26, 59, 18, 9, ORANGE),
  ),
  clock: card(
    PURPLE,
    disc(50, 50, 30, WHITE),
    shape('M50 50v-25a25 25 0 0 1 25 25z', ORANGE),
    repeat(12, hour =>
      moved(`rotate(${hour * 30} 50 50)`, stroke('M50 26v2', MUTED, 1.5)),
    ),
    stroke('M50 31v19h14', INK, 3.5),
  ),
  coins: card(
    INDIGO,
    repeat(3, pile =>
      repeat(3 + pile * 2, layer =>
        box(
          20 + pile * 21,
          72 - layer * 7,
          18,
          5.5,
          pile === 2 ? WHITE : SOFT,
          2.5,
        ),
      ),
    ),
    coin(32, 35, 13),
  ),
  envelope: card(
    MUTED,
    box(29, 22, 42, 36, WHITE),
    writing(36, 30, 28, 3),
    shape('M20 44l30 18l30 -18v30a4 4 0 0 1 -4 4h-52a4 4 0 0 1 -4 -4z', SOFT),
    disc(50, 62, 6, ORANGE),
  ),
  folder: card(
    PURPLE,
    box(19, 28, 26, 20, INK),
    box(19, 34, 62, 42, INK),
    moved('rotate(6 50 50)', sheet(34, 19)),
    box(19, 48, 62, 30, ORANGE),
    box(39, 59, 22, 7, WHITE, 2),
  ),
  hire: card(
    INDIGO,
    sheet(20, 22),
    stroke('M27 69q3 -7 5 -2t5 -1h6', PURPLE, 1.5),
    person(68, 45, ORANGE),
  ),
  january: month(MUTED, 1),
  july: month(INDIGO, 7),
  key: card(
    PURPLE,
    moved(
      'rotate(-40 50 50)',
      box(42, 46, 42, 8, ORANGE),
      box(66, 48, 6, 15, ORANGE, 2),
      box(77, 48, 7, 18, ORANGE, 2),
      disc(32, 50, 17, WHITE),
      disc(28, 50, 6, PURPLE),
    ),
  ),
  leaving: card(
    INDIGO,
    box(20, 23, 32, 55, WHITE),
    shape('M24 27l17 6v45h-17z', SOFT),
    disc(37, 55, 1.5, INK),
    person(68, 44, ORANGE),
    stroke('M61 26h16m-5 -5l5 5l-5 5', WHITE),
  ),
  magnifier: card(
    PURPLE,
    repeat(16, dot =>
      disc(23 + (dot % 4) * 18, 23 + Math.floor(dot / 4) * 18, 3, SOFT),
    ),
    stroke('M56 56l21 21', INK, 8),
    disc(43, 43, 22, INK),
    disc(43, 43, 17, WHITE),
    disc(43, 43, 7, ORANGE),
  ),
  map: card(
    MUTED,
    shape('M17 36l22 -6l22 6l22 -6v42l-22 6l-22 -6l-22 6z', WHITE),
    shape('M39 30l22 6v42l-22 -6z', SOFT),
    pin(33, 60, INDIGO),
    pin(67, 48, ORANGE),
  ),
  may: month(PURPLE, 5),
  november: month(PURPLE, 11),
  payslip: card(MUTED, slip(29, 22, INDIGO), coin(67, 67, 12)),
  percent: card(
    PURPLE,
    repeat(3, step =>
      box(22 + step * 20, 62 - step * 10, 16, 16 + step * 10, WHITE),
    ),
    stroke('M20 35h60', ORANGE, 3),
    label(50, 29, 14, WHITE, '5%'),
  ),
  receipts: card(
    INDIGO,
    moved('rotate(-10 40 50)', slip(19, 22, PURPLE)),
    moved(
      'rotate(8 60 50)',
      box(44, 21, 38, 52, INDIGO, 0),
      slip(45, 22, ORANGE),
    ),
    tick(74, 72, 10, ORANGE),
  ),
  renewal: card(
    MUTED,
    sheet(25, 21),
    disc(66, 65, 16, ORANGE),
    stroke('M74 66a8 8 0 1 1 -2 -6.5m1 -4.5v5h-5', WHITE),
  ),
  shop: card(
    INDIGO,
    box(24, 42, 52, 36, WHITE, 0),
    box(30, 55, 22, 14, SOFT, 2),
    box(57, 55, 13, 23, INK, 1),
    repeat(5, stripe =>
      shape(
        `M${20 + stripe * 12} 28h12v15a6 6 0 0 1 -12 0z`,
        stripe % 2 ? SOFT : ORANGE,
      ),
    ),
    box(18, 24, 64, 6, INK),
    box(16, 77, 68, 3, SOFT, 1.5),
  ),
  stamp: card(
    INDIGO,
    sheet(21, 24),
    tick(50, 68, 6, PURPLE),
    disc(70, 31, 7, ORANGE),
    box(66, 34, 8, 15, ORANGE, 0),
    box(57, 47, 26, 9, ORANGE),
    box(59, 56, 22, 3, INK, 1),
  ),
  warning: card(
    INDIGO,
    stroke('M50 25l29 49h-58z', ORANGE, 8),
    shape('M50 25l29 49h-58z', ORANGE),
    stroke('M50 42v15', INK, 6),
    disc(50, 68, 3.5, INK),
  ),
};
