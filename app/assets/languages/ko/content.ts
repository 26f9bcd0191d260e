import type {content as english} from '../en/content';

export const content: typeof english = {
  offline: {
    title: '인터넷에 연결하면 볼 수 있어요',
    hint: '한 번 불러오면 연결이 끊겨도 읽을 수 있어요.',
    showingCopy: '오프라인 – 마지막으로 불러온 내용이에요',
  },
  gone: {
    title: '더 이상 볼 수 없어요',
    hint: '게시가 끝난 글이에요.',
  },
  bookmark: {
    add: '북마크 추가',
    remove: '북마크 삭제',
    added: '보관함에 북마크했어요',
    kinds: {tip: '꿀팁', qa: 'Q&A'},
  },
  tips: {
    empty: '아직 꿀팁이 없어요',
    emptyHint: '새 꿀팁이 올라오면 여기에 보여요.',
    cardCount_one: '카드 {{count}}장',
    cardCount_other: '카드 {{count}}장',
    position: '카드 {{total}}장 중 {{position}}번째',
    previous: '이전 카드',
    next: '다음 카드',
  },
  qa: {
    search: '질문 검색',
    category: '분야',
    categories: {all: '전체', labor: '노무', tax: '세무'},
    empty: '아직 질문이 없어요',
    emptyHint: '새 질문이 올라오면 여기에 보여요.',
    noMatch: '찾는 질문이 없어요',
    noMatchHint: '검색어를 줄이거나 다른 분야를 골라 보세요.',
    showAll: '전체 질문 보기',
    cautions: '주의할 점',
    source: '근거: {{source}}',
    asOf: '{{date}} 기준',
    footer: '일반적인 안내이며, 법률 자문이 아니에요.',
  },
  saved: {
    kind: '보관한 항목의 종류',
    segments: {regions: '동네', calculations: '계산', bookmarks: '북마크'},
    empty: '아직 보관한 항목이 없어요',
    emptyHints: {
      regions: '상권 리포트에서 저장 아이콘을 눌러 보세요.',
      calculations: '급여나 부가세를 계산하고 저장을 눌러 보세요.',
      bookmarks: '꿀팁이나 Q&A에서 북마크 아이콘을 눌러 보세요.',
    },
    savedOn: '{{date}} 저장',
    swipeHint: '왼쪽으로 밀면 삭제돼요',
    delete: '삭제',
    deleted_one: '삭제했어요',
    deleted_other: '{{count}}개를 삭제했어요',
    overLimit:
      '보관함이 가득 차서 저장하지 못했어요. 항목을 몇 개 삭제해 주세요.',
    undo: '되돌리기',
  },
};
