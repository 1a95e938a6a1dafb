import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useScenarios } from '../useScenarios';

export function CompareButton() {
  const { t } = useTranslation();
  if (useScenarios().length < 2) return null;
  return (
    <Button
      variant="plain"
      small
      icon="git-compare-outline"
      label={t('rent.compare.title')}
      onPress={() => router.push('/compare')}
    />
  );
}
