import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationButtons } from '../../components/location/LocationButtons';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { Icon } from '../../components/ui/Icon';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useUpdateSettings } from '../../hooks/useSetting';
import { spacing } from '../../theme';
import { StepLayout } from './StepLayout';

export function LocationStepScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const hasLocation = useActiveLocation() !== null;

  useEffect(() => {
    if (hasLocation) {
      updateSettings({ onboarded: true });
    }
  }, [hasLocation, updateSettings]);

  return (
    <StepLayout
      step="location"
      onSkip={() => updateSettings({ onboarded: true })}
      footer={<LocationButtons />}
    >
      <LocationFailureNote />
      <View style={styles.emblem}>
        <Star size={168} color="primaryTint">
          <Icon name="map-marker-radius-outline" size={64} />
        </Star>
        <Text variant="secondary" color="textSecondary" isCentered>
          {t('onboarding.location.optional')}
        </Text>
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  emblem: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
