import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useColors, type ColorName } from '../../theme';
import iconGlyphs from './iconGlyphs.json';

// iconGlyphs.json holds the entries in use from the font package's glyph map, whose other 7,000
// would add 0.2 MB of bytecode. To use a new icon, copy its entry.
const MaterialDesignIcons = createIconSet(iconGlyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof iconGlyphs;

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
