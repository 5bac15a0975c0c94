import type { ReactElement } from 'react';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  /** Omits the round surface. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  color,
  isPlain = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, !isPlain && styles.surface, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
