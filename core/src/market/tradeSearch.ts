import {
  bestMatch,
  MATCH,
  nameMatcher,
  searchKey,
  type SearchKey,
} from '../search';
import {EVERYDAY_WORDS} from './everydayWords';
import type {Category} from './records';

// 샵 is how most people spell the data's 숍, and 샤 is the keystroke before it.
const spellings = (word: string): SearchKey[] =>
  [...new Set([word, word.replace('숍', '샵')])].map(searchKey);

/**
 * Makes a search over business types, by name, everyday word or sector. The
 * best matches come first; an empty query keeps every type, in its order.
 */
export function tradeSearch<Type extends Category>(
  types: Type[],
): (query: string) => Type[] {
  const entries = types.map(type => ({
    type,
    names: spellings(type.subName),
    words: (EVERYDAY_WORDS[type.subCode]?.split(',') ?? []).flatMap(spellings),
    sector: [searchKey(type.mainName)],
  }));
  return query => {
    if (!searchKey(query).letters) {
      return types;
    }
    const matcher = nameMatcher(query);
    return entries
      .map(({type, names, words, sector}) => ({
        type,
        rank: Math.min(
          bestMatch(matcher, names),
          // Just after a name that fits as well.
          bestMatch(matcher, words) + 0.5,
          bestMatch(matcher, sector) + MATCH.inside + 1,
        ),
      }))
      .filter(({rank}) => rank < Infinity)
      .sort((a, b) => a.rank - b.rank)
      .map(({type}) => type);
  };
}
