import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({ icon, tone = 'primary' }: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { tint, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
