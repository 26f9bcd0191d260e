import {groupDigits} from '../digits';

export interface Selection {
  start: number;
  end: number;
}

interface Edit {
  head: string;
  inserted: string;
  tail: string;
}

const GROUPED = /^(\d{1,3}(,\d{3})*)?$/;

/**
 * Finds what an edit kept and put in. The selection before it settles what
 * the texts cannot, such as which of three zeros went.
 */
function findEdit(before: string, after: string, selection?: Selection): Edit {
  const split = (head: number, tail: number): Edit => ({
    head: after.slice(0, head),
    inserted: after.slice(head, after.length - tail),
    tail: after.slice(after.length - tail),
  });
  if (selection && after.endsWith(before.slice(selection.end))) {
    const tail = before.slice(selection.end).length;
    const head = Math.min(selection.start, after.length - tail);
    if (after.startsWith(before.slice(0, head))) {
      return split(head, tail);
    }
  }
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head++;
  }
  let tail = 0;
  while (head + tail < shorter && before.endsWith(after.slice(-tail - 1))) {
    tail++;
  }
  return split(head, tail);
}

/**
 * A money field's text and caret after an edit. Only commas that the field put
 * there are moved: anything else stays as typed, to be read or refused.
 */
export function regroupEdit(
  before: string,
  after: string,
  selection?: Selection,
): {text: string; caret: number} {
  const {head, inserted, tail} = findEdit(before, after, selection);
  const ownCommas = GROUPED.test(before) && /^\d*$/.test(inserted);
  if (!ownCommas && !/^\d*$/.test(after)) {
    return {text: after, caret: after.length - tail.length};
  }
  // Backspace over a comma is meant for the digit before it. Only the caret
  // tells that from 10700 pasted over 10,700; it may have moved already.
  const overComma =
    inserted === '' &&
    before === `${head},${tail}` &&
    (selection?.end === head.length + 1 || selection?.end === head.length);
  const kept = overComma ? head.slice(0, -1) : head + inserted;
  const text = groupDigits((kept + tail).replace(/,/g, ''));
  const digitsAfter = tail.replace(/,/g, '').length;
  const commasAfter = Math.floor(Math.max(digitsAfter - 1, 0) / 3);
  return {text, caret: text.length - digitsAfter - commasAfter};
}
