import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';

/** Copies text to the clipboard and says whether that worked. */
export function useCopyText() {
  const { t } = useTranslation();
  return async (text: string) => {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(copied ? { message: t('common.copied') } : { tone: 'danger', message: t('common.notCopied') });
  };
}
