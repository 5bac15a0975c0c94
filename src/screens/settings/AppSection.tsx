import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Note } from '../../components/ui/Note';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useRuntime } from '../../hooks/useRuntime';
import { eraseUserData } from '../../tasks/eraseUserData';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [eraseState, setEraseState] = useState<'idle' | 'confirming' | 'failed'>('idle');

  function closeDialog(): void {
    setEraseState('idle');
  }

  function confirmErase(): void {
    // Success replaces the navigation stack, so the modal is dismissed before that can happen.
    closeDialog();
    eraseUserData(runtime).catch(() => setEraseState('failed'));
  }

  return (
    <>
      <SectionTitle>{t('common.appName')}</SectionTitle>
      {eraseState === 'failed' && (
        <Note
          icon="alert-circle-outline"
          tone="danger"
          title={t('settings.erase.failed.title')}
          message={t('settings.erase.failed.message')}
          actions={[{ label: t('common.tryAgain'), onPress: () => setEraseState('confirming') }]}
        />
      )}
      <ListCard>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.erase.title')}
          subtitle={t('settings.erase.description')}
          trailing={null}
          onPress={() => setEraseState('confirming')}
        />
      </ListCard>
      {eraseState === 'confirming' && (
        <Dialog
          title={t('settings.erase.question')}
          message={t('settings.erase.consequence')}
          onDismiss={closeDialog}
        >
          <Button variant="danger" label={t('settings.erase.confirm')} onPress={confirmErase} />
          <Button variant="outline" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
