import type * as z from 'zod';

type Issue = z.core.$ZodRawIssue;
type BoundIssue = Extract<Issue, {code: 'too_big' | 'too_small'}>;

/** Rates are stored as fractions, and editors type them as percentages. */
export const toPercent = (rate: number): number =>
  Number((rate * 100).toPrecision(12));
export const fromPercent = (percent: number): number =>
  Number((percent / 100).toPrecision(12));

function boundMessage(issue: BoundIssue): string {
  const tooBig = issue.code === 'too_big';
  const bound = Number(tooBig ? issue.maximum : issue.minimum);
  if (issue.origin === 'string') {
    return `${bound}자까지 쓸 수 있어요.`;
  }
  if (issue.origin === 'array') {
    return `${bound}개${tooBig ? '까지 넣을 수 있어요' : ' 이상 넣어 주세요'}.`;
  }
  const isRate = String(issue.path?.at(-1)).includes('Rate');
  const shown = isRate ? `${toPercent(bound)}%` : bound;
  if (issue.inclusive) {
    return `${shown} ${tooBig ? '이하' : '이상'}의 값을 입력해 주세요.`;
  }
  return `${shown}보다 ${tooBig ? '작은' : '큰'} 값을 입력해 주세요.`;
}

/** Words a broken editing rule in Korean; pass it as zod's `error` option. */
export function draftMessage(issue: Issue): string {
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return boundMessage(issue);
  }
  if (issue.code === 'invalid_value') {
    return '목록에서 골라 주세요.';
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return '입력해 주세요.';
  }
  if (issue.code === 'invalid_format') {
    return '날짜를 다시 확인해 주세요.';
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return '소수점 없이 입력해 주세요.';
  }
  return issue.path?.at(-1) === 'ceiling'
    ? '상한은 하한보다 커야 해요.'
    : '값을 다시 확인해 주세요.';
}
