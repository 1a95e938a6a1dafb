import type { TFunction } from 'i18next';
import type { Standing } from './rules/course';

/** To the nearest minute, and never "0 min". */
export function lengthText(t: TFunction, seconds: number) {
  const whole = Math.max(1, Math.round(seconds / 60));
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  return [hours && t('learn.hours', { hours }), minutes && t('learn.minutes', { minutes })]
    .filter(Boolean)
    .join(' ');
}

export const timeLeftText = (t: TFunction, seconds: number) =>
  t('learn.left', { length: lengthText(t, seconds) });

export function standingText(t: TFunction, { done, total, secondsLeft }: Standing) {
  const count = t('learn.doneOf', { done, total });
  return done === total ? count : `${count} · ${timeLeftText(t, secondsLeft)}`;
}
