import {expect, test} from 'vitest';
import {MATCH, nameMatcher, proseMatcher, searchKey} from '../src';

test.each([
  ['카페', '카페', MATCH.whole],
  ['ㅋㅍ', '카페', MATCH.whole],
  ['캎', '카페', MATCH.start],
  ['카 페', '독서실/스터디 카페', MATCH.inside],
  ['ㅄ', '부산', MATCH.whole],
  ['ㄷㅅ2', '둔산2동', MATCH.start],
  ['pc', 'PC방', MATCH.start],
  ['종로1·2', '종로1.2.3.4가동', MATCH.start],
  ['카페'.normalize('NFD'), '카페', MATCH.whole],
  ['ㅏ', '카페', null],
  ['%', '카페', null],
  ['치킨', '카페', null],
])('%s against %s', (query, name, match) => {
  expect(nameMatcher(query)(searchKey(name))).toBe(match);
});

test('prose needs every word, in any order and spacing', () => {
  expect(proseMatcher('수당 주휴')(['주휴 수당은', '언제 주나요'])).toBe(true);
  expect(proseMatcher('주휴수당')(['주휴 수당은', '언제 주나요'])).toBe(true);
  expect(proseMatcher('주휴 퇴직금')(['주휴 수당은', '언제 주나요'])).toBe(
    false,
  );
});
