import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResetDialog } from '../../components/counter/ResetDialog';
import { IconButton } from '../../components/ui/IconButton';
import { useRuntime } from '../../hooks/useRuntime';
import { resetProgress } from '../../tasks/progress';

export function ResetButton({ duaId }: { duaId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isDialogShown, setIsDialogShown] = useState(false);
  return (
    <>
      <IconButton
        icon="restore"
        label={t('memorize.reset')}
        onPress={() => setIsDialogShown(true)}
      />
      {isDialogShown && (
        <ResetDialog
          title={t('memorize.resetDialog.title')}
          message={t('memorize.resetDialog.message')}
          confirmLabel={t('memorize.resetDialog.confirm')}
          onConfirm={() => resetProgress(runtime, duaId)}
          onClose={() => setIsDialogShown(false)}
        />
      )}
    </>
  );
}
