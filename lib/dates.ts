import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';

/** A time in the device's zone, by a date-fns pattern from the locale files. */
export const formatDate = (time: string | number | Date, pattern: string, language: string) =>
  format(time, pattern, { locale: language === 'ko' ? ko : enGB });
