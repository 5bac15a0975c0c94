import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Location } from '../../domain/location/types';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useToday } from '../../hooks/usePrayerDay';
import { useSetting } from '../../hooks/useSetting';
import { formatDate, formatHijriDate } from '../../i18n/formatDate';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '../../theme';

/** A longer city name is set smaller, so that it fits beside the buttons. */
const MAX_TITLE_LENGTH = 12;

export function TodayHeader({ location }: { location: Location | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocating = useLocationStatus() === 'locating';
  const today = useToday(location);
  const dates = [formatDate(t, today), formatHijriDate(t, today, useSetting('hijriOffset'))]
    .filter(Boolean)
    .join(' · ');
  const titleWithoutLocation = t(isLocating ? 'location.locating' : 'common.tabs.Today');
  const title = location ? formatLocationLabel(t, location) : titleWithoutLocation;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          label={t('today.changeLocation', { location: title })}
          onPress={() => navigation.navigate('LocationOptions', { target: 'current' })}
          style={styles.location}
        >
          <Text
            variant={title.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            scale={1}
            numberOfLines={2}
            style={styles.shrinkable}
          >
            {title}
          </Text>
          <Icon
            name={isLocating ? 'crosshairs-gps' : 'chevron-down'}
            color="textSecondary"
            size={20}
          />
        </Touchable>
        <IconButton
          icon="compass-outline"
          label={t('today.openQibla')}
          onPress={() => navigation.navigate('Qibla')}
        />
        <IconButton
          icon="cog-outline"
          label={t('today.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <Touchable
        label={t('today.openTimetable', { dates })}
        hitSlop={{ bottom: spacing.md }}
        onPress={() => navigation.navigate('Timetable')}
        style={styles.dates}
      >
        <Text variant="secondary" color="textSecondary" style={styles.shrinkable}>
          {dates}
        </Text>
        <Icon name="calendar-month-outline" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  location: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
  },
  dates: {
    minHeight: MIN_TOUCH_SIZE - spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xs,
    paddingBottom: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
