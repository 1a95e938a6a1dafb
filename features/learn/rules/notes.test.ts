import { expect, test } from 'vitest';
import { chapterAt, chaptersOf, readNotes } from './notes';

test('notes split into chapters, each with the text under it', () => {
  expect(
    readNotes('Intro\r\n\r\n0:00 Who?\r\nFirst\r\n\r\nSecond\r\n  01:35 - What? \n75:00\n1:20:10\tLast'),
  ).toEqual([
    { text: 'Intro' },
    { chapter: { start: 0, title: 'Who?' }, text: 'First\n\nSecond' },
    { chapter: { start: 95, title: 'What?' }, text: '' },
    { chapter: { start: 4500, title: '' }, text: '' },
    { chapter: { start: 4810, title: 'Last' }, text: '' },
  ]);
  expect(readNotes(' \n')).toEqual([]);
});

test.each(['1:1 상담', '1:1000 dilution', 'See 1:35', '1:35pm', '1:75 Late', '<b>Bold</b>'])(
  '“%s” stays text',
  (text) => expect(readNotes(text)).toEqual([{ text }]),
);

test('a minus sign in a chapter’s title is kept', () => {
  expect(chaptersOf(readNotes('1:00 -20 °C storage'))).toEqual([{ start: 60, title: '-20 °C storage' }]);
});

test('the current chapter is the last that has started', () => {
  const chapters = chaptersOf(readNotes('0:10 A\n1:35 B'));
  expect([9, 10, 94, 95, 999].map((second) => chapterAt(chapters, second)?.title)).toEqual([
    undefined,
    'A',
    'A',
    'B',
    'B',
  ]);
});
