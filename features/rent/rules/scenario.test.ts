import { expect, test } from 'vitest';
import { copyName } from './scenario';

test('a copy’s name stays within 60 characters, and no emoji is cut in half', () => {
  expect(copyName('Mapo', ' (copy)')).toBe('Mapo (copy)');
  expect(copyName('💊'.repeat(60), ' (copy)')).toBe(`${'💊'.repeat(53)} (copy)`);
});
