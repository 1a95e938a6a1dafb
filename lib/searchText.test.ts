import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matcher, searchable } from './searchText';

const finds = (typed: string, text: string) => matcher(typed)(searchable(text));

test.each([
  ['', 'anything'],
  ['COUGHand', 'Cough and cold'],
  ['감 기약', '감기 약'],
  ['감기', '감기'.normalize('NFD')],
  ['감기'.normalize('NFD'), '감기'],
  ['ㄱㄱ', '소아 감기'],
  ['감ㄱㅅ담', '감기 상담'],
  ['ㅂㅌㅁd', '비타민 D'],
  ['ㄱㄳㄷ', '감기 상담'],
  ['가', '감기'],
  ['고', '관절'],
  ['첩', '처방'],
  ['앍', '알기'],
  ['감ㄱㆍ', '감기'],
  ['(b6+', 'Vitamin (B6+B12)'],
  ['💊', 'Pills 💊'],
])('“%s” finds “%s”', (typed, text) => expect(finds(typed, text)).toBe(true));

test.each([
  ['ㄱㄱ', '약국'],
  ['가기', '감기'],
  ['간', '감기'],
  ['a.c', 'abc'],
  ['.*', 'anything'],
  ['[', 'anything'],
])('“%s” does not find “%s”', (typed, text) => expect(finds(typed, text)).toBe(false));

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));

test('any Korean word is found by itself and by its initials', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: syllable, minLength: 1 }),
      (word) => finds(word, word) && finds(getChoseong(word), word),
    ),
  );
});

test.each(['건강기능식품', '처방전 읽기', '의약품 값', '괜찮아요', '속쓰림', '방문약료'])(
  '“%s” is found at every keystroke on the way to it',
  (text) => {
    const keys = [...disassemble(text)];
    const shown = keys.map((_, index) => assemble(keys.slice(0, index + 1)));
    expect(shown.filter((typed) => !finds(typed, text))).toEqual([]);
  },
);

test('whatever is typed finds itself', () => {
  const letter = fc.integer({ min: 0x3131, max: 0x318e }).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(
    syllable,
    letter,
    fc.string({ maxLength: 1 }),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(fc.property(fc.string({ unit }), (text) => finds(text, text)));
});
