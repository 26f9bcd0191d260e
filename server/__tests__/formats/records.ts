// What every stored sample holds, all of it made up.
import type {QaDraft} from '@sba/core';

export const DAY = '2026-05-01';
export const MOMENT = `${DAY}T03:00:00.000Z`;
export const DEVICE = '00000000-0000-4000-8000-000000000001';
/** A PNG's signature, with bytes that text would not survive. */
export const PICTURE = Buffer.from('89504e470d0a1a0a00ff', 'hex');

export const TIP = {title: "보기 '팁'", text: '첫 줄\n둘째 줄'};

export const QA: QaDraft = {
  category: 'tax',
  question: '보기 질문인가요?',
  lines: ['하나', '둘', '셋'],
  cautions: '보기 주의',
  source: '보기 출처',
  asOf: DAY,
  published: true,
};

export const AD = {
  linkUrl: 'https://example.com/',
  altText: '보기 광고',
  startsAt: '2026-04-01T09:30',
  endsAt: '',
  dailyCap: 2,
  published: true,
};
