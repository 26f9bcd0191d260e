import type {common as english} from '../en/common';

export const common: typeof english = {
  tabs: {
    MarketTab: '상권',
    CalculatorsTab: '계산기',
    TipsTab: '꿀팁',
    QaTab: 'Q&A',
    SavedTab: '보관함',
  },
  titles: {
    RegionPicker: '상권 분석',
    Report: '상권 리포트',
    RareTypes: '희소 업종',
    TradePicker: '내 업종',
    Compare: '동네 비교',
    ComparePicker: '동네 추가',
    Calculators: '계산기',
    PayCalculator: '급여 계산기',
    VatSimulator: '부가세 계산기',
    Tips: '장사 꿀팁',
    CardViewer: '꿀팁',
    QaList: '노무·세무 Q&A',
    QaDetail: 'Q&A',
    Saved: '보관함',
  },
  retry: '다시 시도',
  loading: '불러오는 중',
  search: '검색',
  clearSearch: '검색어 지우기',
  loadFailed: '데이터를 불러오지 못했어요',
  storage: {
    writeFailed:
      '휴대폰에 저장하지 못했어요. 저장 공간을 비운 뒤 다시 시도해 주세요.',
    readFailed:
      '보관한 항목 일부를 열지 못했어요. 지워지지 않았으니 앱을 다시 시작해 보세요.',
  },
  crash: {
    title: '화면에 문제가 생겼어요',
    hint: '보관한 항목은 그대로 있어요.',
    goBack: '돌아가기',
  },
};
