import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  /** Stands between the message and the buttons. */
  children?: ReactNode;
};

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose, busy, children }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} busy={busy} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
