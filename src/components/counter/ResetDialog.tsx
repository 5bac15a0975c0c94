import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface ResetDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
}

/** Asks before a count is discarded. */
export function ResetDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...texts
}: ResetDialogProps): ReactElement {
  const { t } = useTranslation();

  function confirmReset(): void {
    onConfirm();
    onClose();
  }

  return (
    <Dialog {...texts} onDismiss={onClose}>
      <Button label={confirmLabel} onPress={confirmReset} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
