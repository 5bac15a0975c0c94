import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ResetDialog } from '../../components/counter/ResetDialog';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRuntime } from '../../hooks/useRuntime';
import {
  FREE_COUNT_ID,
  requiresConfirmation,
  selectDhikr,
  startTasbeeh,
} from '../../tasks/tasbeeh';
import { DhikrChips } from './DhikrChips';
import { DhikrText } from './DhikrText';
import { TasbeehCounter } from './TasbeehCounter';

export function TasbeehScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const dhikr = useStore(runtime.session.tasbeeh, selectDhikr);
  const selectionId = dhikr?.id ?? FREE_COUNT_ID;
  const [pendingId, setPendingId] = useState<string | null>(null);
  useKeepAwake();

  function requestStart(id: string): void {
    if (requiresConfirmation(runtime, id)) {
      setPendingId(id);
    } else {
      startTasbeeh(runtime, id);
    }
  }

  const dialogKey = pendingId === selectionId ? 'tasbeeh.resetDialog' : 'tasbeeh.changeDialog';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.tasbeeh')}
          subtitle={t('tasbeeh.subtitle')}
          dismissal="close"
          action={
            <IconButton
              icon="restore"
              label={t('tasbeeh.reset')}
              onPress={() => requestStart(selectionId)}
            />
          }
        />
      }
    >
      <DhikrChips selectionId={selectionId} onChange={requestStart} />
      <DhikrText key={selectionId} dhikr={dhikr} />
      <TasbeehCounter dhikr={dhikr} />
      {pendingId !== null && (
        <ResetDialog
          title={t(`${dialogKey}.title`)}
          message={t('tasbeeh.clearWarning', { value: runtime.session.tasbeeh.getState().count })}
          confirmLabel={t(`${dialogKey}.confirm`)}
          onConfirm={() => startTasbeeh(runtime, pendingId)}
          onClose={() => setPendingId(null)}
        />
      )}
    </Screen>
  );
}
