import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { synchronizeRecords } from '../../tasks/synchronizeRecords';
import { Banner } from './Banner';

export function StorageFaultBanner(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { storageNotice } = runtime.session;
  const fault = useStore(storageNotice, state => state.fault);
  if (!fault) {
    return null;
  }
  const dismissNotice = (): void => storageNotice.setState({ fault: null });
  return (
    <Banner
      icon="alert-outline"
      tone="danger"
      title={t(`common.storageFaults.${fault}.title`)}
      message={t(`common.storageFaults.${fault}.message`)}
      onPress={() => synchronizeRecords(runtime)}
      onDismiss={dismissNotice}
    />
  );
}
