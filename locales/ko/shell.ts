import type { shell as english } from '@/locales/en/shell';
import type { Translation } from '@/locales/translation';

export const shell: Translation<typeof english> = {
  tabs: { learn: '강의', calculators: '계산기', consult: '상담', count: '알약 세기', me: '내 정보' },
  tabWithUnread: '{{label}}, 읽지 않은 메시지 {{count}}개',
  calculators: { label: '계산기 종류', syrup: '시럽', rent: '임대 수익' },
  totals: { lectures: '수강 완료', scenarios: '시나리오', consultations: '상담' },
  notFound: {
    title: '없는 페이지예요',
    message: '오래되었거나 잘못된 링크일 수 있어요.',
    home: '계산기로 가기',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '저장한 내용은 안전해요. 다시 시도해 보고, 계속되면 앱을 다시 열어 주세요.',
  },
  settings: { title: '빌드에 빠진 설정이 있어요', message: '.env에 아래 값을 설정한 뒤 다시 빌드해 주세요.' },
};
