import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { useRuntime } from '../../hooks/useRuntime';
import { sendTestReminder, type TestReminderResult } from '../../tasks/sendTestReminder';

export function TestReminderRow(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [result, setResult] = useState<TestReminderResult | null>(null);

  function closeDialog(): void {
    setResult(null);
  }

  function openSystemSettings(): void {
    closeDialog();
    runtime.services.reminderScheduler.openNotificationSettings();
  }

  return (
    <>
      <ListRow
        icon="bell-ring-outline"
        title={t('settings.testReminder.title')}
        subtitle={t('settings.testReminder.description')}
        trailing={null}
        onPress={async () => setResult(await sendTestReminder(runtime))}
      />
      {result && (
        <Dialog
          title={t(`settings.testReminder.${result}.title`)}
          message={t(`settings.testReminder.${result}.message`)}
          onDismiss={closeDialog}
        >
          <Button variant="outline" label={t('common.openSettings')} onPress={openSystemSettings} />
          <Button label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
