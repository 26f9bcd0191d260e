import type {ads as english} from '../en/ads';

export const ads: typeof english = {
  label: '광고',
  banner: '광고: {{text}}',
  placeholder: '광고 영역',
  hide: '이 광고 숨기고 신고하기',
  hidden: '신고했어요. 이 광고는 다시 보이지 않아요.',
  linkFailed: '링크를 열지 못했어요',
};
