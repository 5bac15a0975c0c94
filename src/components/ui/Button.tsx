import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'primary', border: 'primary' },
  gold: { content: 'onGold', fill: 'gold' },
  danger: { content: 'danger', fill: 'dangerTint' },
  plain: { content: 'primary' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, fill, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
