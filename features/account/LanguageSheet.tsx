import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { stored } from '@/hooks/useCollection';
import { chooseLanguage, languageNames, languageSchema } from '@/lib/i18n';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t, i18n } = useTranslation();
  return (
    <ChoiceSheet
      label={t('account.language')}
      options={languageSchema.options.map((value) => ({ value, label: languageNames[value] }))}
      value={languageSchema.parse(i18n.language)}
      onChange={(language) => stored(chooseLanguage(language))}
      onClose={onClose}
    />
  );
}
