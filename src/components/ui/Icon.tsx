import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useColors, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons that point along the reading direction. Callers name the left-to-right form. */
const MIRRORED_ICONS: readonly IconName[] = [
  'chevron-left',
  'chevron-right',
  'undo',
  'undo-variant',
];

export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useLocale().isRtl && MIRRORED_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
