import { expect, test } from 'vitest';
import { testLecture } from '@/dev/lectures';
import { lectureSearch } from './search';

const search = lectureSearch([
  testLecture({ title: '소아 처방', notes: '개요\n0:00 체중\n1:35 시럽\n감기약은 성분이 겹쳐요' }),
  testLecture({ title: '감기 상담', notes: '감기' }),
  testLecture({ title: 'Labels', notes: 'one two three four five six seven eight nine ten red ginseng tea' }),
  testLecture({ title: 'Notes not kept', notes: null }),
]);
const found = (typed: string) => search(typed).map(({ lecture, passage }) => [lecture.title, passage?.()]);

test('matches by title come before matches by notes, which name their line and chapter', () => {
  expect(found('ㄱㄱ')).toEqual([
    ['감기 상담', undefined],
    ['소아 처방', { line: '감기약은 성분이 겹쳐요', start: 95 }],
  ]);
  expect(found('체중')).toEqual([['소아 처방', { line: '체중', start: 0 }]]);
  expect(found('개요')).toEqual([['소아 처방', { line: '개요' }]]);
});

test('a long line is shown from near the match', () => {
  expect(found('redgin')).toEqual([['Labels', { line: '…seven eight nine ten red ginseng tea' }]]);
});

test('a match does not run across lines', () => expect(found('시럽감기')).toEqual([]));

test('an empty search lists everything', () => expect(found('')).toHaveLength(4));
