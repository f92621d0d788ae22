export const common = {
  brand: { en: 'Bogosa console', ko: '보고사 운영 콘솔' },
  loading: { en: 'Loading…', ko: '불러오는 중이에요…' },
  unreachable: {
    en: "Couldn't reach the server. Check your connection and try again.",
    ko: '서버에 연결하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
  },
  retry: { en: 'Retry', ko: '다시 시도' },
  more: { en: 'Show more', ko: '더 보기' },
  cancel: { en: 'Cancel', ko: '취소' },
  save: { en: 'Save', ko: '저장' },
  edit: { en: 'Edit', ko: '수정' },
  name: { en: 'Name in English', ko: '영어 이름' },
  nameKo: { en: 'Name in Korean', ko: '한국어 이름' },
  suspended: { en: 'Suspended', ko: '이용 정지 중' },
  discard: { en: 'Discard what you have typed?', ko: '입력한 내용을 버릴까요?' },
  none: { en: 'There are none yet.', ko: '아직 없어요.' },
};
