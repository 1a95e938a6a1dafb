import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatNumber } from '@/lib/format';
import { numberSchema } from '@/lib/numberSchema';
import { moneyRule } from '@/lib/readNumber';
import { userText } from '@/lib/schemas';
import { maxTextLength, siteTypes } from './consultation';

const maxRegionLength = 60;

export function questionFormSchema(t: TFunction) {
  const text = (max: number, empty: string) =>
    userText(max, { empty, tooLong: t('common.tooLong', { max: formatNumber(max) }) });
  return z.object({
    region: text(maxRegionLength, t('consult.ask.regionNeeded')),
    site_type: z.string().pipe(z.enum(siteTypes, t('consult.ask.siteTypeNeeded'))),
    budget: numberSchema(t, moneyRule),
    question: text(maxTextLength, t('consult.ask.questionNeeded')),
    scenario_id: z.string().nullable(),
  });
}
export type TypedQuestion = z.input<ReturnType<typeof questionFormSchema>>;
export type Question = z.output<ReturnType<typeof questionFormSchema>>;
