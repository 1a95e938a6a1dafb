import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { numberSchema } from '@/lib/numberSchema';
import type { NumberRule } from '@/lib/readNumber';
import { useJob, useSetJob } from './useJob';

const targetRule: NumberRule = { unit: 'pills', min: 0.5, max: 10_000, decimals: 1 };

const formSchema = (t: TFunction) =>
  z.object({
    target: numberSchema(t, targetRule).refine((target) => target % 0.5 === 0, t('count.target.halves')),
  });

export function TargetSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const current = useJob((job) => job.target);
  const setJob = useSetJob();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema(t)),
    defaultValues: { target: current?.toString() ?? '' },
  });
  const finish = ({ target }: { target?: number }) => {
    setJob({ target });
    onClose();
  };
  const save = () => void handleSubmit(finish)();

  return (
    <Sheet title={t('count.target.title')} onClose={onClose}>
      <FormField
        control={control}
        name="target"
        rule={targetRule}
        label={t('count.target.field')}
        hint={t('count.target.hint')}
        submitBehavior="submit"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.done')} onPress={save} />
      {current !== undefined && (
        <Button variant="plain" label={t('count.target.clear')} onPress={() => finish({})} />
      )}
    </Sheet>
  );
}
