import fc from 'fast-check';
import {expect, test} from 'vitest';
import {RowSplitter} from '../../src/import/rowSplitter';

const split = (bytes: string, separator: string, width: number) =>
  new RowSplitter({separator, width, places: [...Array(width).keys()]}).split({
    bytes,
    number: 2,
    ended: true,
  })?.cells;

test('cells come back whole, however each is quoted', () => {
  const cell = fc.record({
    text: fc.string({unit: fc.constantFrom(...'a1 ,|\t;"'), maxLength: 4}),
    quoted: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(cell, {minLength: 2, maxLength: 6}),
      fc.constantFrom(',', '|', '\t', ';'),
      (cells, separator) => {
        const line = cells
          .map(({text, quoted}) =>
            quoted || text.includes('"') || text.includes(separator)
              ? `"${text.replaceAll('"', '""')}"`
              : text,
          )
          .join(separator);
        expect(split(line, separator, cells.length)).toEqual(
          cells.map(({text}) => text),
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('a quoted separator does not make up for a missing cell', () => {
  expect(() => split('a,"b,c",d', ',', 4)).toThrow(/has 3 cells/);
});

test('a row of 1,000 columns is read', () => {
  const cells = Array.from({length: 1000}, (_, index) => `${index}`);
  expect(split(cells.join(), ',', 1000)).toEqual(cells);
});
