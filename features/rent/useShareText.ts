import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { useCopyText } from '@/hooks/useCopyText';

/** Phones open the system's share sheet; a browser copies. */
export function useShareText() {
  const { t } = useTranslation();
  const copy = useCopyText();
  return Platform.OS === 'web'
    ? { label: t('rent.actions.copyText'), send: copy }
    : { label: t('rent.actions.share'), send: (message: string) => Share.share({ message }) };
}
