import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface NoteAction {
  label: string;
  onPress(): void;
}

interface NoteProps {
  title?: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: NoteAction[];
}

/** A tinted explanation or warning, with what to do about it. */
export function Note({
  title,
  message,
  icon = 'information-outline',
  tone = 'gold',
  actions = [],
}: NoteProps): ReactElement {
  const colors = useColors();
  const { tint, content } = TONES[tone];
  return (
    <View style={[styles.note, { backgroundColor: colors[tint] }]}>
      <View style={styles.body}>
        <Icon name={icon} size={20} color={content} />
        <LiveRegion style={styles.text}>
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? <Text variant="secondary">{message}</Text> : null}
        </LiveRegion>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="plain" isCompact {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.lg },
  body: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.sm,
    marginEnd: -spacing.sm,
  },
});
