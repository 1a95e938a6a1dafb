import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { i18n, TFunction } from 'i18next';
import { formatDate } from '@/lib/dates';
import { formatNumber, formatWon } from '@/lib/format';
import { maxTextLength, type Summary, type Thread } from './rules/consultation';
import { waitingSince } from './rules/order';

type Translator = Pick<i18n, 't' | 'language'>;

export const dateText = ({ t, language }: Translator, time: string, now: number) =>
  formatDate(time, t(isSameYear(time, now) ? 'consult.time.dayPattern' : 'common.datePattern'), language);

export const clockText = ({ t, language }: Translator, time: string) =>
  formatDate(time, t('consult.time.clockPattern'), language);

export function dayHeading(translator: Translator, time: string, now: number) {
  const { t, language } = translator;
  const days = differenceInCalendarDays(now, time);
  if (days === 0 || days === 1)
    return t(days ? 'consult.time.yesterdayHeading' : 'consult.time.todayHeading');
  return t('consult.time.dayHeading', {
    weekday: formatDate(time, 'EEEE', language),
    date: dateText(translator, time, now),
  });
}

const minutesBetween = (time: number, now: number) => Math.floor((now - time) / 60_000);

function spanText(t: TFunction, minutes: number) {
  if (minutes < 60) return t('consult.time.minutes', { count: Math.max(1, minutes) });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('consult.time.hours', { count: hours })
    : t('consult.time.days', { count: Math.floor(hours / 24) });
}

function agoText(translator: Translator, time: string, now: number) {
  const { t } = translator;
  const minutes = minutesBetween(Date.parse(time), now);
  const days = differenceInCalendarDays(now, time);
  if (minutes < 1) return t('consult.time.justNow');
  if (minutes < 60 || days === 0) return t('consult.time.ago', { span: spanText(t, minutes) });
  return days === 1 ? t('consult.time.yesterday') : dateText(translator, time, now);
}

export function senderName(t: TFunction, thread: Summary, senderId: string, userId: string) {
  if (senderId === userId) return t('consult.senders.you');
  if (senderId === thread.user_id) return thread.other_name ?? t('consult.senders.member');
  if (senderId === thread.advisor_id) return thread.other_name ?? t('consult.senders.advisor');
  return t('consult.senders.formerAdvisor');
}

/** The last line of a card: who it is with, and where it stands. */
export function standingText(translator: Translator, summary: Summary, userId: string, now: number) {
  const { t } = translator;
  const who = summary.status === 'open' ? t('consult.list.noAdvisor') : summary.other_name;
  const when = summary.closed_at
    ? t('consult.closedOn', { date: dateText(translator, summary.closed_at, now) })
    : summary.status === 'assigned' && summary.advisor_id === userId
      ? t('consult.list.waiting', { span: spanText(t, minutesBetween(waitingSince(summary), now)) })
      : agoText(translator, summary.last_at, now);
  return who ? `${who} · ${when}` : when;
}

export const siteText = (t: TFunction, { site_type, budget }: Pick<Thread, 'site_type' | 'budget'>) =>
  `${t(`consult.siteTypes.${site_type}`)} · ${budget ? t('consult.budget', { amount: formatWon(budget) }) : t('consult.noBudget')}`;

/** "1,950 / 2,000" once a text nears the limit. */
export const lengthText = (length: number) =>
  length >= maxTextLength * 0.9 ? `${formatNumber(length)} / ${formatNumber(maxTextLength)}` : undefined;
