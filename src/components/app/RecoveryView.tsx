import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

export function RecoveryView({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollBody style={styles.screen} contentContainerStyle={styles.content}>
      <Card>
        <EmptyState
          icon="restart"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button label={t('common.recovery.action')} onPress={onRestart} />
        </EmptyState>
      </Card>
    </ScrollBody>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.background },
  content: { justifyContent: 'center' },
}));
