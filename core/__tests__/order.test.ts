import {expect, test} from 'vitest';
import {comparePlaceNames, koreanDate, koreanYear, regionPath} from '../src';

test('2동 comes before 10동', () => {
  expect(['상계10동', '상계2동', '공릉동'].sort(comparePlaceNames)).toEqual([
    '공릉동',
    '상계2동',
    '상계10동',
  ]);
});

test('Sejong is named once in a path', () => {
  expect(regionPath(['세종특별자치시', '세종특별자치시', '한솔동'])).toBe(
    '세종특별자치시 한솔동',
  );
});

test('the Korean year turns at 15:00 UTC', () => {
  expect(koreanDate(new Date('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(koreanYear(new Date('2026-12-31T15:00:00Z'))).toBe(2027);
});
