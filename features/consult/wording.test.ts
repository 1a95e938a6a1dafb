import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { sampleThread } from '@/dev/sampleThread';
import { en } from '@/locales/en';
import { ko } from '@/locales/ko';
import { dayHeading, senderName, standingText } from './wording';

const translations = createInstance();
void translations.init({ resources: { en: { translation: en }, ko: { translation: ko } }, initAsync: false });
const speaking = (language: string) => ({ language, t: translations.getFixedT(language) });
const [english, korean] = [speaking('en'), speaking('ko')];
const now = new Date('2027-01-07T12:00').getTime();

test.each([
  ['2027-01-07T00:00', 'Today', '오늘'],
  ['2027-01-06T23:59', 'Yesterday', '어제'],
  ['2027-01-04T09:00', 'Monday, 4 January', '1월 4일 월요일'],
  ['2026-12-31T09:00', 'Thursday, 31 December 2026', '2026년 12월 31일 목요일'],
])('%s is under "%s"', (time, ...headings) => {
  expect([dayHeading(english, time, now), dayHeading(korean, time, now)]).toEqual(headings);
});

test.each([
  ['member', { last_at: '2027-01-07T12:03' }, 'Test advisor · just now'],
  ['member', { last_at: '2027-01-07T11:50' }, 'Test advisor · 10 min ago'],
  ['member', { last_at: '2027-01-07T10:30' }, 'Test advisor · 1 hour ago'],
  ['member', { last_at: '2027-01-06T20:00', status: 'open' }, 'Waiting for an advisor · yesterday'],
  [
    'member',
    { closed_at: '2026-12-12T09:00', status: 'closed' },
    'Test advisor · Closed on 12 December 2026',
  ],
  [
    'advisor',
    { waiting_since: '2027-01-05T09:00', last_at: '2027-01-07T11:50' },
    'Test advisor · waiting 2 days',
  ],
] as const)('the %s reads %o as "%s"', (userId, change, text) => {
  expect(standingText(english, sampleThread(change), userId, now)).toBe(text);
});

test('a former advisor’s words do not take the present one’s name', () => {
  const names = ['member', 'advisor', 'former'].map((sender) =>
    senderName(english.t, sampleThread(), sender, 'member'),
  );
  expect(names).toEqual(['You', 'Test advisor', 'Previous advisor']);
});
