import type { common as english } from '@/locales/en/common';
import type { Translation } from '@/locales/translation';

export const common: Translation<typeof english> = {
  appName: '약셈',
  back: '뒤로',
  cancel: '취소',
  dismiss: '닫기',
  done: '완료',
  next: '다음',
  retry: '다시 시도',
  save: '저장',
  undo: '되돌리기',
  copied: '복사했어요',
  notCopied: '복사하지 못했어요.',
  loading: '불러오는 중',
  offline: '오프라인',
  clearSearch: '검색어 지우기',
  datePattern: 'yyyy년 M월 d일',
  tooLong: '{{max}}자 이내로 입력해 주세요.',
  storageFailed: '기기에 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  discard: {
    title: '변경 내용을 버릴까요?',
    message: '여기서 바꾼 내용은 아직 저장되지 않았어요.',
    confirm: '저장하지 않고 나가기',
  },
};
