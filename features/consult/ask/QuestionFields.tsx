import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { moneyRule } from '@/lib/readNumber';
import { siteTypes } from '../rules/consultation';
import { readDraft } from '../rules/outgoing';
import { lengthText } from '../wording';
import type { QuestionForm } from './useQuestionForm';

type Props = {
  form: QuestionForm;
  /** While sending, since an edit made then would be lost. */ locked: boolean;
};

export function QuestionFields({ form, locked }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const { length } = readDraft(useWatch({ control, name: 'question' }));
  return (
    <>
      <FormField
        control={control}
        name="region"
        label={t('consult.ask.region')}
        placeholder={t('consult.ask.regionExample')}
        editable={!locked}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('budget')}
      />
      <SiteTypeField form={form} locked={locked} />
      <FormField
        control={control}
        name="budget"
        rule={moneyRule}
        label={t('consult.ask.budget')}
        placeholder="0"
        hint={t('consult.ask.budgetHint')}
        editable={!locked}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('question')}
      />
      <FormField
        control={control}
        name="question"
        label={t('consult.ask.question')}
        placeholder={t('consult.ask.questionExample')}
        hint={lengthText(length)}
        editable={!locked}
        multiline
        style={styles.question}
      />
    </>
  );
}

function SiteTypeField({ form, locked }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'site_type' });
  return (
    <Column>
      <Text variant="label" color="muted" aria-hidden>
        {t('consult.ask.siteType')}
      </Text>
      <Chips
        wrap
        label={t('consult.ask.siteType')}
        options={siteTypes.map((value) => ({ value, label: t(`consult.siteTypes.${value}`) }))}
        value={field.value}
        onChange={(value) => locked || field.onChange(value)}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { minHeight: 144, maxHeight: 216 } });
