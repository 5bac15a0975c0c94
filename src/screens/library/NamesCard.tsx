import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { GradientCard } from '../../components/ui/GradientCard';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { spacing } from '../../theme';

const NAME_OF_ALLAH = 'الله';

export function NamesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable label={t('names.title')} onPress={() => navigation.navigate('Names')}>
      <GradientCard gradient="day" style={styles.card}>
        <View style={styles.text}>
          <Text variant="subheading" color="onGradient">
            {t('names.title')}
          </Text>
          <Text variant="secondary" color="onGradientSecondary">
            {t('names.description')}
          </Text>
        </View>
        <ArabicText aria-hidden size={36} scale={1} color="onGradientGold" style={styles.ornament}>
          {NAME_OF_ALLAH}
        </ArabicText>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  ornament: { width: 48, top: spacing.xs },
});
