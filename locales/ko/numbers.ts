import type { numbers as english } from '@/locales/en/numbers';
import type { Translation } from '@/locales/translation';

export const numbers: Translation<typeof english> = {
  empty: '숫자를 입력해 주세요.',
  notNumber: '숫자로 입력해 주세요.',
  negative: '음수는 입력할 수 없어요.',
  separators: '쉼표와 소수점 위치를 확인해 주세요.',
  ambiguous: '‘1억 5천만’처럼 끝 단위까지 입력해 주세요.',
  whole: '소수점 없이 입력해 주세요.',
  decimals: '소수점 아래 {{count}}자리까지 입력할 수 있어요.',
  range: '{{min}}~{{max}} 사이로 입력해 주세요.',
  unit: '{{typed}} 대신 {{unit}} 단위로 입력해 주세요.',
  units: {
    won: '원',
    '%': '%',
    mL: 'mL',
    mg: 'mg',
    kg: 'kg',
    times: '회',
    days: '일',
    months: '개월',
    pills: '정',
  },
};
