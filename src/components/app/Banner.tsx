import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onPress(): void;
  onDismiss(): void;
}

export function Banner({
  icon,
  tone,
  title,
  message,
  onPress,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = `${title}${t('common.listSeparator')}${message}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <View style={styles.banner}>
      <Touchable label={label} onPress={onPress} style={styles.content}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong" color="onInverseSurface">
            {title}
          </Text>
          <Text variant="secondary" color="onInverseSurface">
            {message}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="onInverseSurface"
        isPlain
        label={t('common.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  text: { flex: 1 },
}));
