import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { GradientCard } from '../../components/ui/GradientCard';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme';
import { APP_VERSION } from './appVersion';

export function BrandCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard gradient="day">
      <View style={styles.content}>
        <Logo size={96} />
        <Text variant="title" color="onGradient">
          {t('common.appName')}
        </Text>
        <Text variant="secondary" color="onGradientSecondary" isCentered>
          {t('onboarding.tagline')}
        </Text>
        <Badge tone="onGradient" label={t('about.version', { version: APP_VERSION })} />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: spacing.xs } });
