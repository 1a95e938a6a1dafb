import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { profileFormSchema, requestableRoles } from './profile';
import { useProfile, useProfileChange } from './useProfile';

export function useProfileForm() {
  const { t } = useTranslation();
  const { display_name, requested_role } = useProfile();
  const change = useProfileChange();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema(t)),
    defaultValues: { display_name: display_name ?? '', requested_role },
  });
  return {
    control,
    change,
    edited: formState.isDirty,
    submit: handleSubmit((values) => change.mutate(values)),
  };
}

type Props = { form: ReturnType<typeof useProfileForm>; submitLabel: string };

export function ProfileForm({ form: { control, change, submit }, submitLabel }: Props) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { value: requested, onChange } = useController({ control, name: 'requested_role' }).field;
  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="display_name"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      {role === 'pharmacist' && (
        <Column gap="xs">
          <Text variant="label" color="muted">
            {t('account.profile.role')}
          </Text>
          <Segmented
            label={t('account.profile.role')}
            options={requestableRoles.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
            value={requested}
            onChange={onChange}
          />
          <Text variant="caption" color="muted">
            {t(`account.profile.roleHints.${requested}`)}
          </Text>
        </Column>
      )}
      {change.isError && <Notice tone="danger" message={t('account.notSaved')} />}
      <Button label={submitLabel} busy={change.isPending} onPress={submit} />
    </Column>
  );
}
