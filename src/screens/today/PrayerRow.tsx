import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RakahDiamonds } from '../../components/prayer/RakahDiamonds';
import { CheckCircle } from '../../components/ui/CheckCircle';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getPrayerRakah } from '../../content';
import type { Prayer } from '../../domain/prayer/types';
import type { LocalDate } from '../../domain/time/types';
import { useLocale } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchool } from '../../hooks/useSchool';
import { formatPrayerName } from '../../i18n/formatPrayerName';
import { setPrayedMark } from '../../tasks/prayedMarks';
import { createThemedStyles, radii, spacing, useTextScales } from '../../theme';
import { RowTime, type DisplayedTime } from './RowTime';

interface PrayerRowProps {
  prayer: Prayer;
  localDate: LocalDate;
  time: DisplayedTime;
  isNext: boolean;
}

/** In a narrower window the time moves up beside the name, leaving the diamonds a full line. */
const MIN_WIDE_WIDTH = 375;

export function PrayerRow({ prayer, localDate, time, isNext }: PrayerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { localize } = useLocale();
  const { units } = getPrayerRakah(prayer, useSchool());
  const isPrayed = useRecord(
    'prayedMark',
    mark => mark?.localDate === localDate && mark.prayers.includes(prayer),
  );
  const name = formatPrayerName(t, prayer, localDate);
  const color = isNext ? 'primary' : 'text';
  const isNarrow = useWindowDimensions().width / useTextScales().interfaceScale < MIN_WIDE_WIDTH;
  const rowTime = <RowTime time={time} variant="subheading" color={color} />;
  const spokenParts = [
    name,
    time.text,
    time.isEstimated && t('prayer.estimated'),
    isPrayed && t('today.prayed'),
    isNext && t('today.nextPrayer'),
    ...units.map(
      unit => `${t('prayer.rakahs', { count: unit.count })} ${localize(unit, 'rulingLabel')}`,
    ),
  ];

  function togglePrayed(): void {
    runtime.services.haptics.trigger('tick');
    setPrayedMark(runtime, prayer, !isPrayed);
  }

  return (
    <View style={[styles.row, isNext && styles.nextRow]}>
      <Touchable
        role="checkbox"
        aria-checked={isPrayed}
        label={spokenParts.filter(Boolean).join(t('common.listSeparator'))}
        onPress={togglePrayed}
        style={styles.toggle}
      >
        <CheckCircle isChecked={isPrayed} />
        <View style={styles.nameColumn}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong" color={color} style={styles.name}>
              {name}
            </Text>
            {isNarrow && rowTime}
          </View>
          <View style={styles.diamonds}>
            {units.map((unit, index) => (
              <RakahDiamonds key={index} unit={unit} />
            ))}
          </View>
        </View>
        {!isNarrow && rowTime}
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="textSecondary"
        isPlain
        label={t('today.openDetail', { prayer: t(`prayer.names.${prayer}`) })}
        onPress={() => navigation.navigate('PrayerDetail', { prayer })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  nextRow: { backgroundColor: colors.primaryTint },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 10,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  nameColumn: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  name: { flex: 1 },
  diamonds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
}));
