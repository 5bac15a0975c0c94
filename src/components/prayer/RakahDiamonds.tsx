import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PrayerUnit, Ruling } from '../../content/types';
import { createThemedStyles, radii, useColors, type ColorName } from '../../theme';

interface RakahDiamondsProps {
  unit: PrayerUnit;
  scale?: number;
}

/** Diagonals, in points. */
const DIAMOND_SIZES: Record<Ruling, number> = {
  fard: 12,
  sunnahMuakkadah: 9,
  sunnah: 6,
  witr: 6,
  nafl: 6,
};

function getDiamondColor({ obligatory, ruling }: PrayerUnit): ColorName {
  if (obligatory) {
    return 'primary';
  }
  return ruling === 'sunnahMuakkadah' ? 'goldMark' : 'outline';
}

/** One diamond per rak'ah of a unit. The containing row speaks the equivalent. */
export function RakahDiamonds({ unit, scale = 1 }: RakahDiamondsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const diagonal = DIAMOND_SIZES[unit.ruling] * scale;
  const side = diagonal * Math.SQRT1_2;
  const diamondStyle = {
    width: side,
    height: side,
    margin: (diagonal - side + 1) / 2,
    backgroundColor: colors[getDiamondColor(unit)],
  };
  return (
    <View
      testID={unit.obligatory ? 'obligatory-unit' : undefined}
      style={[styles.unit, unit.obligatory && styles.outline]}
    >
      {Array.from({ length: unit.count }, (_, index) => (
        <View
          key={index}
          testID={`diamond-${unit.ruling}`}
          style={[styles.diamond, diamondStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  unit: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primaryFaint,
  },
  diamond: { transform: [{ rotate: '45deg' }] },
}));
