import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROGRAM_ICONS } from '../../components/programs/programIcons';
import { Button } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { ClockTime } from '../../domain/time/types';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { formatClockTime } from '../../i18n/formatClockTime';
import { updateReminderSettings } from '../../tasks/updateReminderSettings';
import { spacing, useIsDark } from '../../theme';

const DEFAULT_TIMES = { morning: '07:00', evening: '17:00' } satisfies Record<string, ClockTime>;

/** Aligns the time with the title of a `ListRow` that has an icon. */
const TITLE_INSET = 70;

interface AdhkarReminderRowsProps {
  period: keyof typeof DEFAULT_TIMES;
}

/** The switch and, while it is on, the time, which opens and closes the picker. */
export function AdhkarReminderRows({ period }: AdhkarReminderRowsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { TimePicker } = runtime.services.views;
  const { language } = useLocale();
  const isDark = useIsDark();
  const uses24HourClock = useDeviceState(state => state.uses24HourClock);
  const clockTime = useSetting('reminders')[`${period}Adhkar`];
  const [previousTime, setPreviousTime] = useState<ClockTime | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`reminders.${period}.title`);
  const timeName = t('settings.adhkarReminders.time', { name: title });
  const timeText = clockTime ? formatClockTime(t, clockTime, uses24HourClock) : '';

  function saveTime(value: ClockTime | null): void {
    updateReminderSettings(runtime, { [`${period}Adhkar`]: value });
  }

  function setEnabled(isEnabled: boolean): void {
    setIsPickerOpen(false);
    setPreviousTime(clockTime);
    saveTime(isEnabled ? (previousTime ?? DEFAULT_TIMES[period]) : null);
  }

  return (
    <View>
      <SwitchRow
        icon={PROGRAM_ICONS[period]}
        title={title}
        subtitle={t(clockTime ? 'settings.adhkarReminders.daily' : 'settings.off')}
        isOn={clockTime !== null}
        onChange={setEnabled}
      />
      {clockTime !== null && (
        <Button
          variant="outline"
          isCompact
          icon="clock-outline"
          label={timeText}
          aria-label={`${timeName}${t('common.listSeparator')}${timeText}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.time}
        />
      )}
      {clockTime !== null && isPickerOpen && (
        <View style={styles.picker}>
          <TimePicker
            value={clockTime}
            uses24HourClock={uses24HourClock}
            language={language}
            isDark={isDark}
            accessibilityLabel={timeName}
            onChange={saveTime}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-start', marginStart: TITLE_INSET, marginBottom: spacing.md },
  picker: { alignItems: 'center' },
});
