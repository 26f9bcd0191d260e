import {josa, numberToHangul} from 'es-hangul';

/** The Korean particle for a name, by the way that its end is read aloud. */
export function particleFor(name: string, pair: '은/는' | '이/가'): string {
  const [, digits, letter, syllable] =
    /(?:(\d+)|([a-z])|([가-힣]))[^\da-z가-힣]*$/i.exec(name) ?? [];
  const spoken = digits
    ? numberToHangul(Number(digits))
    : (letter?.toUpperCase() ?? syllable ?? name);
  return josa(spoken, pair).slice(spoken.length);
}
