import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  dismissal?: 'back' | 'close';
  /** One `IconButton`. */
  action?: ReactNode;
}

/** The header of every stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  dismissal = 'back',
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" isCentered>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
