import {disassemble, getChoseong} from 'es-hangul';

/** A text in the forms that searches compare, worked out once per text. */
export interface SearchKey {
  letters: string;
  initials: string;
  /** Where each syllable starts in `letters`. */
  starts: Set<number>;
}

const compact = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s/·.,]/g, '');

const isSyllable = (character: string): boolean =>
  character >= '가' && character <= '힣';

// Spelling a syllable is slow, and names repeat the same few hundred.
const spellings = new Map<string, {letters: string; initial: string}>();

function spell(character: string): {letters: string; initial: string} {
  if (!isSyllable(character)) {
    return {letters: disassemble(character), initial: character};
  }
  const spelling = spellings.get(character) ?? {
    letters: disassemble(character),
    initial: getChoseong(character),
  };
  spellings.set(character, spelling);
  return spelling;
}

export function searchKey(text: string): SearchKey {
  const key: SearchKey = {letters: '', initials: '', starts: new Set()};
  for (const character of compact(text)) {
    key.starts.add(key.letters.length);
    const {letters, initial} = spell(character);
    key.letters += letters;
    key.initials += initial;
  }
  return key;
}

/** How well a name fits a query; lower is better. */
export const MATCH = {whole: 0, start: 1, inside: 2} as const;
export type Match = (typeof MATCH)[keyof typeof MATCH];

export type NameMatcher = (key: SearchKey) => Match | null;

function matchAt(index: number, query: string, text: string): Match | null {
  if (index < 0) {
    return null;
  }
  if (index > 0) {
    return MATCH.inside;
  }
  return query.length === text.length ? MATCH.whole : MATCH.start;
}

/**
 * Matches names as a Korean keyboard spells them on the way: initial
 * consonants (ㅋㅍ), a half-typed syllable (캎 before 카페) and any spacing.
 */
export function nameMatcher(query: string): NameMatcher {
  const typed = compact(query);
  if (/^[ㄱ-ㅎ\d]+$/.test(typed)) {
    // Keyboards join two typed consonants, such as ㅂ and ㅅ, into ㅄ.
    const initials = disassemble(typed);
    return key =>
      matchAt(key.initials.indexOf(initials), initials, key.initials);
  }
  const letters = disassemble(typed);
  return key => {
    let index = key.letters.indexOf(letters);
    while (index > 0 && !key.starts.has(index)) {
      index = key.letters.indexOf(letters, index + 1);
    }
    return matchAt(index, letters, key.letters);
  };
}

/** The best match among a name's spellings, or Infinity if none fits. */
export const bestMatch = (matcher: NameMatcher, keys: SearchKey[]): number =>
  Math.min(...keys.map(key => matcher(key) ?? Infinity));

/** Matches texts that between them hold every word of the query, whatever the spacing. */
export function proseMatcher(query: string): (texts: string[]) => boolean {
  const words = query.split(/\s+/).map(compact).filter(Boolean);
  return texts => {
    const text = words.length > 0 ? compact(texts.join('|')) : '';
    return words.every(word => text.includes(word));
  };
}
