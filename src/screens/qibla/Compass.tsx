import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { roundDegrees } from '../../domain/qibla/degrees';
import { SCREEN_PADDING, useColors } from '../../theme';
import { Dial, type DialProps } from './Dial';
import { DIAL_SIZE } from './dialGeometry';

interface CompassProps extends DialProps {
  /** Degrees from true north. Null while there is no heading. */
  heading: number | null;
}

const MAX_WINDOW_HEIGHT_FRACTION = 0.48;
const MAX_SCALE = 1.25;
const NUMBER_SCALE = 1.2;
const CALIBRATION_ICON_SIZE = 64;

/** The dial with its pointer and its central number, as one element for a screen reader. */
export function Compass({ heading, ...dialProps }: CompassProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    width - 2 * SCREEN_PADDING,
    height * MAX_WINDOW_HEIGHT_FRACTION,
    DIAL_SIZE * MAX_SCALE,
  );
  const scale = size / DIAL_SIZE;
  const bearing = roundDegrees(dialProps.bearing);
  const degrees = heading === null ? bearing : roundDegrees(heading);
  const label =
    heading === null
      ? t('qibla.dial.labelWithoutHeading', { bearing })
      : t('qibla.dial.label', { heading: degrees, bearing });

  return (
    <View accessible role="img" aria-label={label} style={styles.centered}>
      <Svg width={16} height={13}>
        {heading !== null && <Path d="M0 0h16l-8 13z" fill={colors.text} />}
      </Svg>
      <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
        <Dial {...dialProps} scale={scale} />
        {dialProps.status === 'calibrating' ? (
          <Icon name="infinity" size={CALIBRATION_ICON_SIZE * scale} />
        ) : (
          <>
            <Text variant="display" scale={NUMBER_SCALE * scale}>{`${degrees}°`}</Text>
            <Text variant="caption" color="textSecondary" scale={scale}>
              {t(heading === null ? 'qibla.dial.bearing' : 'qibla.dial.heading')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
