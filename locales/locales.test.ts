import { expect, test } from 'vitest';
import { en } from './en';
import { ko } from './ko';

type Tree = { [key: string]: string | Tree };

const flatten = (tree: Tree, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(
  flatten(en)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_other$/, ''), text]),
);
const korean = flatten(ko);
const slot = /\{\{.+?\}\}/g;

test('both languages have the same texts', () => {
  expect(korean.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
});

test('no Korean text is left in English', () => {
  expect(
    korean.filter(([, text]) => /[a-z]{3}/.test(text.replace(slot, '')) && !/[가-힣]/.test(text)),
  ).toEqual([]);
});

test('a Korean text asks only for values that its English twin is given', () => {
  expect(
    korean.filter(([key, text]) => text.match(slot)?.some((name) => !english.get(key)?.includes(name))),
  ).toEqual([]);
});
