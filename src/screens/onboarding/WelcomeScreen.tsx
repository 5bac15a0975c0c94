import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { GradientBackground } from '../../components/ui/GradientBackground';
import { IconBadge } from '../../components/ui/IconBadge';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLocale } from '../../hooks/useLocale';
import { useUpdateSettings } from '../../hooks/useSetting';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation/types';
import { ColorSchemeContext, MIN_TOUCH_SIZE, spacing } from '../../theme';

const FEATURES = [
  { key: 'sourced', icon: 'check-decagram-outline' },
  { key: 'offline', icon: 'wifi-off' },
  { key: 'private', icon: 'shield-lock-outline' },
] as const;

function LanguageSwitch(): ReactElement {
  const updateSettings = useUpdateSettings();
  const language = useLocale().language === 'en' ? 'ar' : 'en';
  return (
    <Touchable
      label={LANGUAGE_NAMES[language]}
      accessibilityLanguage={language}
      onPress={() => updateSettings({ language })}
      style={styles.languageSwitch}
    >
      <Text variant="bodyStrong" color="onGradientGold" isCentered>
        {LANGUAGE_NAMES[language]}
      </Text>
    </Touchable>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ColorSchemeContext value="dark">
      <Screen
        background={<GradientBackground gradient="welcome" />}
        footer={
          <>
            <Button
              variant="gold"
              label={t('onboarding.begin')}
              onPress={() => navigation.navigate('SchoolStep')}
            />
            <LanguageSwitch />
          </>
        }
      >
        <ScrollBody clears="footer" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={128} />
            <Text role="heading" variant="display" color="onGradient" scale={1.3}>
              {t('common.appName')}
            </Text>
            <Text color="onGradientSecondary" isCentered>
              {t('onboarding.tagline')}
            </Text>
          </View>
          {FEATURES.map(({ key, icon }) => (
            <View key={key} style={styles.feature}>
              <IconBadge icon={icon} tone="onGradient" />
              <View style={styles.featureText}>
                <Text variant="bodyStrong" color="onGradient">
                  {t(`onboarding.features.${key}.title`)}
                </Text>
                <Text variant="secondary" color="onGradientSecondary">
                  {t(`onboarding.features.${key}.message`)}
                </Text>
              </View>
            </View>
          ))}
        </ScrollBody>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.xl },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
  languageSwitch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
