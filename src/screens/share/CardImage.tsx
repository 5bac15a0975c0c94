import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { GradientBackground } from '../../components/ui/GradientBackground';
import { StarDivider } from '../../components/ui/StarDivider';
import { Text } from '../../components/ui/Text';
import { TranslationText } from '../../components/ui/TranslationText';
import { createThemedStyles, gradients, radii, spacing } from '../../theme';
import type { CardContent } from './getCardContent';

interface CardImageProps {
  /** Receives the view to capture, which is opaque and has square corners. */
  ref: Ref<View>;
  content: CardContent;
}

/**
 * Longer text is set smaller. The last tier keeps the longest dua below 8192 pixels, the texture
 * height that a capture can rely on, on a 320-point screen at 3 pixels a point.
 */
const TEXT_TIERS = [
  { maxArabicLength: 120, arabicSize: 29, translationScale: 1 },
  { maxArabicLength: 260, arabicSize: 24, translationScale: 0.94 },
  { maxArabicLength: 600, arabicSize: 21, translationScale: 0.86 },
];
const SMALLEST_TIER = { arabicSize: 18, translationScale: 0.78 };

/** The card that is shared. Its text ignores the user's text size. */
export function CardImage({ ref, content }: CardImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, arabic, translation, attribution } = content;
  const { arabicSize, translationScale } =
    TEXT_TIERS.find(tier => arabic.length <= tier.maxArabicLength) ?? SMALLEST_TIER;
  return (
    <View style={styles.clip}>
      <View ref={ref} testID="card-image" collapsable={false} style={styles.image}>
        <GradientBackground gradient="day" />
        <View style={styles.frame}>
          <View style={styles.body}>
            <Text variant="label" color="onGradientGold" scale={1} isCentered>
              {title}
            </Text>
            <ArabicText size={arabicSize} scale={1} color="onGradient">
              {arabic}
            </ArabicText>
            <StarDivider />
            {translation !== null && (
              <TranslationText color="onGradient" scale={translationScale}>
                {translation}
              </TranslationText>
            )}
            <Text variant="caption" color="onGradientGold" scale={1} isCentered>
              {attribution}
            </Text>
          </View>
          <Text variant="captionStrong" color="onGradientSecondary" scale={1} isCentered>
            {t('common.appName')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  clip: { borderRadius: radii.xl, overflow: 'hidden' },
  image: { padding: spacing.md, backgroundColor: gradients.day[1] },
  frame: {
    minHeight: 420,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.gold,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
}));
