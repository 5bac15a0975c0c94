import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useRuntime } from '../../hooks/useRuntime';

/** Shown after a failed read, when the empty state would suggest that the saved duas are lost. */
export function UnreadableSavedDuas(): ReactElement {
  const { t } = useTranslation();
  const { savedItems } = useRuntime().records;
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('library.saved.unreadable.title')}
        message={t('library.saved.unreadable.message')}
      >
        <Button label={t('common.tryAgain')} onPress={savedItems.synchronize} />
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
