import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { MAX_REMINDER_OFFSET_MINUTES } from '../../domain/reminders/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { updateReminderSettings } from '../../tasks/updateReminderSettings';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatReminderOffset } from './formatReminderOffset';
import { StepperRow } from './StepperRow';

const PRESET_MINUTES = [0, 5, 10, 15, MAX_REMINDER_OFFSET_MINUTES];

export function ReminderOffsetCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { offsetMin } = useSetting('reminders');

  function saveOffset(minutes: number): void {
    updateReminderSettings(runtime, { offsetMin: minutes });
  }

  return (
    <Card isPadded={false}>
      <StepperRow
        name={t('settings.prayerReminders.offsetName')}
        value={offsetMin}
        valueText={t('settings.shortMinutes', { minutes: String(offsetMin) })}
        min={0}
        max={MAX_REMINDER_OFFSET_MINUTES}
        onChange={saveOffset}
      >
        <Text variant="bodyMedium">{t('settings.prayerReminders.offsetTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {formatReminderOffset(t, offsetMin)}
        </Text>
      </StepperRow>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={String(minutes)}
            aria-label={formatReminderOffset(t, minutes)}
            isSelected={minutes === offsetMin}
            onPress={() => saveOffset(minutes)}
            style={styles.preset}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  preset: { flex: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
