import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  leading = icon && <IconBadge icon={icon} tone={tone} />,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyMedium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = subtitle ? `${title}${t('common.listSeparator')}${subtitle}` : title;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
